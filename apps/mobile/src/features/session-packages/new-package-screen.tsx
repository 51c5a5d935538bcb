import { valibotResolver } from '@hookform/resolvers/valibot';
import {
  formatCount,
  getLocalDate,
  getRenewalTerms,
  listCoverableSessions,
  type CoverageTerms,
  type PackageTerms,
  type Session,
} from '@tutor/domain';
import { useLocalSearchParams } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useAdapters } from '../../adapters/adapters-context';
import { FormScreen } from '../../forms';
import { Banner, useOverlays } from '../../ui';
import { useDisplay, useEnqueueMutation, useNewRowId, useNow, useRejectedInput, useReplica } from '../../workspace';
import { updateSessionMutation } from '../sessions/mutations';
import { formatSessionTiming } from '../sessions/session-text';
import { MoveSessionsField } from './move-sessions-field';
import { createPackageMutation } from './mutations';
import { openPackage } from './package-navigation';
import {
  createPackageSchema,
  getPackageFormValues,
  type PackageFormOutput,
  type PackageFormValues,
} from './package-schema';
import { PackageStudentField } from './package-student-field';
import { PackageTermsFields } from './package-terms-fields';
import { findLastSoldPackage, listUncoveredFutureSessions } from './selectors';

const FIRST_PACKAGE_TERMS = { name: 'Session package', totalSessions: 10, validityDays: 90, price: '' };

const newPackageSchema = createPackageSchema(0);

type NewPackageParams = {
  studentId?: string;
  /** The package to copy. */
  renewId?: string;
  /** A session to link to the new package, unless it holds a credit. */
  sessionId?: string;
  /** Lets the screen that opened this one select the package afterwards. */
  newId?: string;
};

export function NewPackageScreen(): ReactElement {
  const params = useLocalSearchParams<NewPackageParams>();
  const replica = useReplica();
  const display = useDisplay();
  const now = useNow();
  const { showSnackbar } = useOverlays();
  const enqueueMutation = useEnqueueMutation();
  const generatedId = useNewRowId();
  const id = useRejectedInput(createPackageMutation)?.id ?? params.newId ?? generatedId;
  const requestedSession = replica.findRow('sessions', params.sessionId);
  const linkedSession = requestedSession?.creditUsed ? null : requestedSession;
  const defaultValues = useDefaultValues(params, linkedSession);
  const form = useForm({ resolver: valibotResolver(newPackageSchema), defaultValues });
  const studentId = useWatch({ control: form.control, name: 'studentId' });
  const uncoveredSessions = listUncoveredFutureSessions(replica, studentId, now, display.timeZone).filter(
    (session) => session.id !== linkedSession?.id,
  );

  function listMovableSessions(terms: CoverageTerms): Session[] {
    const reservedCreditCount = linkedSession ? 1 : 0;
    const totalSessions = terms.totalSessions - reservedCreditCount;
    return listCoverableSessions({ ...terms, totalSessions }, uncoveredSessions, display.timeZone);
  }

  async function savePackage({ shouldMoveSessions, ...fields }: PackageFormOutput): Promise<void> {
    const movedSessions = shouldMoveSessions ? listMovableSessions(fields) : [];
    const movedSessionIds = movedSessions.map((session) => session.id);
    await enqueueMutation(createPackageMutation, { id, ...fields, movedSessionIds });
    if (linkedSession) await enqueueMutation(updateSessionMutation, { id: linkedSession.id, packageId: id });
    const movedText = movedSessions.length > 0 ? `, ${formatCount(movedSessions.length, 'session')} moved to it` : '';
    showSnackbar({
      message: `Package added${movedText}`,
      action: { label: 'View', onPress: () => openPackage({ id }) },
    });
  }

  return (
    <FormScreen
      title={params.renewId ? 'Renew package' : 'New package'}
      submitLabel="Save package"
      form={form}
      onSubmit={savePackage}
    >
      <PackageStudentField control={form.control} />
      {linkedSession && (
        <Banner
          icon={CalendarCheck}
          tone="primary"
          title="First session:"
          message={formatSessionTiming(linkedSession, display)}
        />
      )}
      {uncoveredSessions.length > 0 && (
        <MoveSessionsField control={form.control} listMovableSessions={listMovableSessions} />
      )}
      <PackageTermsFields control={form.control} />
    </FormScreen>
  );
}

function useDefaultValues(params: NewPackageParams, linkedSession: Session | null): PackageFormValues {
  const replica = useReplica();
  const { today, timeZone } = useDisplay();
  const { device } = useAdapters();
  const rejectedInput = useRejectedInput(createPackageMutation);

  const [defaultValues] = useState(() => {
    if (rejectedInput) {
      const { studentId, movedSessionIds = [] } = rejectedInput;
      return getPackageFormValues(rejectedInput, { studentId, shouldMoveSessions: movedSessionIds.length > 0 });
    }
    const renewedPackage = replica.findRow('packages', params.renewId);
    const student = replica.findRow(
      'students',
      linkedSession?.studentId ?? renewedPackage?.studentId ?? params.studentId,
    );
    const sessionDate = linkedSession ? getLocalDate(linkedSession.startsAt, timeZone) : today;
    const startsOn = sessionDate < today ? sessionDate : today;
    const copiedPackage = renewedPackage ?? findLastSoldPackage(replica, student?.id ?? null);
    const terms: PackageTerms = copiedPackage
      ? getRenewalTerms(copiedPackage, startsOn)
      : { ...FIRST_PACKAGE_TERMS, startsOn, currency: device.getRegionalSettings().currency };
    return getPackageFormValues(terms, { studentId: student?.id ?? '', shouldMoveSessions: true });
  });
  return defaultValues;
}
