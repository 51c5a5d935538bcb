import { valibotResolver } from '@hookform/resolvers/valibot';
import { getChangedFields, getPackageTerms, type SessionPackage } from '@tutor/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormScreen } from '../../forms';
import { NotFoundScreen } from '../../ui';
import { useEnqueueMutation, useRejectedInput, useReplica } from '../../workspace';
import { listPayments } from '../payments/selectors';
import { updatePackageMutation } from './mutations';
import { createPackageSchema, getPackageFormValues, type PackageFormOutput } from './package-schema';
import { PackageStudentField } from './package-student-field';
import { PackageTermsFields } from './package-terms-fields';

export function EditPackageScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const sessionPackage = useReplica().findRow('packages', id);
  return sessionPackage ? <EditPackageForm sessionPackage={sessionPackage} /> : <NotFoundScreen subject="Package" />;
}

function EditPackageForm({ sessionPackage }: { sessionPackage: SessionPackage }): ReactElement {
  const { id, studentId, usedSessions, initialUsedSessions } = sessionPackage;
  const hasPayments = listPayments(useReplica(), id).length > 0;
  const enqueueMutation = useEnqueueMutation();
  const rejectedInput = useRejectedInput(updatePackageMutation);
  // Changes are measured against the terms as they were when the form opened, so untouched fields are never sent.
  const [initialTerms] = useState(() => getPackageTerms(sessionPackage));
  const lockedTerms = hasPayments ? { currency: sessionPackage.currency } : {};
  const form = useForm({
    resolver: valibotResolver(createPackageSchema(usedSessions - initialUsedSessions)),
    defaultValues: getPackageFormValues(
      { ...initialTerms, ...rejectedInput, ...lockedTerms },
      { studentId, shouldMoveSessions: false },
    ),
  });

  function savePackage({ studentId, shouldMoveSessions, ...terms }: PackageFormOutput): Promise<void> {
    return enqueueMutation(updatePackageMutation, { id, ...getChangedFields(initialTerms, terms) });
  }

  return (
    <FormScreen title="Edit package" submitLabel="Save package" form={form} onSubmit={savePackage}>
      <PackageStudentField control={form.control} />
      <PackageTermsFields control={form.control} isCurrencyLocked={hasPayments} />
    </FormScreen>
  );
}
