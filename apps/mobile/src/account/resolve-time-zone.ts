import { isValidTimeZone } from '@tutor/domain';
import timeZones from '@vvo/tzdb/raw-time-zones.json';

/** Returns a name for `timeZone` that this device knows: some know only Asia/Calcutta, others only Asia/Kolkata. */
export function resolveTimeZone(timeZone: string, isSupported: (name: string) => boolean = isValidTimeZone): string {
  if (isSupported(timeZone)) return timeZone;
  return timeZones.find(({ group }) => group.includes(timeZone))?.group.find((alias) => isSupported(alias)) ?? 'UTC';
}
