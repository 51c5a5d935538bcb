export type DomainErrorCode = 'invalid_input' | 'not_found' | 'session_overlap' | 'slot_overlap' | 'total_below_used';

/** A rule refused an input. The server maps `code` to an HTTP status; the app maps it to the user's words. */
export class DomainError extends Error {
  constructor(
    readonly code: DomainErrorCode,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
    this.name = 'DomainError';
  }
}

export function createInvalidInputError(field: string, message: string): DomainError {
  return new DomainError('invalid_input', `${field} ${message}`, { fields: [{ field, message }] });
}

export function createNotFoundError(table: string, id: string): DomainError {
  return new DomainError('not_found', `${table} has no row with id ${id}`, { table, id });
}
