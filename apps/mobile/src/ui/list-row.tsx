import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconSource } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { SPACING, type ColorName } from './theme';
import { Touchable } from './touchable';

type ListRowProps = {
  title: string;
  subtitle?: string | null;
  icon?: IconSource;
  /** Replaces `icon`, for example with an `Avatar`. */
  leading?: ReactNode;
  /** Replaces the chevron of a row that has `onPress`. Pass null for neither. */
  trailing?: ReactNode;
  color?: ColorName;
  onPress?: () => void;
  accessibilityLabel?: string;
};

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, icon, leading, trailing, color, onPress, accessibilityLabel } = props;
  return (
    <RowContainer onPress={onPress} accessibilityLabel={accessibilityLabel}>
      {leading ?? (icon && <Icon icon={icon} color={color} />)}
      <Column grow>
        <Text variant={leading ? 'rowTitle' : 'bodyStrong'} color={color} numberOfLines={onPress ? 2 : undefined}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="onSurfaceVariant" numberOfLines={onPress ? 3 : undefined}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing === undefined ? onPress && <Icon icon={ChevronRight} size={18} /> : trailing}
    </RowContainer>
  );
}

type ValueRowProps = { label: string; value: string; icon?: IconSource; onPress?: () => void };

/** A label and its current value, such as "Date  Tue, Jan 12". Its accessible name is "label, value". */
export function ValueRow({ label, value, icon, onPress }: ValueRowProps): ReactElement {
  return (
    <RowContainer onPress={onPress} accessibilityLabel={`${label}, ${value}`}>
      {icon && <Icon icon={icon} />}
      <Row grow wrap gap="none" justify="space-between">
        <Text style={styles.label}>{label}</Text>
        <Text variant="bodyStrong" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      </Row>
      {onPress && <Icon icon={ChevronRight} size={18} />}
    </RowContainer>
  );
}

type RowContainerProps = Pick<ListRowProps, 'onPress' | 'accessibilityLabel'> & { children: ReactNode };

/** The padding and press handling of a row, for rows with their own content. */
export function RowContainer({ onPress, accessibilityLabel, children }: RowContainerProps): ReactElement {
  if (!onPress) return <View style={styles.row}>{children}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.row}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  label: { maxWidth: '100%', paddingRight: SPACING.md },
  // A value that does not fit beside its label takes the full width below it.
  value: { maxWidth: '100%' },
});
