import { TABLE_NAMES, type Professional, type PullResponse, type TableName } from '@tutor/domain';
import type { AccountClient } from '../api/account-client';
import { hasErrorCode } from '../api/errors';
import type { MutationQueue } from './mutation-queue';
import { resetAfterRestore } from './queue-transitions';
import type { ReplicaCache } from './replica-cache';
import type { Overlay, ReplicaView } from './replica-view';

const PULL_TIMEOUT_MS = 60_000;

const SCHEDULE_TABLES: readonly TableName[] = [
  'students',
  'packages',
  'sessions',
  'availabilitySlots',
  'availabilityExceptions',
  'payments',
];
const REMAINING_TABLES = TABLE_NAMES.filter((table) => !SCHEDULE_TABLES.includes(table));

type ReplicaLoaderOptions = {
  cache: ReplicaCache;
  view: ReplicaView;
  queue: MutationQueue;
  client: AccountClient;
  listOverlays: () => Overlay[];
};

/** Loads the stored rows into the view, the schedule's tables first. Returns false when nothing usable is stored. */
export async function restoreReplica(
  { cache, view, listOverlays }: ReplicaLoaderOptions,
  onScheduleRestored: () => void,
): Promise<boolean> {
  async function restoreTables(tables: readonly TableName[]): Promise<boolean> {
    const pages = await cache.restoreTables(tables);
    if (pages) view.applyPages(pages, listOverlays());
    else cache.clearTables();
    return pages !== null;
  }

  if (!(await restoreTables(SCHEDULE_TABLES))) return false;
  onScheduleRestored();
  // Lets the schedule render before the larger tables are parsed.
  await new Promise((resolve) => setTimeout(resolve, 0));
  return restoreTables(REMAINING_TABLES);
}

/** Pulls every page after the cache's cursor and applies them together. Returns the current profile. */
export async function pullReplica(options: ReplicaLoaderOptions): Promise<Professional> {
  try {
    return await pullFromCursor(options, options.cache.getJournal().cursor);
  } catch (error) {
    if (!hasErrorCode(error, 'cursor_invalid')) throw error;
    await options.queue.updateState(resetAfterRestore);
    return pullFromCursor(options, '');
  }
}

async function pullFromCursor(options: ReplicaLoaderOptions, cursor: string): Promise<Professional> {
  const { cache, view, client, listOverlays } = options;
  let lastPage = await fetchPage(client, cursor);
  const pages = [lastPage];
  while (lastPage.hasMore) {
    lastPage = await fetchPage(client, lastPage.cursor);
    pages.push(lastPage);
  }

  if (cursor === '') {
    cache.clearTables();
    cache.addPages(pages, lastPage);
    view.replacePages(pages, listOverlays());
  } else if (lastPage.cursor !== cursor) {
    cache.addPages(pages, lastPage);
    view.applyPages(pages, listOverlays());
  }
  return lastPage.professional;
}

function fetchPage(client: AccountClient, cursor: string): Promise<PullResponse> {
  const path = `/v1/sync?cursor=${encodeURIComponent(cursor)}`;
  return client.sendRequest({ method: 'GET', path, timeoutMs: PULL_TIMEOUT_MS });
}
