import { DatabaseError } from 'pg';
import { pino, type DestinationStream, type Level, type Logger } from 'pino';

export function createLogger(level: Level, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/** Logs a fixed set of properties: libraries attach request bodies, addresses and row values to their errors. */
function serializeError(error: Partial<NodeJS.ErrnoException>): object {
  const { name, code, message, stack = '' } = error;
  const frames = stack.split('\n').filter((line) => line.startsWith('    at '));
  // PostgreSQL quotes the offending value in its message.
  if (error instanceof DatabaseError) return { name, code, table: error.table, constraint: error.constraint, frames };
  return { name, code, message, frames };
}
