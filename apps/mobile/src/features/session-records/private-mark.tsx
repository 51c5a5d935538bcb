import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Icon, Row, Text } from '../../ui';

export function PrivateMark(): ReactElement {
  return (
    <Row gap="xs">
      <Icon icon={Lock} size={16} />
      <Text variant="secondaryStrong" color="onSurfaceVariant">
        Private
      </Text>
    </Row>
  );
}
