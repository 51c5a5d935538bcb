import type { AssistantTurn } from '@tutor/domain';
import { useRef, useState, type ReactElement } from 'react';
import { AccessibilityInfo, View, type FlatList } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { createThemedStyles, Screen, Skeleton, SPACING } from '../../ui';
import { useIsOnline } from '../../workspace';
import { describeAssistantError } from './assistant-errors';
import { AssistantHeader } from './assistant-header';
import { useAssistantHistory, useAssistantRequest } from './assistant-queries';
import { Composer } from './composer';
import { ContextChip } from './context-chip';
import { PendingExchange } from './pending-exchange';
import { AssistantIntroduction, StarterPromptChips } from './starter-prompts';
import { TurnList } from './turn-list';
import { useContextSelection } from './use-context-selection';

export function AssistantScreen(): ReactElement {
  const styles = useStyles();
  const history = useAssistantHistory();
  const request = useAssistantRequest();
  const { contextRows, selectContext } = useContextSelection();
  const [composerText, setComposerText] = useState('');
  const listRef = useRef<FlatList<AssistantTurn>>(null);
  const canSend = useIsOnline() && !request.isPending;
  const contextIds = {
    contextStudentId: contextRows?.student.id ?? null,
    contextSessionId: contextRows?.session?.id ?? null,
  };
  const unansweredPrompt = request.isPending || request.isError ? request.variables.content : null;
  const lastTurn = history.data?.[0];
  const hasNewContext =
    lastTurn !== undefined &&
    (lastTurn.contextStudentId !== contextIds.contextStudentId ||
      lastTurn.contextSessionId !== contextIds.contextSessionId);
  const showsSuggestions = hasNewContext && canSend && unansweredPrompt === null && composerText === '';

  function sendPrompt(content: string): void {
    listRef.current?.scrollToOffset({ offset: 0 });
    request.mutate(
      { content, ...contextIds },
      {
        onSuccess: ({ assistantTurn }) => AccessibilityInfo.announceForAccessibility(assistantTurn.content),
        onError: (error) => AccessibilityInfo.announceForAccessibility(describeAssistantError(error)),
      },
    );
  }

  function sendComposerText(): void {
    sendPrompt(composerText.trim());
    setComposerText('');
  }

  function editPrompt(prompt: string): void {
    setComposerText(`${prompt} ${composerText}`.trim());
    request.reset();
  }

  const pendingExchange =
    unansweredPrompt === null ? null : (
      <PendingExchange
        prompt={unansweredPrompt}
        error={request.error}
        canRetry={canSend}
        onRetry={() => sendPrompt(unansweredPrompt)}
        onEdit={() => editPrompt(unansweredPrompt)}
      />
    );
  const emptyState = history.isLoading ? (
    <View style={styles.skeleton}>
      <Skeleton rowCount={3} />
    </View>
  ) : (
    <AssistantIntroduction contextRows={contextRows} canSend={canSend} onSelect={sendPrompt} />
  );

  return (
    // This view ends at the top of the tab bar, so its padding is the keyboard's height minus the tab bar's.
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Screen scrollable={false} header={<AssistantHeader history={history} />}>
        {lastTurn || pendingExchange ? (
          <TurnList ref={listRef} history={history} pendingExchange={pendingExchange} />
        ) : (
          emptyState
        )}
        <Composer
          suggestions={showsSuggestions && <StarterPromptChips contextRows={contextRows} onSelect={sendPrompt} />}
          contextChip={<ContextChip contextRows={contextRows} selectContext={selectContext} />}
          text={composerText}
          canSend={canSend}
          onChangeText={setComposerText}
          onSend={sendComposerText}
        />
      </Screen>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, backgroundColor: colors.background },
  skeleton: { flex: 1, overflow: 'hidden', paddingHorizontal: SPACING.lg },
}));
