import type { MutationDefinition } from '../../sync/mutation';

export const seriesMutations: MutationDefinition<unknown>[] = [];
