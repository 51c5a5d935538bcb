import { createInvalidInputError, DomainError } from '../domain-error';
import { deleteRow, insertRow, updateRow, type RowChange } from '../sync';
import { createLocalTime, getMinuteOfDay, hasIntersection, MINUTES_PER_DAY, type LocalTime } from '../time';
import type { AvailabilitySlot } from './availability';

export type TimeRange = { startTime: LocalTime; endTime: LocalTime };

export type CreateSlotsInput = { slots: AvailabilitySlot[] };
export type UpdateSlotInput = Partial<TimeRange>;

export function isEndAfterStart({ startTime, endTime }: TimeRange): boolean {
  return endTime > startTime;
}

export function assertEndAfterStart(range: TimeRange): void {
  if (isEndAfterStart(range)) return;
  throw createInvalidInputError('endTime', `must be after startTime ${range.startTime}, received ${range.endTime}`);
}

/** Adjacent slots do not overlap. */
export function findOverlappingSlot(
  otherSlots: readonly AvailabilitySlot[],
  { weekday, startTime, endTime }: Omit<AvailabilitySlot, 'id'>,
): AvailabilitySlot | undefined {
  return otherSlots.find(
    (other) =>
      other.weekday === weekday &&
      hasIntersection({ start: other.startTime, end: other.endTime }, { start: startTime, end: endTime }),
  );
}

function assertValidSlot(slot: AvailabilitySlot, allSlots: readonly AvailabilitySlot[]): void {
  assertEndAfterStart(slot);
  const otherSlots = allSlots.filter(({ id }) => id !== slot.id);
  const overlappingSlot = findOverlappingSlot(otherSlots, slot);
  if (!overlappingSlot) return;
  const message = `${slot.startTime} to ${slot.endTime} on weekday ${slot.weekday} overlaps slot ${overlappingSlot.id}`;
  throw new DomainError('slot_overlap', message, { slotId: overlappingSlot.id });
}

type CreateSlotsParameters = { input: CreateSlotsInput; existingSlots: readonly AvailabilitySlot[] };

/** Creates all of `input.slots` or none. */
export function createSlots({ input, existingSlots }: CreateSlotsParameters): RowChange[] {
  for (const slot of input.slots) assertValidSlot(slot, [...existingSlots, ...input.slots]);
  return input.slots.flatMap(({ id, weekday, startTime, endTime }) =>
    insertRow('availabilitySlots', { id, weekday, startTime, endTime }),
  );
}

type UpdateSlotParameters = {
  slot: AvailabilitySlot;
  input: UpdateSlotInput;
  existingSlots: readonly AvailabilitySlot[];
};

export function updateSlot({ slot, input, existingSlots }: UpdateSlotParameters): RowChange[] {
  const { startTime = slot.startTime, endTime = slot.endTime } = input;
  assertValidSlot({ ...slot, startTime, endTime }, existingSlots);
  return updateRow('availabilitySlots', slot, { startTime, endTime });
}

export function deleteSlot(slot: AvailabilitySlot): RowChange[] {
  return deleteRow('availabilitySlots', slot.id);
}

const DEFAULT_SLOT_TIMES: TimeRange = { startTime: '09:00', endTime: '17:00' };
const SUGGESTED_BREAK_MIN = 60;
const SUGGESTED_DURATION_MIN = 120;

/** Returns the likely times of a new slot: a working day, or a block after the existing hours of `weekdays`. */
export function suggestSlotTimes(existingSlots: readonly AvailabilitySlot[], weekdays: readonly number[]): TimeRange {
  const endMinutes = existingSlots
    .filter(({ weekday }) => weekdays.includes(weekday))
    .map(({ endTime }) => getMinuteOfDay(endTime));
  const startMinute = Math.max(...endMinutes) + SUGGESTED_BREAK_MIN;
  if (endMinutes.length === 0 || startMinute >= MINUTES_PER_DAY) return DEFAULT_SLOT_TIMES;
  const endMinute = Math.min(startMinute + SUGGESTED_DURATION_MIN, MINUTES_PER_DAY);
  return { startTime: createLocalTime(startMinute), endTime: createLocalTime(endMinute) };
}
