const KILOBYTE = 1024;
export const MEGABYTE = 1024 * KILOBYTE;

export const LIMITS = {
  jsonBodyBytes: 100 * KILOBYTE,
  reportPhotoBytes: 1.5 * MEGABYTE,
  staffImageBytes: 10 * MEGABYTE,
  imagePixels: 50_000_000,
  importBytes: 10 * MEGABYTE,
  importUnpackedBytes: 50 * MEGABYTE,
  importRows: 10_000,
  gatewayReplyBytes: 10 * MEGABYTE,
  gatewayTimeoutMs: 8_000,
  signInLifetimeMinutes: 10,
  signInEmailsPerAddress: 5,
  signInEmailsPerNetworkAddress: 100,
  wrongGuessesPerCode: 5,
  wrongGuessesPerAddressPerDay: 20,
  reportsPerResidentPerDay: 20,
  sessionIdleDays: { resident: 90, staff: 14 },
} as const;
