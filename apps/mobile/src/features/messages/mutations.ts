import type { MutationDefinition } from '../../sync/mutation';

export const messageMutations: MutationDefinition<unknown>[] = [];
