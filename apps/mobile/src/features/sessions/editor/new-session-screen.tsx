import * as domain from '@tutor/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import * as v from 'valibot';
import { useDisplay, useNewRowId, useRejectedInput, useReplica } from '../../../workspace';
import { createSeriesMutation } from '../../session-series/mutations';
import { findSeriesPattern } from '../../session-series/selectors';
import type { SeriesDraft } from '../../session-series/series-draft';
import { DEFAULT_SERIES_END } from '../../session-series/series-end-fields';
import { useSeriesBooking } from '../../session-series/use-series-booking';
import { createSessionMutation } from '../mutations';
import { useOverlapPrompt } from '../use-overlap-prompt';
import { useRejectedSessionId } from '../use-rejected-session-id';
import { newSessionParamsSchema } from './new-session-params';
import { SessionForm } from './session-form';
import { getSessionValues } from './session-values';
import type { SessionPreset } from './use-session-form';

export function NewSessionScreen(): ReactElement {
  const { seriesId, studentId, ...timingParams } = v.parse(newSessionParamsSchema, useLocalSearchParams());
  const replica = useReplica();
  const { today, timeZone } = useDisplay();
  const enqueueWithOverlapPrompt = useOverlapPrompt();
  const rejectedSession = useRejectedInput(createSessionMutation);
  const rejectedSeries = useRejectedInput(createSeriesMutation);
  const findRejectedId = useRejectedSessionId();
  const generatedId = useNewRowId();
  const [extendedPattern] = useState(() => findSeriesPattern(replica, { seriesId, studentId }, timeZone));
  const { bookSeries, previewSheet } = useSeriesBooking(extendedPattern?.templateSession.seriesId);

  function getPreset(): SessionPreset {
    if (rejectedSession) return getSessionValues(rejectedSession);
    const firstOccurrence = rejectedSeries?.occurrences[0];
    if (firstOccurrence) return getSessionValues({ ...rejectedSeries, ...firstOccurrence }, rejectedSeries.repeat);
    if (extendedPattern) return getExtensionPreset(extendedPattern, today, timeZone);
    return { ...timingParams, studentId: replica.findRow('students', studentId)?.id };
  }

  async function saveBooking(
    details: domain.SessionDetails,
    seriesDraft: SeriesDraft | null,
  ): Promise<domain.Instant | null> {
    if (seriesDraft) return bookSeries(details, seriesDraft);
    const id = rejectedSession?.id ?? findRejectedId(details.startsAt) ?? generatedId;
    const isSaved = await enqueueWithOverlapPrompt(createSessionMutation, { ...details, id });
    return isSaved ? details.startsAt : null;
  }

  return (
    <SessionForm title={extendedPattern ? 'Extend series' : 'New session'} preset={getPreset()} onSubmit={saveBooking}>
      {previewSheet}
    </SessionForm>
  );
}

/** The package is left unset, so the form selects one that is active now. */
function getExtensionPreset(pattern: domain.SeriesPattern, today: domain.LocalDate, timeZone: string): SessionPreset {
  const { templateSession, weekdays, intervalWeeks } = pattern;
  return {
    ...getSessionValues(templateSession, { weekdays, intervalWeeks, end: DEFAULT_SERIES_END }),
    startsAt: domain.getExtensionStart(pattern, today, timeZone),
    packageId: undefined,
  };
}
