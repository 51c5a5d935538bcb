import { isValidTimeZone } from '@tutor/domain';
import timeZones from '@vvo/tzdb/raw-time-zones.json';

export type TimeZoneEntry = (typeof timeZones)[number];

export function findTimeZoneEntry(timeZone: string): TimeZoneEntry | undefined {
  return timeZones.find(({ name }) => name === timeZone) ?? timeZones.find(({ group }) => group.includes(timeZone));
}

/**
 * Returns a name for `timeZone` that this device knows: some know only Asia/Calcutta, others only Asia/Kolkata. A zone
 * newer than the device's database, which has no alias, resolves to another zone with the same offset and abbreviations.
 */
export function resolveTimeZone(timeZone: string, isSupported: (name: string) => boolean = isValidTimeZone): string {
  if (isSupported(timeZone)) return timeZone;
  const entry = findTimeZoneEntry(timeZone);
  if (!entry) return 'UTC';
  const similarNames = timeZones.filter((other) => hasSameOffsets(entry, other)).map(({ name }) => name);
  return [...entry.group, ...similarNames].find((name) => isSupported(name)) ?? 'UTC';
}

function hasSameOffsets(left: TimeZoneEntry, right: TimeZoneEntry): boolean {
  return left.rawOffsetInMinutes === right.rawOffsetInMinutes && left.dstAbbreviation === right.dstAbbreviation;
}
