import { DatabaseError } from 'pg';

// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const UNAVAILABLE_STATE_PATTERN = /^(08|53|57P)/;
const SOCKET_ERROR_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'ENOTFOUND',
  'EAI_AGAIN',
  'EHOSTUNREACH',
];
// pg reports a lost connection and a pool timeout as plain errors without a code.
const UNAVAILABLE_MESSAGE_PATTERN = /^Connection terminated|is not queryable$|^timeout exceeded when trying to connect/;

export function isUniqueViolation(error: unknown): boolean {
  return error instanceof DatabaseError && error.code === '23505';
}

export function isForeignKeyViolation(error: unknown): boolean {
  return error instanceof DatabaseError && error.code === '23503';
}

export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof DatabaseError) return UNAVAILABLE_STATE_PATTERN.test(error.code ?? '');
  const { code = '', message = '' } = error as Partial<NodeJS.ErrnoException>;
  return SOCKET_ERROR_CODES.includes(code) || UNAVAILABLE_MESSAGE_PATTERN.test(message);
}
