import { ApiError, NetworkError } from '../../api/errors';

/** The upload is locked, the account is rate limited or the server is unavailable. */
export const TRANSIENT_STATUSES = [423, 429, 502, 503, 504];

export function isTransientError(error: unknown): boolean {
  return error instanceof NetworkError || (error instanceof ApiError && TRANSIENT_STATUSES.includes(error.status));
}
