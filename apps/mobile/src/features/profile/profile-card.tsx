import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useAccount } from '../../account/account-context';
import { Card, Column, Icon, Row, Text } from '../../ui';
import { ProfilePhoto } from './profile-photo';

export function ProfileCard({ onPress }: { onPress: () => void }): ReactElement {
  const { name, email, disciplines, photoKey } = useAccount().professional;
  return (
    <Card accessibilityLabel={`Profile, ${name}`} onPress={onPress}>
      <Row gap="md">
        <ProfilePhoto size={56} photoKey={photoKey} />
        <Column grow>
          <Text variant="heading" numberOfLines={2}>
            {name}
          </Text>
          {disciplines.length > 0 && (
            <Text variant="secondary" numberOfLines={1}>
              {disciplines.join(' · ')}
            </Text>
          )}
          <Text variant="secondary" color="onSurfaceVariant" numberOfLines={1}>
            {email}
          </Text>
        </Column>
        <Icon icon={ChevronRight} size={18} />
      </Row>
    </Card>
  );
}
