import { hasErrorCode } from '../../api/errors';

export const ASSISTANT_OFFLINE_MESSAGE = 'The assistant needs a connection.';

export function describeAssistantError(error: unknown): string {
  return hasErrorCode(error, 'assistant_rate_limited') ? 'Assistant limit reached, try later' : 'Assistant unavailable';
}
