import { MS_PER_MINUTE, type Instant } from '../time';
import type { AvailabilitySlot } from './availability';
import { findFreeIntervals, type FreeIntervalQuery } from './free-intervals';

// Every UTC offset in use is a multiple of 15 minutes, so a UTC quarter hour is also a local quarter hour.
const ALIGNMENT_MS = 15 * MS_PER_MINUTE;
const STEP_MS = 30 * MS_PER_MINUTE;

/** The hours that suggestions come from until the professional defines weekly hours. */
const DAYTIME_SLOTS: readonly AvailabilitySlot[] = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
  id: `daytime-${weekday}`,
  weekday,
  startTime: '08:00',
  endTime: '20:00',
}));

/** Returns the start instants, 30 minutes apart and in order, at which `durationMin` fits into free time. */
export function findFreeStarts(query: FreeIntervalQuery, durationMin: number): Instant[] {
  const availabilitySlots = query.availabilitySlots.length > 0 ? query.availabilitySlots : DAYTIME_SLOTS;
  const starts: Instant[] = [];
  for (const interval of findFreeIntervals({ ...query, availabilitySlots })) {
    const firstStartMs = Math.ceil(Date.parse(interval.start) / ALIGNMENT_MS) * ALIGNMENT_MS;
    const lastStartMs = Date.parse(interval.end) - durationMin * MS_PER_MINUTE;
    for (let startMs = firstStartMs; startMs <= lastStartMs; startMs += STEP_MS) {
      starts.push(new Date(startMs).toISOString());
    }
  }
  return starts;
}
