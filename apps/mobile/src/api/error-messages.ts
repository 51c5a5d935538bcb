import { DomainError } from '@tutor/domain';
import { ApiError, NetworkError } from './errors';

const MESSAGES_BY_CODE: Readonly<Record<string, string>> = {
  account_not_approved: "Your account's status doesn't allow this right now.",
  body_too_large: 'This is too large to save. Shorten it and try again.',
  duplicate_id: 'This was already saved.',
  edit_conflict: 'Another device edited this later.',
  internal_error: "The server couldn't save this. Try again in a moment.",
  invalid_input: "Some of the details aren't valid. Check them and try again.",
  not_found: 'Something this refers to no longer exists.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  session_overlap: 'This overlaps another session.',
  slot_overlap: 'These hours overlap other hours on the same day.',
  total_below_used: "The session count can't be lower than the sessions already used.",
  unavailable: 'The server is unavailable right now. Try again in a moment.',
};

const DEFAULT_MESSAGE = 'Something went wrong. Try again.';

export function getErrorCodeMessage(code: string): string {
  return MESSAGES_BY_CODE[code] ?? DEFAULT_MESSAGE;
}

/** Returns the user's words for any thrown value. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof NetworkError) return "Can't reach the server. Check your connection and try again.";
  if (error instanceof ApiError || error instanceof DomainError) return getErrorCodeMessage(error.code);
  return DEFAULT_MESSAGE;
}
