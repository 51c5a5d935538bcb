import type { ReactElement } from 'react';
import { Button } from './button';
import { Column } from './layout';
import type { ConfirmationRequest } from './overlay-context';
import { Sheet } from './sheet';
import { Text } from './text';

type ConfirmationSheetProps = { request: ConfirmationRequest; onAnswer: (isConfirmed: boolean) => void };

export function ConfirmationSheet({ request, onAnswer }: ConfirmationSheetProps): ReactElement {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = request;
  return (
    <Sheet title={title} onClose={() => onAnswer(false)}>
      <Text color="onSurfaceVariant">{message}</Text>
      <Column gap="sm">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          onPress={() => onAnswer(true)}
        />
        <Button label={cancelLabel} variant="neutral" onPress={() => onAnswer(false)} />
      </Column>
    </Sheet>
  );
}
