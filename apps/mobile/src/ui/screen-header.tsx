import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { Text } from './text';
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from './theme';

/** A screen opened by a link has nothing under it, so it returns to the start. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

type ScreenHeaderProps = {
  title?: string;
  /** An editor closes; any other screen goes back. */
  leading?: 'back' | 'close';
  /** One `IconButton`. Put further actions in an `ActionSheet`. */
  action?: ReactNode;
};

export function ScreenHeader({ title, leading = 'back', action }: ScreenHeaderProps): ReactElement {
  const isClose = leading === 'close';
  return (
    <Row justify="space-between" style={styles.header}>
      <IconButton icon={isClose ? X : ChevronLeft} label={isClose ? 'Close' : 'Back'} onPress={closeScreen} />
      {title !== undefined && (
        <Text
          role="heading"
          variant="rowTitle"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <Row gap="none" style={styles.action}>
        {action}
      </Row>
    </Row>
  );
}

/** The large title of a tab. */
export function TabHeader({ title, actions }: { title: string; actions?: ReactNode }): ReactElement {
  return (
    <Row gap="none" style={[styles.header, styles.tabHeader]}>
      <Text
        role="heading"
        variant="display"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52, paddingHorizontal: 6 },
  tabHeader: { minHeight: 60, paddingLeft: SPACING.lg },
  title: { flex: 1 },
  action: { minWidth: MIN_TOUCH_SIZE },
});
