import { formatCount } from '@tutor/domain';
import { getErrorMessage } from '../../api/error-messages';
import { hasErrorCode, NetworkError } from '../../api/errors';

export function describeError(error: unknown): string {
  if (error instanceof NetworkError || hasErrorCode(error, 'unavailable')) return "Can't reach sign-in, retry";
  if (hasErrorCode(error, 'invalid_credentials')) return 'Email or password incorrect';
  if (hasErrorCode(error, 'rate_limited')) {
    const delayMin = Math.max(1, Math.ceil(Number(error.details.retryAfterS) / 60));
    return `Too many attempts. Try again in ${formatCount(delayMin, 'minute')}.`;
  }
  return getErrorMessage(error);
}
