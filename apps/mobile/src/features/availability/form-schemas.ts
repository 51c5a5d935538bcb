import * as domain from '@tutor/domain';
import * as v from 'valibot';

const END_BEFORE_START_MESSAGE = 'End must be after start';

export type SlotFormValues = domain.TimeRange & { weekdays: number[] };

/** The times are kept while `allDay` is on, so switching it off restores them. */
export type ExceptionFormValues = domain.ExceptionPeriod & domain.TimeRange;

export function createSlotSchema(
  otherSlots: readonly domain.AvailabilitySlot[],
  format: domain.TimeFormat,
): v.GenericSchema<SlotFormValues> {
  function describeOverlap({ weekdays, ...range }: SlotFormValues): string | null {
    const [slot] = weekdays.flatMap((weekday) => domain.findOverlappingSlot(otherSlots, { ...range, weekday }) ?? []);
    if (!slot) return null;
    const timesText = domain.formatCompactTimeRange(slot, format);
    return `Overlaps your ${domain.formatWeekday(slot.weekday)} hours, ${timesText}`;
  }

  return v.pipe(
    v.object({
      weekdays: v.pipe(v.array(v.number()), v.nonEmpty('Choose at least one day')),
      startTime: v.string(),
      endTime: v.string(),
    }),
    v.forward(
      v.check((values) => domain.isEndAfterStart(values), END_BEFORE_START_MESSAGE),
      ['endTime'],
    ),
    v.forward(
      v.rawCheck(({ dataset, addIssue }) => {
        const message = dataset.typed && describeOverlap(dataset.value);
        if (message) addIssue({ message });
      }),
      ['endTime'],
    ),
  );
}

const { minYear, maxYear, maxTimeOffDays } = domain.LIMITS;
const dateSchema = v.pipe(v.string(), v.check(domain.isValidLocalDate, `Choose a date from ${minYear} to ${maxYear}`));

export const exceptionSchema: v.GenericSchema<ExceptionFormValues> = v.pipe(
  v.object({
    startDate: dateSchema,
    endDate: dateSchema,
    allDay: v.boolean(),
    startTime: v.string(),
    endTime: v.string(),
  }),
  v.forward(
    v.check(({ startDate, endDate }) => endDate >= startDate, "The last day can't be before the first day"),
    ['endDate'],
  ),
  v.forward(
    v.check((values) => domain.countPeriodDays(values) <= maxTimeOffDays, 'Add up to one year of time off at a time'),
    ['endDate'],
  ),
  v.forward(
    v.check((values) => values.allDay || domain.isEndAfterStart(values), END_BEFORE_START_MESSAGE),
    ['endTime'],
  ),
);
