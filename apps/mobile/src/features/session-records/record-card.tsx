import type { Session, SessionRecord } from '@tutor/domain';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, IconButton, Row, SPACING, useOverlays } from '../../ui';
import { useEnqueueMutation } from '../../workspace';
import { SyncMark } from '../sync-status/sync-mark';
import { deleteRecordMutation } from './mutations';
import { PrivateMark } from './private-mark';
import { RecordDraftBanner } from './record-draft-banner';
import { RecordText } from './record-text';
import { useRecordDraft } from './use-record-draft';
import { useShareRecap } from './use-share-recap';

export function RecordCard({ session, record }: { session: Session; record: SessionRecord }): ReactElement {
  const { requestConfirmation, runAction } = useOverlays();
  const enqueueMutation = useEnqueueMutation();
  const shareRecap = useShareRecap();
  const { saveDraft } = useRecordDraft(record.id);
  const editorPath = `/records/${record.id}/edit`;

  async function deleteRecord(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this record?',
      message: "Its summary, goals and next steps will be erased. This can't be undone.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await enqueueMutation(deleteRecordMutation, { id: record.id });
    await saveDraft({});
  }

  return (
    <Card>
      <RecordText record={record} />
      <RecordDraftBanner draftId={record.id} title="Unsaved changes." editorPath={editorPath} />
      <Row wrap>
        {record.private ? (
          <PrivateMark />
        ) : (
          <Button
            compact
            variant="neutral"
            icon={Share}
            label="Share recap"
            onPress={() => runAction(() => shareRecap(session, record))}
          />
        )}
        <SyncMark rowId={record.id} />
        <Row gap="xs" style={styles.editButtons}>
          <IconButton
            icon={Pencil}
            label="Edit record"
            color="onSurfaceVariant"
            onPress={() => router.push(editorPath)}
          />
          <IconButton
            icon={Trash}
            label="Delete record"
            color="onSurfaceVariant"
            onPress={() => runAction(deleteRecord)}
          />
        </Row>
      </Row>
    </Card>
  );
}

// The last button's touch target extends into the card's padding, so its icon lines up with the text's margin.
const styles = StyleSheet.create({ editButtons: { marginLeft: 'auto', marginRight: -SPACING.sm } });
