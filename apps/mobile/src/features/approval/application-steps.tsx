import type { Professional } from '@tutor/domain';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { IconBadge, ListRow, RowGroup } from '../../ui';

export function ApplicationSteps({ professional }: { professional: Professional }): ReactElement {
  const { email, bio, disciplines } = professional;
  const isProfileComplete = bio !== '' && disciplines.length > 0;
  return (
    <RowGroup>
      <ListRow leading={<IconBadge icon={Check} />} title="Application sent" subtitle={email} />
      {isProfileComplete ? (
        <ListRow leading={<IconBadge icon={Check} />} title="Profile complete" subtitle={disciplines.join(' · ')} />
      ) : (
        <ListRow
          leading={<IconBadge icon={Pencil} tone="info" />}
          title="Complete your profile"
          subtitle="Add what you teach and a short bio"
        />
      )}
      <ListRow leading={<IconBadge icon={Hourglass} tone="neutral" />} title="Review by our team" subtitle="Pending" />
    </RowGroup>
  );
}
