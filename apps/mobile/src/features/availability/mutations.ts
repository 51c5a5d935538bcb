import type { MutationDefinition } from '../../sync/mutation';

export const availabilityMutations: MutationDefinition<unknown>[] = [];
