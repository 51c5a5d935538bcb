import type { Session } from '@tutor/domain';
import { router, useLocalSearchParams } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Button,
  Column,
  IconButton,
  ListRow,
  NotFoundScreen,
  RADII,
  Row,
  RowGroup,
  Screen,
  ScreenHeader,
  Text,
  Touchable,
} from '../../../ui';
import { useNow, useReplica } from '../../../workspace';
import { SessionThreadSection } from '../../messages/session-thread-section';
import { PushPermissionBanner } from '../../notifications/push-permission-banner';
import { SessionRecordsSection } from '../../session-records/session-records-section';
import { SyncBanner } from '../../sync-status/sync-banner';
import { SyncMark } from '../../sync-status/sync-mark';
import { SessionStatusChip } from '../session-status-chip';
import { MissedSessionSection } from './missed-session-section';
import { SessionSummary } from './session-summary';
import { StatusActions } from './status-actions';

export function SessionDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const session = useReplica().findRow('sessions', id);
  const now = useNow();
  if (!session) return <NotFoundScreen subject="Session" />;

  const editButton = (
    <IconButton icon={Pencil} label="Edit session" onPress={() => router.push(`/sessions/${id}/edit`)} />
  );
  return (
    <Screen header={<ScreenHeader title="Session" action={editButton} />} footer={<StatusActions session={session} />}>
      <SyncBanner />
      <StudentHeader session={session} />
      <MissedSessionSection session={session} />
      <SessionSummary session={session} />
      <SessionRecordsSection session={session} />
      <Row align="stretch">
        <Button
          compact
          grow
          variant="tonal"
          icon={NotebookPen}
          label="Add record"
          onPress={() => router.push(`/records/new?sessionId=${id}`)}
        />
        <Button
          compact
          grow
          variant="tonal"
          icon={Camera}
          label="Add video"
          onPress={() => router.push(`/videos/record?studentId=${session.studentId}`)}
        />
      </Row>
      <SessionThreadSection session={session} />
      <RowGroup>
        <ListRow
          icon={Sparkles}
          title="Ask the assistant"
          subtitle="Plan this session or draft its summary"
          onPress={() => router.dismissTo(`/assistant?sessionId=${id}`)}
        />
      </RowGroup>
      {session.status === 'scheduled' && session.startsAt > now && (
        <PushPermissionBanner reason="Get a reminder an hour before." />
      )}
    </Screen>
  );
}

function StudentHeader({ session }: { session: Session }): ReactElement {
  const student = useReplica().getRow('students', session.studentId);
  return (
    <Touchable onPress={() => router.push(`/students/${student.id}`)} style={styles.student}>
      <Row gap="md">
        <Avatar person={student} size={56} />
        <Row grow wrap gap="xs" justify="space-between">
          <Column style={styles.names}>
            <Text variant="title">{student.name}</Text>
            <Text color="onSurfaceVariant">{session.type}</Text>
          </Column>
          <Row>
            <SyncMark rowId={session.id} />
            <SessionStatusChip status={session.status} />
          </Row>
        </Row>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ student: { borderRadius: RADII.card }, names: { flexShrink: 1 } });
