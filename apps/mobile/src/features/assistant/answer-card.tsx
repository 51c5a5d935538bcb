import type { AssistantTurn } from '@tutor/domain';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useAdapters } from '../../adapters/adapters-context';
import { Button, Card, Column, Row, Text, useOverlays } from '../../ui';
import { openSessionEditor } from './open-session-editor';
import { SaveNoteButton } from './save-note-button';

export function AnswerCard({ turn }: { turn: AssistantTurn }): ReactElement {
  const { device } = useAdapters();
  const { runAction, showSnackbar } = useOverlays();

  async function copyAnswer(): Promise<void> {
    await device.copyText(turn.content);
    showSnackbar({ message: 'Copied' });
  }

  return (
    <Card>
      <Column gap="md">
        <Text>{turn.content}</Text>
        <Row wrap>
          <Button compact variant="neutral" icon={Copy} label="Copy" onPress={() => runAction(copyAnswer)} />
          <SaveNoteButton turn={turn} />
          <Button compact variant="neutral" icon={CalendarPlus} label="Book" onPress={() => openSessionEditor(turn)} />
        </Row>
      </Column>
    </Card>
  );
}
