/** A wall-clock time without a zone: "09:30". */
export type LocalTime = string;

/** Valid only as an end time. */
export const END_OF_DAY: LocalTime = '24:00';
export const MINUTES_PER_DAY = 1440;

export function isValidStartTime(time: string): boolean {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(time);
}

export function isValidEndTime(time: string): boolean {
  return time === END_OF_DAY || isValidStartTime(time);
}

export function getMinuteOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function createLocalTime(minuteOfDay: number): LocalTime {
  const hourText = String(Math.floor(minuteOfDay / 60)).padStart(2, '0');
  const minuteText = String(minuteOfDay % 60).padStart(2, '0');
  return `${hourText}:${minuteText}`;
}
