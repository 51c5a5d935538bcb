import type { AccountStatus, Professional } from './professional';

export type Profile = Pick<Professional, 'name' | 'bio' | 'disciplines' | 'sessionTypes' | 'timezone'>;

/** The statuses in which an account can edit its profile and photo. */
export const PROFILE_EDITING_STATUSES: readonly AccountStatus[] = ['pending', 'approved', 'rejected'];

/** Trims disciplines or session types, and drops those that are empty or differ from an earlier one only in case. */
export function normalizeProfileList(items: readonly string[]): string[] {
  const itemsByKey = new Map<string, string>();
  for (const item of items) {
    const key = item.trim().normalize().toLowerCase();
    if (key !== '' && !itemsByKey.has(key)) itemsByKey.set(key, item.trim());
  }
  return Array.from(itemsByKey.values());
}
