import { getChangedFields, listDates, type ExceptionPeriod, type ExceptionRange } from '@tutor/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useAdapters } from '../../adapters/adapters-context';
import { NotFoundScreen, useOverlays } from '../../ui';
import { useDisplay, useEnqueueMutation, useRejectedInput, useReplica } from '../../workspace';
import { ExceptionForm } from './exception-form';
import { deleteExceptionsMutation, saveExceptionRangeMutation } from './mutations';
import { findExceptionRange } from './selectors';

function useSavePeriod(): (period: ExceptionPeriod, previousIds: readonly string[]) => Promise<void> {
  const replica = useReplica();
  const { device } = useAdapters();
  const enqueueMutation = useEnqueueMutation();
  return (period, previousIds) =>
    enqueueMutation(saveExceptionRangeMutation, {
      ...period,
      ids: listDates(period.startDate, period.endDate).map(() => device.generateId()),
      // Another device may have deleted some of the rows since the form opened.
      replacedIds: previousIds.filter((id) => replica.findRow('availabilityExceptions', id)),
    });
}

export function NewExceptionScreen(): ReactElement {
  const { today } = useDisplay();
  const savePeriod = useSavePeriod();
  const rejectedInput = useRejectedInput(saveExceptionRangeMutation);
  return (
    <ExceptionForm
      title="Add time off"
      initialPeriod={
        rejectedInput ?? { startDate: today, endDate: today, allDay: true, startTime: null, endTime: null }
      }
      onSubmit={(period) => savePeriod(period, rejectedInput?.replacedIds ?? [])}
    />
  );
}

/** The `id` parameter is the id of any row of the range. */
export function EditExceptionScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const replica = useReplica();
  const [range] = useState(() => findExceptionRange(replica, id));
  return range ? <ExceptionEditor range={range} /> : <NotFoundScreen subject="Time off" />;
}

function ExceptionEditor({ range }: { range: ExceptionRange }): ReactElement {
  const { showSnackbar } = useOverlays();
  const enqueueMutation = useEnqueueMutation();
  const savePeriod = useSavePeriod();

  async function updateRange(period: ExceptionPeriod): Promise<void> {
    const isChanged = Object.keys(getChangedFields(range, period)).length > 0;
    if (isChanged) await savePeriod(period, range.ids);
  }

  async function deleteRange(): Promise<void> {
    await enqueueMutation(deleteExceptionsMutation, { ids: range.ids });
    showSnackbar({
      message: 'Time off deleted',
      action: { label: 'Undo', onPress: () => enqueueMutation(saveExceptionRangeMutation, range) },
    });
  }

  return <ExceptionForm title="Time off" initialPeriod={range} onSubmit={updateRange} onDelete={deleteRange} />;
}
