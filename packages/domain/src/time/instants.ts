/** A UTC instant in the format of `Date.toISOString()`. That format sorts chronologically as text. */
export type Instant = string;

export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 86_400_000;

/** Converts any ISO 8601 date-time with an offset to the `Instant` format. */
export function normalizeInstant(isoDateTime: string): Instant {
  return new Date(isoDateTime).toISOString();
}

export function addMinutes(instant: Instant, minuteCount: number): Instant {
  return new Date(Date.parse(instant) + minuteCount * MS_PER_MINUTE).toISOString();
}

/** Negative when `end` is before `start`. */
export function countMinutesBetween(start: Instant, end: Instant): number {
  return (Date.parse(end) - Date.parse(start)) / MS_PER_MINUTE;
}
