import * as domain from '@tutor/domain';

/** A repeat rule resolved against the editor's start and package. */
export type SeriesDraft = {
  rule: domain.RepeatRule;
  schedule: domain.SeriesSchedule;
  /** The dates before any is skipped. */
  dates: domain.LocalDate[];
  /** Why the series cannot be booked, in the user's words. */
  errorMessage: string | undefined;
};

export function createSeriesDraft(parameters: domain.SeriesScheduleParameters): SeriesDraft {
  const schedule = domain.getSeriesSchedule(parameters);
  const dates = domain.listSeriesDates(schedule);
  return { rule: parameters.rule, schedule, dates, errorMessage: findErrorMessage(parameters, dates.length) };
}

function findErrorMessage(
  { rule, packageCapacity }: domain.SeriesScheduleParameters,
  dateCount: number,
): string | undefined {
  const { maxSeriesSessionCount } = domain.LIMITS;
  if (rule.weekdays.length === 0) return 'Choose at least one day';
  if (dateCount > maxSeriesSessionCount) {
    return `That's more than ${maxSeriesSessionCount} sessions. Choose an earlier end date.`;
  }
  if (dateCount > 0) return undefined;
  if (rule.end.kind === 'date') return 'Choose an end date after the first session';
  return packageCapacity ? 'This package is fully booked or expires before these dates' : 'Choose a package first';
}
