import type { MutationDefinition } from '../sync/mutation';
import { availabilityMutations } from './availability/mutations';
import { messageMutations } from './messages/mutations';
import { notificationMutations } from './notifications/mutations';
import { paymentMutations } from './payments/mutations';
import { packageMutations } from './session-packages/mutations';
import { sessionRecordMutations } from './session-records/mutations';
import { seriesMutations } from './session-series/mutations';
import { sessionMutations } from './sessions/mutations';
import { studentImportMutations } from './student-import/mutations';
import { studentMutations } from './students/mutations';
import { videoReviewMutations } from './video-review/mutations';
import { videoMutations } from './videos/mutations';

/** Every edit that the queue can hold. */
export const MUTATION_DEFINITIONS: readonly MutationDefinition<unknown>[] = [
  ...availabilityMutations,
  ...messageMutations,
  ...notificationMutations,
  ...paymentMutations,
  ...packageMutations,
  ...sessionRecordMutations,
  ...seriesMutations,
  ...sessionMutations,
  ...studentImportMutations,
  ...studentMutations,
  ...videoReviewMutations,
  ...videoMutations,
];
