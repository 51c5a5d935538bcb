import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ExceptionPeriod, Session } from '@tutor/domain';
import Sun from 'lucide-react-native/icons/sun';
import { useMemo, useState, type ReactElement } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { FormScreen } from '../../forms';
import { closeScreen, Column, DateRow, FieldError, RowGroup, SwitchRow } from '../../ui';
import { useDisplay, useReplica } from '../../workspace';
import { CancelSessionsSheet } from '../sessions/cancel-sessions-sheet';
import { AffectedSessionsSection } from './affected-sessions-section';
import { DeleteButton } from './delete-button';
import { exceptionSchema, type ExceptionFormValues } from './form-schemas';
import { listAffectedSessions } from './selectors';
import { TimeRangeRows } from './time-range-rows';

type ExceptionFormProps = {
  title: string;
  initialPeriod: ExceptionPeriod;
  onSubmit: (period: ExceptionPeriod) => Promise<void>;
  onDelete?: () => Promise<void>;
};

export function ExceptionForm({ title, initialPeriod, onSubmit, onDelete }: ExceptionFormProps): ReactElement {
  const replica = useReplica();
  const { today, timeZone } = useDisplay();
  const form = useForm({ resolver: valibotResolver(exceptionSchema), defaultValues: getFormValues(initialPeriod) });
  const { control } = form;
  const values = useWatch({ control }) as ExceptionFormValues;
  const { errors, isDirty } = useFormState({ control });
  const [shouldCancel, setShouldCancel] = useState(false);
  const [sessionsToCancel, setSessionsToCancel] = useState<Session[] | null>(null);
  const affectedSessions = useMemo(
    () => (v.is(exceptionSchema, values) ? listAffectedSessions(replica, values, timeZone) : []),
    [replica, values, timeZone],
  );

  function changeField(field: keyof ExceptionFormValues, value: string | boolean): void {
    form.setValue(field, value, { shouldDirty: true });
    void form.trigger();
  }

  function changeStartDate(startDate: string): void {
    const isSingleDay = values.startDate === values.endDate;
    if (isSingleDay || startDate > values.endDate) form.setValue('endDate', startDate, { shouldDirty: true });
    changeField('startDate', startDate);
  }

  function handleSaved(): void {
    if (shouldCancel && affectedSessions.length > 0) setSessionsToCancel(affectedSessions);
    else closeScreen();
  }

  return (
    <FormScreen
      title={title}
      submitLabel="Save time off"
      form={form}
      onSubmit={(period) => onSubmit(period.allDay ? { ...period, startTime: null, endTime: null } : period)}
      onSaved={handleSaved}
      headerAction={onDelete && <DeleteButton label="Delete time off" form={form} onDelete={onDelete} />}
    >
      <Column gap="sm">
        <RowGroup>
          <DateRow label="First day" today={today} value={values.startDate} onChange={changeStartDate} />
          <DateRow
            label="Last day"
            today={today}
            value={values.endDate}
            onChange={(date) => changeField('endDate', date)}
          />
        </RowGroup>
        <FieldError message={(errors.startDate ?? errors.endDate)?.message} />
      </Column>
      <Column gap="sm">
        <RowGroup>
          <SwitchRow
            title="All day"
            icon={Sun}
            value={values.allDay}
            onChange={(allDay) => changeField('allDay', allDay)}
          />
          {!values.allDay && <TimeRangeRows range={values} onChange={changeField} />}
        </RowGroup>
        <FieldError message={errors.endTime?.message} />
      </Column>
      {affectedSessions.length > 0 && (
        <AffectedSessionsSection
          sessions={affectedSessions}
          canOpenSessions={onDelete !== undefined && !isDirty}
          shouldCancel={shouldCancel}
          onShouldCancelChange={setShouldCancel}
        />
      )}
      {sessionsToCancel && (
        <CancelSessionsSheet
          title="Cancel for time off"
          sessions={sessionsToCancel}
          defaultReason="Time off"
          onClose={closeScreen}
        />
      )}
    </FormScreen>
  );
}

function getFormValues({ startDate, endDate, allDay, startTime, endTime }: ExceptionPeriod): ExceptionFormValues {
  return { startDate, endDate, allDay, startTime: startTime ?? '12:00', endTime: endTime ?? '17:00' };
}
