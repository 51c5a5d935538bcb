import { formatRelativeInstant, countMinutesBetween, type AssistantTurn } from '@tutor/domain';
import { memo, type ReactElement, type Ref } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Button, SPACING } from '../../ui';
import { useDisplay, useIsOnline, useReplica } from '../../workspace';
import { AnswerCard } from './answer-card';
import type { AssistantHistory } from './assistant-queries';
import { PromptBubble } from './prompt-bubble';
import { ProposalCard } from './proposal-card';

const CONVERSATION_GAP_MIN = 60;

type TurnListProps = {
  history: AssistantHistory;
  pendingExchange: ReactElement | null;
  ref: Ref<FlatList<AssistantTurn>>;
};

/** The list is inverted, so the newest turn stays in view when the keyboard opens or older turns load. */
export function TurnList({ history, pendingExchange, ref }: TurnListProps): ReactElement {
  const isOnline = useIsOnline();
  const { data: turns = [], hasNextPage, isFetchingNextPage, fetchNextPage } = history;
  return (
    <FlatList
      ref={ref}
      inverted
      data={turns}
      keyExtractor={(turn) => turn.id}
      renderItem={({ item, index }) => <TurnRow turn={item} previousTurn={turns[index + 1]} />}
      ListHeaderComponent={pendingExchange}
      ListFooterComponent={
        hasNextPage ? (
          <Button
            compact
            variant="text"
            label="Show earlier"
            disabled={!isOnline}
            loading={isFetchingNextPage}
            onPress={() => void fetchNextPage()}
          />
        ) : null
      }
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

type TurnRowProps = { turn: AssistantTurn; previousTurn: AssistantTurn | undefined };

const TurnRow = memo(function TurnRow({ turn, previousTurn }: TurnRowProps): ReactElement {
  if (turn.proposal) return <ProposalCard turn={turn} proposal={turn.proposal} />;
  if (turn.role === 'assistant') return <AnswerCard turn={turn} />;
  const continuesConversation =
    previousTurn?.contextStudentId === turn.contextStudentId &&
    countMinutesBetween(previousTurn.createdAt, turn.createdAt) < CONVERSATION_GAP_MIN;
  return continuesConversation ? <PromptBubble text={turn.content} /> : <CaptionedPrompt turn={turn} />;
});

function CaptionedPrompt({ turn }: { turn: AssistantTurn }): ReactElement {
  const student = useReplica().findRow('students', turn.contextStudentId);
  const timeText = formatRelativeInstant(turn.createdAt, useDisplay());
  return <PromptBubble text={turn.content} caption={student ? `${timeText} · ${student.name}` : timeText} />;
}

const styles = StyleSheet.create({
  // In an inverted list, `flex-end` is the top of the screen.
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
});
