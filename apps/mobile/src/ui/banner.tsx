import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconSource } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { MIN_TOUCH_SIZE, RADII, SPACING, TONE_COLORS, useAppTheme, type Tone } from './theme';
import { Touchable } from './touchable';

type BannerProps = {
  icon: IconSource;
  title: string;
  /** Follows `title` on the same line. */
  message?: string;
  tone?: Tone;
  onPress?: () => void;
  /** Controls below the text, for a banner without `onPress`. */
  children?: ReactNode;
};

export function Banner({ icon, title, message, tone = 'neutral', onPress, children }: BannerProps): ReactElement {
  const { colors } = useAppTheme();
  const { text, fill } = TONE_COLORS[tone];
  const titleColor = tone === 'neutral' ? 'onSurface' : text;
  const style = [styles.banner, { backgroundColor: colors[fill] }];
  const summary = (
    <Row>
      <Icon icon={icon} size={18} color={titleColor} />
      <Text variant="secondary" color={text} style={styles.text}>
        <Text variant="label" color={titleColor}>
          {title}
        </Text>
        {message !== undefined && ` ${message}`}
      </Text>
      {onPress && <Icon icon={ChevronRight} size={18} color={text} />}
    </Row>
  );

  if (onPress) {
    return (
      <Touchable onPress={onPress} style={style}>
        {summary}
      </Touchable>
    );
  }
  return (
    <View aria-live="polite" style={style}>
      {summary}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADII.chip,
  },
  text: { flex: 1 },
});
