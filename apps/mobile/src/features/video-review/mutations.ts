import type { MutationDefinition } from '../../sync/mutation';

export const videoReviewMutations: MutationDefinition<unknown>[] = [];
