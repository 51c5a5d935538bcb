import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, {
  FadeIn,
  FadeOut,
  FadeOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOverlays } from './overlay-context';
import { SheetScrollView } from './sheet-scroll-view';
import { SnackbarInset } from './snackbar-inset';
import { Text } from './text';
import { createThemedStyles, RADII, SPACING } from './theme';

const SLIDE_DISTANCE = 25;

type SheetProps = {
  /** Also the sheet's accessible name. */
  title: string;
  /** Replaces the visible title. */
  header?: ReactNode;
  onClose: () => void;
  /** Stays visible above the keyboard while the content scrolls. */
  footer?: ReactNode;
  /** Takes the screen's height and leaves scrolling and margins to the children, for a virtualised list. */
  fullHeight?: boolean;
  children: ReactNode;
};

/**
 * A bottom sheet that is open while it is mounted, and hidden while another screen covers its own. Its children
 * render in a portal, one pass late: keep the state of a text field in a component inside the sheet.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  const isFocused = useIsFocused();
  useEffect(() => Keyboard.dismiss(), []);
  if (!isFocused) return null;
  return (
    <Portal>
      <SheetSurface {...props} />
    </Portal>
  );
}

function SheetSurface({ title, header, onClose, footer, fullHeight, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomPadding = Math.max(insets.bottom, SPACING.lg);
  const [footerHeight, setFooterHeight] = useState(0);
  const { registerModal } = useOverlays();
  const handleBackPress = useEffectEvent(onClose);
  const closeGesture = Gesture.Fling().direction(Directions.DOWN).runOnJS(true).onStart(onClose);
  // An `entering` animation starts hidden in a browser, where a hidden field ignores `autoFocus`.
  const openProgress = useSharedValue(0);
  const openingStyle = useAnimatedStyle(() => ({
    opacity: openProgress.get(),
    transform: [{ translateY: (1 - openProgress.get()) * SLIDE_DISTANCE }],
  }));

  useEffect(() => openProgress.set(withTiming(1, { duration: 200 })), [openProgress]);
  useEffect(() => registerModal(), [registerModal]);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <>
      <Animated.View
        entering={FadeIn.duration(140)}
        exiting={FadeOut.duration(140)}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <KeyboardAvoidingView behavior="padding" style={[styles.position, { paddingTop: insets.top + SPACING.lg }]}>
        <Pressable role="button" aria-label="Close sheet" onPress={() => onClose()} style={StyleSheet.absoluteFill} />
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          exiting={FadeOutDown.duration(140)}
          style={fullHeight ? styles.fullHeight : styles.contentHeight}
        >
          <Animated.View
            style={[styles.surface, openingStyle, fullHeight ? styles.fullHeight : { paddingBottom: bottomPadding }]}
          >
            <GestureDetector gesture={closeGesture}>
              <View collapsable={false} style={styles.header}>
                <View style={styles.handle} />
                {header ?? (
                  <Text role="heading" variant="heading">
                    {title}
                  </Text>
                )}
              </View>
            </GestureDetector>
            {fullHeight ? children : <SheetScrollView contentStyle={styles.content}>{children}</SheetScrollView>}
            {footer !== undefined && (
              <View
                onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
                style={[styles.content, styles.footer]}
              >
                {footer}
                <SnackbarInset height={bottomPadding + footerHeight} />
              </View>
            )}
          </Animated.View>
        </Animated.View>
      </KeyboardAvoidingView>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { backgroundColor: colors.backdrop, pointerEvents: 'none' },
  position: { flex: 1, justifyContent: 'flex-end' },
  surface: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  contentHeight: { flexShrink: 1 },
  fullHeight: { flex: 1 },
  header: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    borderRadius: RADII.full,
    backgroundColor: colors.outlineVariant,
  },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg },
  footer: { gap: SPACING.sm, paddingTop: SPACING.lg },
}));
