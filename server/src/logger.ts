import { type DestinationStream, type Logger, pino } from 'pino';

export type { Logger };

// SMTP replies and PostgreSQL errors quote email addresses in their messages.
const EMAIL_ADDRESS = /(?<!\\)[\w.!#$%&'*+=?^`|~-]{1,64}(@|%40)[\w-]+(\.[\w-]+)+/g;

/** Omits an error's other properties, which may hold query parameters or a mail envelope. */
export function serializeError(error: Error & { code?: string }) {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      serializers: { err: serializeError },
      hooks: { streamWrite: (line) => (/@|%40/.test(line) ? line.replace(EMAIL_ADDRESS, '[email]') : line) },
    },
    destination,
  );
}
