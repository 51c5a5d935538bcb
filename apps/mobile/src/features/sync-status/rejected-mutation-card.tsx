import { formatCount, formatRelativeInstant, type ErrorBody } from '@tutor/domain';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Fragment, type ReactElement } from 'react';
import { getErrorCodeMessage } from '../../api/error-messages';
import type { RejectedMutation } from '../../sync/mutation';
import { Banner, Button, Card, Divider, Row, StatusChip, useOverlays } from '../../ui';
import { useDisplay, useReplica, useSyncEngine } from '../../workspace';
import { MUTATION_DEFINITIONS } from '../mutation-definitions';
import type { DescriptionContext } from './field-formats';
import { MutationContent } from './mutation-content';

const RETRY_LABELS: Readonly<Record<string, string>> = {
  session_overlap: 'Book anyway',
  edit_conflict: 'Apply my edit',
};

export function RejectedMutationCard({ rejected }: { rejected: RejectedMutation }): ReactElement {
  const { mutation, error, dependents } = rejected;
  const { retryMutation, discardMutation } = useSyncEngine();
  const { requestConfirmation, runAction } = useOverlays();
  const context = { replica: useReplica(), display: useDisplay() };
  const editorPath = MUTATION_DEFINITIONS.find(({ type }) => type === mutation.type)?.getEditorPath?.(mutation.input);
  const isEditedRowMissing = mutation.preview.changes.some(
    (change) => change.type === 'update' && !context.replica.findRow(change.table, change.id),
  );

  async function confirmDiscard(): Promise<void> {
    const dependentsText =
      dependents.length > 0 ? `, along with ${formatCount(dependents.length, 'related change')}` : '';
    const isConfirmed = await requestConfirmation({
      title: 'Discard this change?',
      message: `It will be removed from this phone for good${dependentsText}.`,
      confirmLabel: 'Discard change',
      isDestructive: true,
    });
    if (isConfirmed) await discardMutation(mutation.id);
  }

  function openEditor(path: string): void {
    router.push(`${path}${path.includes('?') ? '&' : '?'}rejectedMutationId=${mutation.id}`);
  }

  return (
    <Card>
      <Banner icon={CircleAlert} tone="error" title={describeRejection(error, context)} />
      <MutationContent mutation={mutation} />
      {dependents.map((dependent) => (
        <Fragment key={dependent.id}>
          <Divider />
          <MutationContent mutation={dependent} chip={<StatusChip label="Related" />} />
        </Fragment>
      ))}
      <Button
        compact
        variant="tonal"
        label={RETRY_LABELS[error.code] ?? 'Retry'}
        onPress={() => runAction(() => retryMutation(mutation.id))}
      />
      <Row>
        {editorPath !== undefined && !isEditedRowMissing && (
          <Button compact grow variant="neutral" label="Edit" onPress={() => openEditor(editorPath)} />
        )}
        <Button compact grow variant="danger" label="Discard" onPress={() => runAction(confirmDiscard)} />
      </Row>
    </Card>
  );
}

function describeRejection({ code, details }: ErrorBody, { replica, display }: DescriptionContext): string {
  const [invalidField] = (details.fields ?? []) as { field: string }[];
  if (invalidField?.field === 'currency') return "The currency no longer matches the package's.";
  const overlappedIds = code === 'session_overlap' ? (details.sessionIds as string[]) : [];
  const session = replica.findRow('sessions', overlappedIds[0]);
  if (!session) return getErrorCodeMessage(code);
  const { name } = replica.getRow('students', session.studentId);
  const othersText = overlappedIds.length > 1 ? ` and ${formatCount(overlappedIds.length - 1, 'other session')}` : '';
  return `Overlaps ${name} (${formatRelativeInstant(session.startsAt, display)})${othersText}`;
}
