import { DomainError, type DomainErrorCode } from '@tutor/domain';
import type { Middleware } from 'koa';
import type { Logger } from 'pino';
import { isDatabaseUnavailable, isForeignKeyViolation, isUniqueViolation } from '../database/database-errors';
import { ApiError } from './api-error';

const DOMAIN_ERROR_STATUSES: Record<DomainErrorCode, number> = {
  invalid_input: 400,
  not_found: 404,
  session_overlap: 409,
  slot_overlap: 409,
  total_below_used: 409,
};

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof DomainError) {
    return new ApiError(DOMAIN_ERROR_STATUSES[error.code], error.code, error.message, error.details);
  }
  if (isForeignKeyViolation(error)) return new ApiError(404, 'not_found', 'A referenced row does not exist');
  if (isUniqueViolation(error)) return new ApiError(409, 'duplicate_id', 'A row with this id already exists');
  if (isDatabaseUnavailable(error)) return new ApiError(503, 'unavailable', 'The database is unreachable');
  return new ApiError(500, 'internal_error', 'The server failed to process the request');
}

export function createErrorMiddleware(logger: Logger): Middleware {
  return async (ctx, next) => {
    try {
      await next();
    } catch (error) {
      const { status, code, message, details } = convertToApiError(error);
      const requestId = ctx.response.get('X-Request-Id');
      if (status >= 500 && !(error instanceof ApiError)) logger.error({ err: error, requestId }, 'Request failed');
      ctx.status = status;
      ctx.body = { error: { code, message, details } };
    }
  };
}
