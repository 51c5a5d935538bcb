import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';
import { Button, Column, Text } from '../../ui';
import { useIsOnline } from '../../workspace';
import { ASSISTANT_OFFLINE_MESSAGE } from './assistant-errors';
import { SummaryDraftSheet } from './summary-draft-sheet';

type SummaryDraftButtonProps = { sessionId: string; onDraft: (summary: string) => void };

export function SummaryDraftButton({ sessionId, onDraft }: SummaryDraftButtonProps): ReactElement {
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [notes, setNotes] = useState('');

  function handleDraft(summary: string): void {
    setIsSheetOpen(false);
    setNotes('');
    onDraft(summary);
  }

  return (
    <Column gap="xs">
      <Button
        compact
        variant="tonal"
        icon={Sparkles}
        label="Draft with assistant"
        disabled={!isOnline}
        onPress={() => setIsSheetOpen(true)}
      />
      {!isOnline && (
        <Text variant="secondary" color="onSurfaceVariant" align="center">
          {ASSISTANT_OFFLINE_MESSAGE} Saving works offline.
        </Text>
      )}
      {isSheetOpen && (
        <SummaryDraftSheet
          sessionId={sessionId}
          notes={notes}
          onChangeNotes={setNotes}
          onDraft={handleDraft}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Column>
  );
}
