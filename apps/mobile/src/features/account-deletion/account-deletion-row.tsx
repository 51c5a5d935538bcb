import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useAccount } from '../../account/account-context';
import { ListRow, StatusChip } from '../../ui';

export function AccountDeletionRow({ onPress }: { onPress: () => void }): ReactElement {
  const { deletionRequestedAt } = useAccount().professional;
  return (
    <ListRow
      icon={Trash}
      title="Delete account"
      color="error"
      trailing={deletionRequestedAt ? <StatusChip label="Requested" tone="error" /> : undefined}
      onPress={onPress}
    />
  );
}
