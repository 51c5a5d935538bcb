import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, IconBadge, Row, RowContainer, StatusChip, Text, type IconSource, type Tone } from '../../ui';

export const MENU_ICON_SIZE = 34;

export type RowBadge = { label: string; tone: Tone };

type MenuRowProps = { icon: IconSource; tone?: Tone; title: string; badge?: RowBadge; onPress: () => void };

export function MenuRow({ icon, tone, title, badge, onPress }: MenuRowProps): ReactElement {
  return (
    <RowContainer accessibilityLabel={badge ? `${title}, ${badge.label}` : title} onPress={onPress}>
      <IconBadge icon={icon} tone={tone} size={MENU_ICON_SIZE} />
      <Row wrap justify="space-between" style={styles.content}>
        <Text variant="rowTitle" style={styles.title}>
          {title}
        </Text>
        {badge && <StatusChip {...badge} />}
      </Row>
      <Icon icon={ChevronRight} size={18} />
    </RowContainer>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 }, title: { flexShrink: 1 } });
