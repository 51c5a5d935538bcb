import { useMutation } from '@tanstack/react-query';
import { formatCount, LIMITS, type ImportedStudent } from '@tutor/domain';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useAdapters } from '../../adapters/adapters-context';
import { getErrorMessage } from '../../api/error-messages';
import { Banner, Button, useOverlays } from '../../ui';
import { useEnqueueMutation } from '../../workspace';
import { MAX_ROWS_TEXT } from './import-messages';
import type { ImportCandidate } from './import-preview';
import { importStudentsMutation } from './mutations';

type ImportFooterProps = { selectedCandidates: readonly ImportCandidate[]; hasNames: boolean };

export function ImportFooter({ selectedCandidates, hasNames }: ImportFooterProps): ReactElement {
  const { device } = useAdapters();
  const { showSnackbar } = useOverlays();
  const enqueueMutation = useEnqueueMutation();
  const submission = useMutation({ mutationFn: importSelectedStudents });
  const selectedCount = selectedCandidates.length;
  // Turning the header off makes it a row, which can take a file that was accepted past the limit.
  const isOverLimit = selectedCount > LIMITS.maxImportRowCount;
  const label = selectedCount === 0 ? 'No students selected' : `Import ${formatCount(selectedCount, 'student')}`;

  async function importSelectedStudents(): Promise<void> {
    const students = selectedCandidates.map(({ id, student }) => ({ id, ...student }));
    await enqueueMutation(importStudentsMutation, { students });
    device.playSuccessHaptic();
    router.dismissTo('/students');
    showSnackbar({ message: describeImport(students) });
  }

  return (
    <>
      {!hasNames && (
        <Banner
          icon={CircleAlert}
          tone="warning"
          title="Which column has the names?"
          message="Tap it under Columns and choose Name."
        />
      )}
      {isOverLimit && <Banner icon={CircleAlert} tone="warning" title={`Select at most ${MAX_ROWS_TEXT}.`} />}
      {submission.isError && (
        <Banner icon={CircleAlert} tone="error" title="Not imported." message={getErrorMessage(submission.error)} />
      )}
      <Button
        label={submission.isError ? 'Retry' : label}
        disabled={selectedCount === 0 || isOverLimit}
        loading={submission.isPending}
        onPress={submission.mutate}
      />
    </>
  );
}

function describeImport(students: readonly ImportedStudent[]): string {
  const archivedCount = students.filter((student) => student.status === 'archived').length;
  const summary = `${formatCount(students.length, 'student')} imported`;
  return archivedCount > 0 ? `${summary}, ${archivedCount} as archived` : summary;
}
