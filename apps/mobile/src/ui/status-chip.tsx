import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { COMPACT_MAX_FONT_SCALE, RADII, SPACING, TONE_COLORS, useAppTheme, type Tone } from './theme';

export function StatusChip({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactElement {
  const { colors } = useAppTheme();
  const { text, fill } = TONE_COLORS[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[fill] }]}>
      <Text variant="chip" color={text} numberOfLines={1} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { borderRadius: RADII.chip, paddingHorizontal: 10, paddingVertical: SPACING.xs },
});
