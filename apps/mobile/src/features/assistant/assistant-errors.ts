import type { UpdateSessionRecordInput } from '@tutor/domain';
import { hasErrorCode } from '../../api/errors';
import type { QueueState } from '../../sync/mutation';
import { updateRecordMutation } from '../session-records/mutations';

export const ASSISTANT_OFFLINE_MESSAGE = 'The assistant needs a signal.';

class RejectedPrivacyEditError extends Error {
  override name = 'RejectedPrivacyEditError';
}

/** When the edit that made a record private lost a conflict, the server would still send that record to the model. */
export function assertPrivacyEditsSynced({ rejectedMutations }: QueueState): void {
  for (const { mutation } of rejectedMutations) {
    if (mutation.type === updateRecordMutation.type && (mutation.input as UpdateSessionRecordInput).private) {
      throw new RejectedPrivacyEditError(`Mutation ${mutation.id} sets private to true and was rejected`);
    }
  }
}

export function describeAssistantError(error: unknown): string {
  if (error instanceof RejectedPrivacyEditError) {
    return "A record you made private didn't sync. Review that change first.";
  }
  return hasErrorCode(error, 'assistant_rate_limited') ? 'Assistant limit reached, try later' : 'Assistant unavailable';
}
