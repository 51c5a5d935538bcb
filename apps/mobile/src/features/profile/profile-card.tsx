import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useAccount } from '../../account/account-context';
import { Card, Column, Icon, Row, Text } from '../../ui';
import { ProfilePhoto } from './profile-photo';

export function ProfileCard({ onPress }: { onPress: () => void }): ReactElement {
  const { name, email, photoKey } = useAccount().professional;
  return (
    <Card accessibilityLabel={`Edit profile, ${name}`} onPress={onPress}>
      <Row gap="md">
        <ProfilePhoto size={56} photoKey={photoKey} />
        <Column grow>
          <Text variant="heading" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="secondary" color="onSurfaceVariant" numberOfLines={1}>
            {email}
          </Text>
          <Text variant="secondaryStrong" color="primary">
            Edit profile
          </Text>
        </Column>
        <Icon icon={ChevronRight} size={18} />
      </Row>
    </Card>
  );
}
