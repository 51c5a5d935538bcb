import { getLocalDate, type Instant, type Session, type SessionDetails } from '@tutor/domain';
import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { FormScreen } from '../../../forms';
import { Banner, FieldError, RowGroup, Section } from '../../../ui';
import { useDisplay, useReplica } from '../../../workspace';
import { TimeZoneBanner } from '../../schedule/time-zone-banner';
import { RepeatRow } from '../../session-series/repeat-row';
import { createSeriesDraft, type SeriesDraft } from '../../session-series/series-draft';
import { DurationField } from './duration-field';
import { LocationRow } from './location-row';
import { getPackageCapacity } from './package-options';
import { PackageRow } from './package-row';
import { PackageWarning } from './package-warning';
import type { SessionOutput } from './session-values';
import { StartRows } from './start-rows';
import { StudentField } from './student-field';
import { TimingWarning } from './timing-warning';
import { TypeRow } from './type-row';
import { useSessionForm, type SessionPreset } from './use-session-form';

type SessionFormProps = {
  title: string;
  preset: SessionPreset;
  /** The stored row. Only a form without one can repeat. */
  editedSession?: Session;
  /** Resolves to the start of the first saved session, or to null when nothing was saved. */
  onSubmit: (details: SessionDetails, seriesDraft: SeriesDraft | null) => Promise<Instant | null>;
  /** The sheet that `onSubmit` waits for. */
  children: ReactNode;
};

export function SessionForm({ title, preset, editedSession, onSubmit, children }: SessionFormProps): ReactElement {
  const replica = useReplica();
  const { timeZone } = useDisplay();
  const { form, values, setValues, selectStudent, selectStart } = useSessionForm(preset);
  const { errors } = useFormState({ control: form.control });
  const savedStartRef = useRef<Instant | null>(null);
  const { studentId, startsAt } = values;

  const date = getLocalDate(startsAt, timeZone);
  const sessionPackage = replica.findRow('packages', values.packageId);
  const packageCapacity = sessionPackage && getPackageCapacity(replica, sessionPackage, editedSession);
  const seriesDraft = values.repeat && createSeriesDraft({ rule: values.repeat, startsAt, packageCapacity, timeZone });
  const dates = seriesDraft && !seriesDraft.errorMessage ? seriesDraft.dates : [date];
  const isCancelled = editedSession?.status === 'cancelled';

  async function saveSession({ repeat, ...details }: SessionOutput): Promise<boolean> {
    if (seriesDraft?.errorMessage) return false;
    savedStartRef.current = await onSubmit(details, seriesDraft);
    return savedStartRef.current !== null;
  }

  return (
    <FormScreen
      title={title}
      submitLabel={dates.length > 1 ? `Save ${dates.length} sessions` : 'Save session'}
      form={form}
      onSubmit={saveSession}
      onSaved={() => router.dismissTo(`/?date=${getLocalDate(savedStartRef.current ?? startsAt, timeZone)}`)}
    >
      {isCancelled && (
        <Banner icon={CalendarX} tone="warning" title="Cancelled." message="Changes here don't restore this session." />
      )}
      <StudentField studentId={studentId} errorText={errors.studentId?.message} onChange={selectStudent} />
      <Section title="When">
        <RowGroup>
          <StartRows startsAt={startsAt} onChange={selectStart} />
          {!editedSession && (
            <RepeatRow startDate={date} draft={seriesDraft} onChange={(repeat) => setValues({ repeat })} />
          )}
        </RowGroup>
        <FieldError message={seriesDraft?.errorMessage} />
        <TimeZoneBanner />
        <DurationField durationMin={values.durationMin} onChange={(durationMin) => setValues({ durationMin })} />
        {!isCancelled && (
          <TimingWarning
            startsAt={startsAt}
            durationMin={values.durationMin}
            editedSessionId={editedSession?.id}
            onSelectStart={selectStart}
          />
        )}
      </Section>
      <Section title="Details">
        <RowGroup>
          <TypeRow type={values.type} onChange={(type) => setValues({ type })} />
          <LocationRow
            studentId={studentId}
            location={values.location}
            errorText={errors.location?.message}
            onChange={(location) => setValues({ location })}
          />
          <PackageRow
            values={values}
            editedSession={editedSession}
            onChange={(packageId) => setValues({ packageId })}
          />
        </RowGroup>
        <FieldError message={errors.location?.message} />
        {!isCancelled && sessionPackage && (
          <PackageWarning
            sessionPackage={sessionPackage}
            dates={dates}
            editedSession={editedSession}
            onSelectPackage={(packageId) => setValues({ packageId })}
          />
        )}
      </Section>
      {children}
    </FormScreen>
  );
}
