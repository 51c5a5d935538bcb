import { formatWeekday, getChangedFields, suggestSlotTimes, type AvailabilitySlot } from '@tutor/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useAdapters } from '../../adapters/adapters-context';
import { NotFoundScreen, useOverlays } from '../../ui';
import { useEnqueueMutation, useRejectedInput, useReplica } from '../../workspace';
import type { SlotFormValues } from './form-schemas';
import { createSlotsMutation, deleteSlotMutation, updateSlotMutation } from './mutations';
import { SlotForm } from './slot-form';

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

export function NewSlotScreen(): ReactElement {
  const { weekday: weekdayParameter = '' } = useLocalSearchParams<{ weekday?: string }>();
  const { device } = useAdapters();
  const enqueueMutation = useEnqueueMutation();
  const rejectedSlots = useRejectedInput(createSlotsMutation)?.slots;
  const existingSlots = useReplica().listRows('availabilitySlots');

  const defaultWeekdays = /^[0-6]$/.test(weekdayParameter) ? [Number(weekdayParameter)] : MONDAY_TO_FRIDAY;
  const initialWeekdays = rejectedSlots?.map(({ weekday }) => weekday) ?? defaultWeekdays;
  const { startTime, endTime } = rejectedSlots?.[0] ?? suggestSlotTimes(existingSlots, initialWeekdays);

  function createSlots({ weekdays, ...times }: SlotFormValues): Promise<void> {
    const slots = weekdays.map((weekday) => {
      // Edits queued after the rejected slots refer to their ids.
      const rejectedSlot = rejectedSlots?.find((slot) => slot.weekday === weekday);
      return { ...times, weekday, id: rejectedSlot?.id ?? device.generateId() };
    });
    return enqueueMutation(createSlotsMutation, { slots });
  }

  return (
    <SlotForm
      title="Add hours"
      initialValues={{ weekdays: initialWeekdays, startTime, endTime }}
      otherSlots={existingSlots}
      onSubmit={createSlots}
    />
  );
}

export function EditSlotScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  // The row is kept as it was when the form opened, so untouched fields are never sent.
  const [slot] = useState(useReplica().findRow('availabilitySlots', id));
  return slot ? <SlotEditor slot={slot} /> : <NotFoundScreen subject="Hours" />;
}

function SlotEditor({ slot }: { slot: AvailabilitySlot }): ReactElement {
  const { id, weekday } = slot;
  const replica = useReplica();
  const { showSnackbar } = useOverlays();
  const enqueueMutation = useEnqueueMutation();
  const { startTime, endTime } = { ...slot, ...useRejectedInput(updateSlotMutation) };

  async function deleteSlot(): Promise<void> {
    await enqueueMutation(deleteSlotMutation, { id });
    showSnackbar({
      message: `${formatWeekday(weekday)} hours deleted`,
      action: { label: 'Undo', onPress: () => enqueueMutation(createSlotsMutation, { slots: [slot] }) },
    });
  }

  return (
    <SlotForm
      title={`${formatWeekday(weekday)} hours`}
      initialValues={{ weekdays: [weekday], startTime, endTime }}
      otherSlots={replica.listRows('availabilitySlots').filter((other) => other.id !== id)}
      onSubmit={({ weekdays, ...times }) =>
        enqueueMutation(updateSlotMutation, { id, ...getChangedFields(slot, times) })
      }
      onDelete={deleteSlot}
    />
  );
}
