import { formatCount, type Instant, type PlannedOccurrence, type SessionDetails } from '@tutor/domain';
import type { ReactElement } from 'react';
import { useAdapters } from '../../adapters/adapters-context';
import { useOverlays } from '../../ui';
import { useNewRowId, useRejectedInput, useReplica } from '../../workspace';
import { useOverlapPrompt } from '../sessions/use-overlap-prompt';
import { useRejectedSessionId } from '../sessions/use-rejected-session-id';
import { createSeriesMutation } from './mutations';
import { planOccurrences, type SeriesRequest } from './series-conflicts';
import type { SeriesDraft } from './series-draft';
import { SeriesPreviewSheet } from './series-preview-sheet';
import { usePrompt } from './use-prompt';

type SeriesBooking = {
  /** Resolves to the first booked start, or to null when the user dismisses the preview. */
  bookSeries: (details: SessionDetails, draft: SeriesDraft) => Promise<Instant | null>;
  previewSheet: ReactElement | null;
};

/** Books a new series, or extends the one with `extendedSeriesId`. Conflicting dates are previewed first. */
export function useSeriesBooking(extendedSeriesId: string | null | undefined): SeriesBooking {
  const replica = useReplica();
  const { device } = useAdapters();
  const { showSnackbar } = useOverlays();
  const enqueueWithOverlapPrompt = useOverlapPrompt();
  const rejectedInput = useRejectedInput(createSeriesMutation);
  const findRejectedId = useRejectedSessionId();
  const generatedId = useNewRowId();
  const [preview, requestPreview] = usePrompt<SeriesRequest, PlannedOccurrence[]>();

  async function bookSeries(
    { startsAt, ...details }: SessionDetails,
    { rule, schedule }: SeriesDraft,
  ): Promise<Instant | null> {
    const request = { schedule, durationMin: details.durationMin };
    const plan = planOccurrences(replica, request, []);
    const bookedOccurrences = plan.some(({ conflict }) => conflict) ? await requestPreview(request) : plan;
    if (!bookedOccurrences) return null;

    const keptOverlaps = bookedOccurrences.flatMap(({ conflict }) => conflict?.overlappingSessions ?? []);
    const isSaved = await enqueueWithOverlapPrompt(createSeriesMutation, {
      ...details,
      repeat: rule,
      seriesId: rejectedInput?.seriesId ?? extendedSeriesId ?? generatedId,
      occurrences: bookedOccurrences.map((occurrence) => ({
        id: findRejectedId(occurrence.startsAt) ?? device.generateId(),
        startsAt: occurrence.startsAt,
      })),
      confirmedOverlapIds: keptOverlaps.map(({ id }) => id),
    });
    if (!isSaved) return null;
    showSnackbar({ message: `${formatCount(bookedOccurrences.length, 'session')} booked` });
    return bookedOccurrences[0]?.startsAt ?? startsAt;
  }

  return {
    bookSeries,
    previewSheet: preview && (
      <SeriesPreviewSheet
        request={preview.request}
        onConfirm={preview.closePrompt}
        onClose={() => preview.closePrompt(null)}
      />
    ),
  };
}
