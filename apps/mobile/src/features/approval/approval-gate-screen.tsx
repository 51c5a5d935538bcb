import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { EmptyState, Screen } from '../../ui';

export function ApprovalGateScreen(): ReactElement {
  return (
    <Screen>
      <EmptyState icon={Hourglass} title="Your account is under review" message="The app opens once it is approved." />
    </Screen>
  );
}
