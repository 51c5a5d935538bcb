import type { ReactElement } from 'react';
import { Button, Column, Sheet, Text, useOverlays } from '../../ui';

type UnsavedRecordSheetProps = {
  onKeepDraft: () => Promise<void>;
  onDiscard: () => Promise<void>;
  onClose: () => void;
};

export function UnsavedRecordSheet({ onKeepDraft, onDiscard, onClose }: UnsavedRecordSheetProps): ReactElement {
  const { runAction } = useOverlays();
  return (
    <Sheet title="Keep this draft?" onClose={onClose}>
      <Text color="onSurfaceVariant">A draft stays on this phone until you finish it from the session.</Text>
      <Column gap="sm">
        <Button label="Keep draft" onPress={() => runAction(onKeepDraft)} />
        <Button variant="danger" label="Discard" onPress={() => runAction(onDiscard)} />
        <Button variant="text" label="Continue writing" onPress={onClose} />
      </Column>
    </Sheet>
  );
}
