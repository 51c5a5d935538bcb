import type { KeyValueStorage } from '../../adapters/core/core-adapters';

const STORAGE_KEY = 'tapped-notification-ids';
const MAX_STORED_ID_COUNT = 50;

/**
 * Resolves to false when the tap on `notificationId` is already recorded. Android reports the tap that launched the
 * app again each time it recreates the activity, as when the user returns to the app after its process has ended.
 */
export async function recordPushTap(storage: KeyValueStorage, notificationId: string): Promise<boolean> {
  const tappedIds = JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '[]') as string[];
  if (tappedIds.includes(notificationId)) return false;
  const idsText = JSON.stringify([...tappedIds, notificationId].slice(-MAX_STORED_ID_COUNT));
  // A full disk must not prevent the tap from opening its target.
  await Promise.allSettled([storage.setItem(STORAGE_KEY, idsText)]);
  return true;
}
