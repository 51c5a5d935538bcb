import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, Column, IconButton, SPACING, TabHeader, useOverlays } from '../../ui';
import { useIsOnline } from '../../workspace';
import { SyncBanner } from '../sync-status/sync-banner';
import { ASSISTANT_OFFLINE_MESSAGE } from './assistant-errors';
import { useClearHistory, type AssistantHistory } from './assistant-queries';

export function AssistantHeader({ history }: { history: AssistantHistory }): ReactElement {
  const isOnline = useIsOnline();
  const clearHistory = useClearHistory();
  const { requestConfirmation, runAction } = useOverlays();
  const { data: turns = [], isError, refetch } = history;

  async function confirmClearHistory(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Clear chat history?',
      message: 'Every question and answer will be erased. Notes and sessions you saved stay.',
      confirmLabel: 'Clear history',
      isDestructive: true,
    });
    if (isConfirmed) await clearHistory();
  }

  return (
    <>
      <TabHeader
        title="Assistant"
        actions={
          turns.length > 0 && (
            <IconButton
              icon={Trash}
              label="Clear chat"
              disabled={!isOnline}
              onPress={() => runAction(confirmClearHistory)}
            />
          )
        }
      />
      <Column gap="sm" style={styles.banners}>
        <SyncBanner offlineMessage={ASSISTANT_OFFLINE_MESSAGE} />
        {isError && isOnline && (
          <Banner
            icon={CircleAlert}
            tone="warning"
            title="Can't load earlier chats."
            message="Tap to retry."
            onPress={() => void refetch()}
          />
        )}
        {/* Adds one gap below the banners, and no space when there are none. */}
        <View />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ banners: { paddingHorizontal: SPACING.lg } });
