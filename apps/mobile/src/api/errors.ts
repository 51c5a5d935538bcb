import { DomainError, type ErrorBody } from '@tutor/domain';

/** The server answered with this API's error JSON. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly details: ErrorBody['details'];

  constructor(status: number, { code, message, details }: ErrorBody) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

/** No answer from this API arrived: no connection, a timeout, or a page from a proxy or captive portal. */
export class NetworkError extends Error {
  override name = 'NetworkError';
}

/** True when the server or a domain rule refused with `code`. */
export function hasErrorCode(error: unknown, code: string): error is ApiError | DomainError {
  return (error instanceof ApiError || error instanceof DomainError) && error.code === code;
}
