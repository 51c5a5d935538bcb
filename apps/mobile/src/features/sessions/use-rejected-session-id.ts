import { getDayInterval, getLocalDate, type Instant } from '@tutor/domain';
import { useDisplay, useRejectedInput } from '../../workspace';
import { createSeriesMutation } from '../session-series/mutations';
import { createSessionMutation } from './mutations';

/**
 * Returns a function that finds the id that the rejected booking has on the local date of `startsAt`. Edits queued
 * after that booking refer to its session ids, so a correction reuses them.
 */
export function useRejectedSessionId(): (startsAt: Instant) => string | undefined {
  const { timeZone } = useDisplay();
  const rejectedSession = useRejectedInput(createSessionMutation);
  const rejectedSeries = useRejectedInput(createSeriesMutation);
  const occurrences = rejectedSession ? [rejectedSession] : rejectedSeries?.occurrences;

  return (startsAt) => {
    if (!occurrences) return undefined;
    const { start, end } = getDayInterval(getLocalDate(startsAt, timeZone), timeZone);
    return occurrences.find((occurrence) => occurrence.startsAt >= start && occurrence.startsAt < end)?.id;
  };
}
