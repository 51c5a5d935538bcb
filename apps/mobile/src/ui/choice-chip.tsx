import type { ReactElement } from 'react';
import { Text } from './text';
import { createThemedStyles, MIN_TOUCH_SIZE, RADII, SPACING } from './theme';
import { Touchable } from './touchable';

type ChoiceChipProps = {
  label: string;
  onPress: () => void;
  /** Leave it out for a chip that is a plain button, such as a suggestion. */
  selected?: boolean;
  /** Several chips of the group can be selected together. */
  multiple?: boolean;
  /** Shares the width of a `Row` with its siblings. */
  grow?: boolean;
  accessibilityLabel?: string;
};

export function ChoiceChip({
  label,
  onPress,
  selected,
  multiple,
  grow,
  accessibilityLabel,
}: ChoiceChipProps): ReactElement {
  const styles = useStyles();
  const selectableRole = multiple ? 'checkbox' : 'radio';
  return (
    <Touchable
      role={selected === undefined ? 'button' : selectableRole}
      aria-checked={selected}
      aria-label={accessibilityLabel ?? label}
      onPress={onPress}
      style={[styles.chip, selected && styles.selected, grow && styles.grow]}
    >
      <Text variant="label" color={selected ? 'primary' : 'onSurface'} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.chip,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  grow: { flexGrow: 1, paddingHorizontal: SPACING.xs },
}));
