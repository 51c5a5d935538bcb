import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button, Card, Column, Icon, Row, Text, useAppTheme } from '../../ui';
import { describeAssistantError } from './assistant-errors';
import { PromptBubble } from './prompt-bubble';

type PendingExchangeProps = {
  prompt: string;
  /** Null while the request runs. */
  error: Error | null;
  canRetry: boolean;
  onRetry: () => void;
  onEdit: () => void;
};

/** A prompt that has no answer yet. */
export function PendingExchange({ prompt, error, canRetry, onRetry, onEdit }: PendingExchangeProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Column gap="md">
      <PromptBubble text={prompt} />
      {error ? (
        <Card>
          <Row>
            <Icon icon={CircleAlert} color="error" />
            <Column grow>
              <Text role="alert" variant="bodyStrong" color="error">
                {describeAssistantError(error)}
              </Text>
            </Column>
          </Row>
          <Row>
            <Button compact grow variant="tonal" label="Retry" disabled={!canRetry} onPress={onRetry} />
            <Button compact grow variant="neutral" label="Edit question" onPress={onEdit} />
          </Row>
        </Card>
      ) : (
        <Card>
          <Row accessible role="progressbar" aria-label="Thinking">
            <ActivityIndicator aria-hidden color={colors.primary} />
            <Text color="onSurfaceVariant">Thinking…</Text>
          </Row>
        </Card>
      )}
    </Column>
  );
}
