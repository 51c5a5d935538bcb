import type { Professional } from '@tutor/domain';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { IconBadge, ListRow, RowGroup, type IconSource, type Tone } from '../../ui';
import { MENU_ICON_SIZE } from '../more/menu-row';

type ApplicationStepsProps = { professional: Professional; onEditProfile: () => void };

export function ApplicationSteps({ professional, onEditProfile }: ApplicationStepsProps): ReactElement {
  const { email, bio, disciplines } = professional;
  const isProfileComplete = bio !== '' && disciplines.length > 0;
  return (
    <RowGroup>
      <StepRow icon={Check} title="Application sent" subtitle={email} />
      {isProfileComplete ? (
        <StepRow icon={Check} title="Profile complete" subtitle={disciplines.join(' · ')} />
      ) : (
        <StepRow
          icon={Pencil}
          tone="info"
          title="Complete your profile"
          subtitle="Add what you teach and a short bio"
          onPress={onEditProfile}
        />
      )}
      <StepRow icon={Hourglass} tone="neutral" title="Review by our team" subtitle="Pending" />
    </RowGroup>
  );
}

type StepRowProps = { icon: IconSource; tone?: Tone; title: string; subtitle: string; onPress?: () => void };

function StepRow({ icon, tone, ...rowProps }: StepRowProps): ReactElement {
  return <ListRow {...rowProps} leading={<IconBadge icon={icon} tone={tone} size={MENU_ICON_SIZE} />} />;
}
