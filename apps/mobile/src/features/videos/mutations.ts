import type { MutationDefinition } from '../../sync/mutation';

export const videoMutations: MutationDefinition<unknown>[] = [];
