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
  notes: string;
  onChangeNotes: (notes: string) => void;
  onDraft: (summary: string) => void;
  onClose: () => void;
};

export function SummaryDraftSheet(props: SummaryDraftSheetProps): ReactElement {
  const { sessionId, notes, onChangeNotes, onDraft, onClose } = props;
  const isOnline = useIsOnline();
  const request = useAssistantRequest();
  // The field is uncontrolled, because a sheet's children receive new props one render late.
  const [initialNotes] = useState(notes);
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
    <Sheet
      title="Draft with assistant"
      onClose={onClose}
      footer={
        <>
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
      }
    >
      <TextField
        label="What happened?"
        placeholder="A few words are enough"
        hint="The draft is added to your summary for you to check."
        multiline
        autoFocus
        maxLength={LIMITS.maxTextLength - SUMMARY_PROMPT_PREFIX.length}
        defaultValue={initialNotes}
        onChangeText={onChangeNotes}
      />
    </Sheet>
  );
}
