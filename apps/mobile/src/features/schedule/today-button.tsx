import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, createThemedStyles, FLOATING_BUTTON_CLEARANCE, RADII, SPACING } from '../../ui';

/** Floats beside the add button, within reach of the thumb. */
export function TodayButton({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <View style={useStyles().container}>
      <Button compact variant="text" label="Today" onPress={onPress} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    right: FLOATING_BUTTON_CLEARANCE - SPACING.xs,
    bottom: SPACING.lg + SPACING.xs,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: RADII.button,
    backgroundColor: colors.surface,
    boxShadow: `0 4px 12px -4px ${colors.shadow}`,
  },
}));
