import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, useAppTheme, type ColorName, type Tone } from './theme';

/** Import icons one by one: `import Plus from 'lucide-react-native/icons/plus'`. */
export type IconSource = LucideIcon;

type IconProps = { icon: IconSource; size?: number; color?: ColorName };

export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'onSurfaceVariant',
}: IconProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={1.9} />
    </View>
  );
});

type IconBadgeProps = { icon: IconSource; tone?: Tone; size?: number };

/** An icon on a tinted, rounded square. */
export function IconBadge({ icon, tone = 'primary', size = 40 }: IconBadgeProps): ReactElement {
  const { colors } = useAppTheme();
  const { text, fill } = TONE_COLORS[tone];
  return (
    <View
      style={[styles.badge, { width: size, height: size, borderRadius: size * 0.3, backgroundColor: colors[fill] }]}
    >
      <Icon icon={icon} size={Math.round(size * 0.48)} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center' } });
