import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SnackbarInset } from './snackbar-inset';
import { createThemedStyles, SPACING } from './theme';

type ScreenProps = {
  header?: ReactNode;
  /** The screen's primary action. It stays at the bottom, and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the children scroll themselves, as a `CardList` does. They then have no margins. */
  scrollable?: boolean;
  children: ReactNode;
};

/** The frame of every screen: background, safe areas and keyboard handling. */
export function Screen({ header, footer, scrollable = true, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const handleFooterLayout = (event: LayoutChangeEvent): void => setFooterHeight(event.nativeEvent.layout.height);

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
      {header}
      {scrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + SPACING.xl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: SPACING.xl + (footer ? 0 : insets.bottom) }]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View onLayout={handleFooterLayout} style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}>
            {footer}
          </View>
          <SnackbarInset height={footerHeight} />
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
}));
