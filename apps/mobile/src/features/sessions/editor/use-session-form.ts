import { valibotResolver } from '@hookform/resolvers/valibot';
import * as domain from '@tutor/domain';
import { useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useAccount } from '../../../account/account-context';
import { useDisplay, useNow, useReplica } from '../../../workspace';
import { listBookablePackages } from './package-options';
import { getStudentDefaults } from './session-defaults';
import { sessionSchema, type SessionFormHandle, type SessionValues } from './session-values';
import { suggestStart } from './start-suggestions';

export type SessionPreset = Partial<SessionValues> & { date?: domain.LocalDate };

type SessionFormState = {
  form: SessionFormHandle;
  values: SessionValues;
  setValues: (values: Partial<SessionValues>) => void;
  selectStudent: (studentId: string) => void;
  selectStart: (startsAt: domain.Instant) => void;
};

/** Fills every field that neither `preset` nor the user has set with its likely value for the selected student. */
export function useSessionForm({ date, ...presetValues }: SessionPreset): SessionFormState {
  const replica = useReplica();
  const display = useDisplay();
  const now = useNow();
  const { sessionTypes } = useAccount().professional;
  const { timeZone } = display;

  function applyDefaults(explicitValues: Partial<SessionValues>): SessionValues {
    const { studentId = '', repeat = null } = explicitValues;
    const defaults = getStudentDefaults(replica, studentId, sessionTypes);
    const { durationMin = defaults.durationMin, type = defaults.type, location = defaults.location } = explicitValues;
    const { startsAt = suggestStart({ replica, now, timeZone, durationMin }, date) } = explicitValues;
    const { packageId = listBookablePackages(replica, { studentId, startsAt }, display)[0]?.id ?? null } =
      explicitValues;
    return { studentId, startsAt, durationMin, type, location, packageId, repeat };
  }

  const explicitValuesRef = useRef(presetValues);
  const [defaultValues] = useState(() => applyDefaults(presetValues));
  const form = useForm({ resolver: valibotResolver(sessionSchema), defaultValues });
  const values = useWatch({ control: form.control }) as SessionValues;

  function writeValues(fields: Partial<SessionValues>): void {
    for (const [name, value] of Object.entries(fields)) {
      form.setValue(name as keyof SessionValues, value, { shouldDirty: true, shouldValidate: true });
    }
  }

  function setValues(fields: Partial<SessionValues>): void {
    explicitValuesRef.current = { ...explicitValuesRef.current, ...fields };
    writeValues(fields);
  }

  function selectStudent(studentId: string): void {
    if (studentId === values.studentId) return;
    writeValues(applyDefaults({ ...explicitValuesRef.current, studentId, packageId: undefined }));
  }

  /** A series that repeats only on the weekday of its start follows the start to a new weekday. */
  function selectStart(startsAt: domain.Instant): void {
    const { repeat } = values;
    const getLocalWeekday = (instant: domain.Instant): number =>
      domain.getWeekday(domain.getLocalDate(instant, timeZone));
    const followsStart = repeat?.weekdays.length === 1 && repeat.weekdays[0] === getLocalWeekday(values.startsAt);
    setValues({ startsAt, repeat: followsStart ? { ...repeat, weekdays: [getLocalWeekday(startsAt)] } : repeat });
  }

  return { form, values, setValues, selectStudent, selectStart };
}
