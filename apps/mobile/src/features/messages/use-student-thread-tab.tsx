import { MESSAGE_KINDS, type Message, type MessageKind, type Student } from '@tutor/domain';
import { router } from 'expo-router';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { Button, ChoiceChip, EmptyState, Row, Skeleton } from '../../ui';
import { useIsReplicaComplete, useReplica } from '../../workspace';
import type { ProfileTab } from '../students/profile-list';
import { MessageActionsSheet } from './message-actions-sheet';
import { MessageCard } from './message-card';
import { MESSAGE_KIND_DISPLAY } from './message-kinds';
import { listStudentMessages } from './selectors';

export function useStudentThreadTab(student: Student): ProfileTab<Message> {
  const replica = useReplica();
  const [kindFilter, setKindFilter] = useState<MessageKind | null>(null);
  const [selectedMessage, setSelectedMessage] = useState<Message | null>(null);
  const messages = useMemo(() => listStudentMessages(replica, student.id), [replica, student.id]);

  function openEditor(): void {
    // The filter would hide a new message of another kind.
    setKindFilter(null);
    router.push(`/messages/new?studentId=${student.id}`);
  }

  return {
    toolbar: (
      <>
        <Button compact variant="tonal" icon={MessageSquarePlus} label="Add to thread" onPress={openEditor} />
        {messages.length > 0 && <KindFilter selectedKind={kindFilter} onChange={setKindFilter} />}
      </>
    ),
    appearance: 'cards',
    items: kindFilter ? messages.filter(({ kind }) => kind === kindFilter) : messages,
    getKey: (message) => message.id,
    renderItem: (message) => <MessageCard message={message} onOpenActions={setSelectedMessage} />,
    emptyState: <ThreadEmptyState kindFilter={messages.length > 0 ? kindFilter : null} />,
    sheet: selectedMessage && (
      <MessageActionsSheet message={selectedMessage} onClose={() => setSelectedMessage(null)} />
    ),
  };
}

type KindFilterProps = { selectedKind: MessageKind | null; onChange: (kind: MessageKind | null) => void };

function KindFilter({ selectedKind, onChange }: KindFilterProps): ReactElement {
  return (
    <Row wrap gap="xs" role="radiogroup" aria-label="Filter by kind">
      {[null, ...MESSAGE_KINDS].map((kind) => (
        <ChoiceChip
          key={kind ?? 'all'}
          grow
          label={kind ? MESSAGE_KIND_DISPLAY[kind].pluralLabel : 'All'}
          selected={kind === selectedKind}
          onPress={() => onChange(kind)}
        />
      ))}
    </Row>
  );
}

function ThreadEmptyState({ kindFilter }: { kindFilter: MessageKind | null }): ReactElement {
  if (!useIsReplicaComplete()) return <Skeleton rowCount={2} />;
  if (kindFilter) {
    const title = `No ${MESSAGE_KIND_DISPLAY[kindFilter].pluralLabel.toLowerCase()} yet`;
    return <EmptyState icon={SearchX} tone="neutral" title={title} message="Choose All to see the whole thread." />;
  }
  return (
    <EmptyState
      icon={MessagesSquare}
      title="Nothing in the thread yet"
      message="Keep your own log of notes, questions, plans and updates."
    />
  );
}
