import type { MutationDefinition } from '../../sync/mutation';

export const studentImportMutations: MutationDefinition<unknown>[] = [];
