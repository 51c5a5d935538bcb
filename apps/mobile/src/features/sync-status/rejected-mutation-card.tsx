import { formatCount } from '@tutor/domain';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Fragment, type ReactElement } from 'react';
import type { RejectedMutation } from '../../sync/mutation';
import { Banner, Button, Card, Divider, Row, StatusChip, useOverlays } from '../../ui';
import { useDisplay, useReplica, useSyncEngine } from '../../workspace';
import { MUTATION_DEFINITIONS } from '../mutation-definitions';
import { ChangePanel } from './change-panel';
import { describeLaterChanges } from './describe-change';
import { describeRejection } from './describe-rejection';
import { MutationContent } from './mutation-content';

/** The rejections that sending the same content again can resolve. */
const RETRY_LABELS: Readonly<Record<string, string>> = {
  session_overlap: 'Book anyway',
  edit_conflict: 'Apply my edit',
  internal_error: 'Retry',
};

export function RejectedMutationCard({ rejected }: { rejected: RejectedMutation }): ReactElement {
  const { mutation, error, dependents } = rejected;
  const { retryMutation, discardMutation } = useSyncEngine();
  const { requestConfirmation, runAction } = useOverlays();
  const context = { replica: useReplica(), display: useDisplay() };
  const editorPath = MUTATION_DEFINITIONS.find(({ type }) => type === mutation.type)?.getEditorPath?.(mutation.input);
  const isConflict = error.code === 'edit_conflict';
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

  /** The action that is more likely to succeed comes first. */
  function listActions(): { label: string; onPress: () => void }[] {
    if (isEditedRowMissing) return [];
    const retryAction = {
      label: RETRY_LABELS[error.code] ?? 'Retry',
      onPress: () => runAction(() => retryMutation(mutation.id)),
    };
    if (editorPath === undefined) return [retryAction];
    const separator = editorPath.includes('?') ? '&' : '?';
    const editAction = {
      label: 'Edit',
      onPress: () => router.push(`${editorPath}${separator}rejectedMutationId=${mutation.id}`),
    };
    return error.code in RETRY_LABELS ? [retryAction, editAction] : [editAction, retryAction];
  }

  const [mainAction, otherAction] = listActions();
  return (
    <Card>
      <Banner icon={CircleAlert} tone="error" title={describeRejection(error, context)} />
      <MutationContent mutation={mutation} caption={isConflict ? 'Your edit' : undefined} />
      {isConflict && (
        <ChangePanel
          caption="Newer edit"
          changes={describeLaterChanges(mutation.preview.changes, context)}
          showsSubjects={mutation.preview.changeCount > 1}
        />
      )}
      {dependents.map((dependent) => (
        <Fragment key={dependent.id}>
          <Divider />
          <MutationContent mutation={dependent} chip={<StatusChip label="Related" />} />
        </Fragment>
      ))}
      {mainAction && <Button compact variant="tonal" {...mainAction} />}
      <Row>
        {otherAction && <Button compact grow variant="neutral" {...otherAction} />}
        <Button compact grow variant="danger" label="Discard" onPress={() => runAction(confirmDiscard)} />
      </Row>
    </Card>
  );
}
