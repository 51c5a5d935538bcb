import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useAccount } from '../../account/account-context';
import { MenuRow } from '../more/menu-row';

export function AccountDeletionRow({ onPress }: { onPress: () => void }): ReactElement {
  const { deletionRequestedAt } = useAccount().professional;
  return (
    <MenuRow
      icon={Trash}
      tone="neutral"
      title="Delete account"
      badge={deletionRequestedAt ? { label: 'Requested', tone: 'error' } : undefined}
      onPress={onPress}
    />
  );
}
