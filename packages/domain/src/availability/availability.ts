import type { LocalDate, LocalTime } from '../time';

/** Weekly hours, as wall-clock time in the professional's zone. Weekday 0 is Sunday. */
export type AvailabilitySlot = { id: string; weekday: number; startTime: LocalTime; endTime: LocalTime };

/** Time off on one date. The times are null when `allDay` is true. */
export type AvailabilityException = {
  id: string;
  date: LocalDate;
  allDay: boolean;
  startTime: LocalTime | null;
  endTime: LocalTime | null;
};

export type Availability = {
  timeZone: string;
  availabilitySlots: readonly AvailabilitySlot[];
  availabilityExceptions: readonly AvailabilityException[];
};
