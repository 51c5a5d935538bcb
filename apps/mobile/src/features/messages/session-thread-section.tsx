import type { Message, Session } from '@tutor/domain';
import { router } from 'expo-router';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import { useState, type ReactElement } from 'react';
import { ListRow, RowGroup, Section } from '../../ui';
import { useReplica } from '../../workspace';
import { MessageActionsSheet } from './message-actions-sheet';
import { MessageCard } from './message-card';
import { listSessionMessages } from './selectors';

export function SessionThreadSection({ session }: { session: Session }): ReactElement {
  const messages = listSessionMessages(useReplica(), session);
  const [selectedMessage, setSelectedMessage] = useState<Message | null>(null);
  return (
    <Section title="Thread">
      {messages.map((message) => (
        // The link to the session that is already open is left out.
        <MessageCard key={message.id} message={{ ...message, sessionId: null }} onOpenActions={setSelectedMessage} />
      ))}
      <RowGroup>
        <ListRow
          icon={MessageSquarePlus}
          title="Add to thread"
          color="primary"
          onPress={() => router.push(`/messages/new?studentId=${session.studentId}&sessionId=${session.id}`)}
        />
      </RowGroup>
      {selectedMessage && <MessageActionsSheet message={selectedMessage} onClose={() => setSelectedMessage(null)} />}
    </Section>
  );
}
