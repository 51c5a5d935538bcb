import type { Adapters } from '../../adapters/adapters';
import { createMutationQueue } from '../../sync/mutation-queue';
import { listUnsentMutations } from '../../sync/queue-transitions';
import { getAccountStorageKey } from '../../sync/storage-keys';
import { countRecordDrafts } from '../session-records/record-drafts';
import { countUnsentVideos, discardUnsentVideos } from '../videos/unsent-videos';

/** What exists only on this phone. */
export type UnsentWork = { editCount: number; draftCount: number; videoCount: number };

/** Reads the storage and not the sync engine, because a suspended account has no engine. */
export async function countUnsentWork(adapters: Adapters, professionalId: string): Promise<UnsentWork> {
  const queueState = await createMutationQueue(adapters.storage, professionalId).loadState();
  const rejectedMutations = queueState.rejectedMutations.flatMap(({ mutation, dependents }) => [
    mutation,
    ...dependents,
  ]);
  return {
    editCount: listUnsentMutations(queueState).length + rejectedMutations.length,
    draftCount: await countRecordDrafts(adapters.storage, professionalId),
    videoCount: await countUnsentVideos(adapters, professionalId),
  };
}

/** Call it after signing out: a running sync engine would store its queue again. */
export async function discardUnsentWork(adapters: Adapters, professionalId: string): Promise<void> {
  const { storage } = adapters;
  await discardUnsentVideos(adapters, professionalId);
  const keyPrefix = getAccountStorageKey(professionalId, '');
  await storage.multiRemove((await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix)));
}
