import { formatSharedMessage, MESSAGE_KIND_LABELS, type Message } from '@tutor/domain';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useAccount } from '../../account/account-context';
import { useAdapters } from '../../adapters/adapters-context';
import { ActionSheet, useOverlays } from '../../ui';
import { useEnqueueMutation, useReplica } from '../../workspace';
import { deleteMessageMutation } from './mutations';

export function MessageActionsSheet({ message, onClose }: { message: Message; onClose: () => void }): ReactElement {
  const { device } = useAdapters();
  const { requestConfirmation } = useOverlays();
  const enqueueMutation = useEnqueueMutation();
  const professionalName = useAccount().professional.name;
  const studentName = useReplica().getRow('students', message.studentId).name;
  const label = MESSAGE_KIND_LABELS[message.kind];

  async function deleteMessage(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete this ${label.toLowerCase()}?`,
      message: `It will be erased from the thread for ${studentName}. This can't be undone.`,
      confirmLabel: `Delete ${label.toLowerCase()}`,
      isDestructive: true,
    });
    if (isConfirmed) await enqueueMutation(deleteMessageMutation, { id: message.id });
  }

  return (
    <ActionSheet
      title={label}
      onClose={onClose}
      actions={[
        {
          label: 'Share',
          icon: Share,
          onPress: () => device.shareText(formatSharedMessage({ message, studentName, professionalName })),
        },
        { label: 'Edit', icon: Pencil, onPress: () => router.push(`/messages/${message.id}/edit`) },
        { label: 'Delete', icon: Trash, isDestructive: true, onPress: deleteMessage },
      ]}
    />
  );
}
