import { valibotResolver } from '@hookform/resolvers/valibot';
import type { AvailabilitySlot, TimeRange } from '@tutor/domain';
import type { ReactElement } from 'react';
import { useController, useForm, useFormState, useWatch, type Control } from 'react-hook-form';
import { FormScreen } from '../../forms';
import { FieldError, RowGroup, Section } from '../../ui';
import { useDisplay } from '../../workspace';
import { DeleteButton } from './delete-button';
import { createSlotSchema, type SlotFormValues } from './form-schemas';
import { TimeRangeRows } from './time-range-rows';
import { WeekdayPicker } from './weekday-picker';

type SlotFormProps = {
  title: string;
  initialValues: SlotFormValues;
  /** The slots that the entered hours must not overlap. */
  otherSlots: readonly AvailabilitySlot[];
  onSubmit: (values: SlotFormValues) => Promise<void>;
  /** Given for an existing slot, whose weekday is fixed. */
  onDelete?: () => Promise<void>;
};

export function SlotForm({ title, initialValues, otherSlots, onSubmit, onDelete }: SlotFormProps): ReactElement {
  const schema = createSlotSchema(otherSlots, useDisplay());
  const form = useForm({ resolver: valibotResolver(schema), defaultValues: initialValues, mode: 'onChange' });
  const { control } = form;
  const [startTime, endTime] = useWatch({ control, name: ['startTime', 'endTime'] });
  const { errors } = useFormState({ control });

  function changeTime(field: keyof TimeRange, time: string): void {
    form.setValue(field, time, { shouldDirty: true });
    void form.trigger();
  }

  return (
    <FormScreen
      title={title}
      submitLabel="Save hours"
      form={form}
      onSubmit={onSubmit}
      headerAction={onDelete && <DeleteButton label="Delete hours" form={form} onDelete={onDelete} />}
    >
      {!onDelete && <WeekdaysField control={control} />}
      <Section title="Hours">
        <RowGroup>
          <TimeRangeRows range={{ startTime, endTime }} onChange={changeTime} />
        </RowGroup>
        <FieldError message={errors.endTime?.message} />
      </Section>
    </FormScreen>
  );
}

function WeekdaysField({ control }: { control: Control<SlotFormValues> }): ReactElement {
  const { field, fieldState } = useController({ control, name: 'weekdays', rules: { deps: 'endTime' } });
  const { value, onChange } = field;
  return (
    <Section title="Every week on">
      <WeekdayPicker selectedWeekdays={value} onChange={onChange} />
      <FieldError message={fieldState.error?.message} />
    </Section>
  );
}
