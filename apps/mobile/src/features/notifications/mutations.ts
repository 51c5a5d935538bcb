import type { MutationDefinition } from '../../sync/mutation';

export const notificationMutations: MutationDefinition<unknown>[] = [];
