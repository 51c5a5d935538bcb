import type { MutationDefinition } from '../../sync/mutation';

export const sessionRecordMutations: MutationDefinition<unknown>[] = [];
