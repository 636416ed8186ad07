import { ServiceError } from '../errors';

interface StoredRequest {
  user_id: string | null;
  request_hash: string | null;
}

export function createIdInUseError(): ServiceError {
  return new ServiceError(
    'conflict',
    'id_in_use',
    'This could not be sent, because it clashes with something sent before.',
  );
}

/** Accepts a reused record id only as a retry: the same owner sending the same content. */
export function assertSameRequest(stored: StoredRequest, received: StoredRequest): void {
  const isRetry = stored.user_id === received.user_id && stored.request_hash === received.request_hash;
  if (!isRetry) throw createIdInUseError();
}
