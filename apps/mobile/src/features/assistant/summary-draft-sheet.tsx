import { buildSummaryPrompt, LIMITS, SUMMARY_PROMPT_PREFIX } from '@tutor/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';
import { Banner, Button, Sheet, TextField } from '../../ui';
import { useIsOnline } from '../../workspace';
import { SyncBanner } from '../sync-status/sync-banner';
import { ASSISTANT_OFFLINE_MESSAGE, describeAssistantError } from './assistant-errors';
import { useAssistantRequest } from './assistant-queries';

type SummaryDraftSheetProps = {
  sessionId: string;
  initialNotes: string;
  /** Lets the caller keep the notes for when the sheet is opened again. */
  onChangeNotes: (notes: string) => void;
  onDraft: (summary: string) => void;
  onClose: () => void;
};

export function SummaryDraftSheet({ onClose, ...formProps }: SummaryDraftSheetProps): ReactElement {
  return (
    <Sheet title="Draft with assistant" onClose={onClose}>
      <SummaryDraftForm {...formProps} />
    </Sheet>
  );
}

function SummaryDraftForm(props: Omit<SummaryDraftSheetProps, 'onClose'>): ReactElement {
  const { sessionId, initialNotes, onChangeNotes, onDraft } = props;
  const isOnline = useIsOnline();
  const request = useAssistantRequest();
  const [notes, setNotes] = useState(initialNotes);
  // A model can mistake notes such as "book Thursday" for a request for free times.
  const hasFailed = request.isError || Boolean(request.data?.assistantTurn.proposal);

  function requestDraft(): void {
    request.mutate(
      { content: buildSummaryPrompt(notes.trim()), contextSessionId: sessionId },
      {
        onSuccess({ assistantTurn }) {
          if (!assistantTurn.proposal) onDraft(assistantTurn.content);
        },
      },
    );
  }

  return (
    <>
      <TextField
        label="What happened?"
        placeholder="A few words are enough"
        hint="The draft is added to your summary for you to check."
        multiline
        autoFocus
        maxLength={LIMITS.maxTextLength - SUMMARY_PROMPT_PREFIX.length}
        value={notes}
        onChangeText={(text) => {
          setNotes(text);
          onChangeNotes(text);
        }}
      />
      {!isOnline && <SyncBanner offlineMessage={ASSISTANT_OFFLINE_MESSAGE} />}
      {hasFailed && isOnline && (
        <Banner icon={CircleAlert} tone="error" title={describeAssistantError(request.error)} />
      )}
      <Button
        icon={Sparkles}
        label={hasFailed ? 'Retry' : 'Write draft'}
        disabled={!isOnline || notes.trim() === ''}
        loading={request.isPending}
        onPress={requestDraft}
      />
    </>
  );
}
