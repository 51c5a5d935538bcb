import type { Session, SessionRecord } from '@tutor/domain';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Button, Card, Icon, IconButton, Row, Text, useOverlays } from '../../ui';
import { useEnqueueMutation } from '../../workspace';
import { SyncMark } from '../sync-status/sync-mark';
import { deleteRecordMutation } from './mutations';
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
      <Row wrap justify="space-between">
        {record.private ? (
          <Row gap="xs">
            <Icon icon={Lock} size={16} />
            <Text variant="secondaryStrong" color="onSurfaceVariant">
              Private
            </Text>
          </Row>
        ) : (
          <Button
            compact
            variant="neutral"
            icon={Share}
            label="Share recap"
            onPress={() => runAction(() => shareRecap(session, record))}
          />
        )}
        <Row gap="xs">
          <SyncMark rowId={record.id} />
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
