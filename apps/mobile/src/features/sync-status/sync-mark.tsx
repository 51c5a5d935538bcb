import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { listUnsentMutations } from '../../sync/queue-transitions';
import { Icon } from '../../ui';
import { useIsOnline, useSyncEngine } from '../../workspace';

/** Marks a row whose edit was rejected or is waiting. Waiting is shown only offline, so nothing flickers. */
export function SyncMark({ rowId }: { rowId: string }): ReactElement | null {
  const { queueStore } = useSyncEngine();
  const isOnline = useIsOnline();
  const isRejected = useStore(queueStore, (state) =>
    state.rejectedMutations.some(({ mutation }) => mutation.editedRowIds.includes(rowId)),
  );
  const isWaiting = useStore(
    queueStore,
    (state) => !isOnline && listUnsentMutations(state).some((mutation) => mutation.editedRowIds.includes(rowId)),
  );

  if (!isRejected && !isWaiting) return null;
  return (
    <View accessible role="img" aria-label={isRejected ? "A change didn't sync" : 'Waiting to sync'}>
      <Icon icon={isRejected ? CircleAlert : CloudUpload} size={16} color={isRejected ? 'error' : 'onSurfaceVariant'} />
    </View>
  );
}
