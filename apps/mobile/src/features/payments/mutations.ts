import type { MutationDefinition } from '../../sync/mutation';

export const paymentMutations: MutationDefinition<unknown>[] = [];
