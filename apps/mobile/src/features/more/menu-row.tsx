import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Icon, IconBadge, ListRow, Row, StatusChip, type IconSource, type Tone } from '../../ui';

export const MENU_ICON_SIZE = 34;

export type RowBadge = { label: string; tone: Tone };

type MenuRowProps = { icon: IconSource; tone?: Tone; title: string; badge?: RowBadge; onPress: () => void };

export function MenuRow({ icon, tone, title, badge, onPress }: MenuRowProps): ReactElement {
  return (
    <ListRow
      leading={<IconBadge icon={icon} tone={tone} size={MENU_ICON_SIZE} />}
      title={title}
      accessibilityLabel={badge ? `${title}, ${badge.label}` : title}
      trailing={
        <Row>
          {badge && <StatusChip {...badge} />}
          <Icon icon={ChevronRight} size={18} />
        </Row>
      }
      onPress={onPress}
    />
  );
}
