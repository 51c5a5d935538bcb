import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useAccount } from '../../account/account-context';
import { Button, ListRow, RowGroup, Section } from '../../ui';

export function DeletionScope(): ReactElement {
  const isApproved = useAccount().professional.status === 'approved';
  return (
    <Section title="What will be deleted">
      <RowGroup>
        <ListRow icon={UserRound} title="Your profile and sign-in" />
        <ListRow icon={Users} title="Students, sessions and packages" />
        <ListRow icon={Video} title="Videos, records and notes" />
      </RowGroup>
      {isApproved && (
        <Button
          compact
          variant="tonal"
          icon={Download}
          label="Export your data first"
          onPress={() => router.push('/export')}
        />
      )}
    </Section>
  );
}
