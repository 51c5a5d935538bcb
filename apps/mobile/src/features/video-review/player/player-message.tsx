import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, createThemedStyles, Icon, SPACING, Text, type IconSource } from '../../../ui';

type PlayerMessageProps = { icon: IconSource; title: string; message?: string; children?: ReactNode };

/** Covers the picture and says why the video cannot play. */
export function PlayerMessage({ icon, title, message, children }: PlayerMessageProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-live="polite" style={[StyleSheet.absoluteFill, styles.container]}>
      <Icon icon={icon} size={28} />
      <View>
        <Text variant="rowTitle" align="center" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {title}
        </Text>
        {message !== undefined && (
          <Text
            variant="secondary"
            color="onSurfaceVariant"
            align="center"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {message}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.surface,
  },
}));
