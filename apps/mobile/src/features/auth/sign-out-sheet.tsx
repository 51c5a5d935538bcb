import { formatCount } from '@tutor/domain';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useAccount, useAccountManager } from '../../account/account-context';
import { useAdapters } from '../../adapters/adapters-context';
import { Button, ListRow, RowGroup, Sheet, Text, useOverlays } from '../../ui';
import { discardUnsentWork, type UnsentWork } from './unsent-work';

type SignOutSheetProps = { unsentWork: UnsentWork; onClose: () => void };

export function SignOutSheet({ unsentWork, onClose }: SignOutSheetProps): ReactElement {
  const accountManager = useAccountManager();
  const adapters = useAdapters();
  const { professional } = useAccount();
  const { runAction, requestConfirmation } = useOverlays();
  const unsentItems = [
    { icon: CloudUpload, count: unsentWork.editCount, noun: 'unsent change' },
    { icon: NotebookPen, count: unsentWork.draftCount, noun: 'record draft' },
    { icon: Video, count: unsentWork.videoCount, noun: 'unsent video' },
  ]
    .filter(({ count }) => count > 0)
    .map(({ icon, count, noun }) => ({ icon, title: formatCount(count, noun) }));
  const hasUnsentWork = unsentItems.length > 0;

  async function discardAndSignOut(): Promise<void> {
    onClose();
    const isConfirmed = await requestConfirmation({
      title: 'Discard unsent work?',
      message: `This deletes the only copy of ${unsentItems.map(({ title }) => title).join(', ')}.`,
      confirmLabel: 'Discard and sign out',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await accountManager.signOut();
    await discardUnsentWork(adapters, professional.id);
  }

  return (
    <Sheet
      title="Sign out?"
      onClose={onClose}
      footer={
        <>
          <Button
            label={hasUnsentWork ? 'Keep it and sign out' : 'Sign out'}
            onPress={() => runAction(() => accountManager.signOut())}
          />
          <Button variant="neutral" label="Stay signed in" onPress={onClose} />
          {/* Last, so that a double tap reaches the confirmation's Cancel button. */}
          {hasUnsentWork && (
            <Button variant="danger" label="Discard it and sign out" onPress={() => runAction(discardAndSignOut)} />
          )}
        </>
      }
    >
      <Text color="onSurfaceVariant">
        {hasUnsentWork
          ? `Some of your work is only on this phone. It can stay here until you sign in again as ${professional.email}.`
          : "Everything is saved to your account. You'll need a connection to sign in again."}
      </Text>
      {hasUnsentWork && (
        <RowGroup>
          {unsentItems.map(({ icon, title }) => (
            <ListRow key={title} icon={icon} title={title} />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
