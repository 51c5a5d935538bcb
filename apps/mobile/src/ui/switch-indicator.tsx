import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles, RADII } from './theme';

const TRACK_WIDTH = 42;
const TRACK_PADDING = 3;
const THUMB_SIZE = 20;
const THUMB_OFFSET = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

/** Draws a switch. Its parent handles the press and has the role. */
export function SwitchIndicator({ value, disabled }: { value: boolean; disabled?: boolean }): ReactElement {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_OFFSET : 0, { duration: 140 }) }],
  }));
  return (
    <View style={[styles.track, value && styles.checkedTrack, disabled && styles.disabled]}>
      <Animated.View style={[styles.thumb, positionStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: RADII.full, backgroundColor: colors.outline },
  checkedTrack: { backgroundColor: colors.primary },
  disabled: { opacity: 0.4 },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADII.full, backgroundColor: colors.surface },
}));
