import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, RADII, SPACING } from './theme';
import { Touchable } from './touchable';

type CardProps = {
  children: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

/** A padded surface. With `onPress` it is one button, so it must not contain other controls. */
export function Card({ children, onPress, accessibilityLabel, style }: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.surface, styles.padding, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

/** A surface of rows with a divider between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.surface}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

type GroupedRowProps = { children: ReactNode; isFirst: boolean; isLast: boolean };

/** One row of a virtualised list, drawn as its slice of a `RowGroup`. */
export function GroupedRow({ children, isFirst, isLast }: GroupedRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.surface, !isFirst && styles.joinedAbove, !isLast && styles.joinedBelow]}>{children}</View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles((colors) => ({
  surface: {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    borderWidth: 1,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  padding: { padding: 14, gap: SPACING.sm },
  joinedAbove: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  divider: { height: 1, backgroundColor: colors.outlineVariant },
}));
