import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column, createThemedStyles, RADII, SPACING, Text } from '../../ui';

type PromptBubbleProps = {
  text: string;
  /** Shown above the bubble. */
  caption?: string;
};

export function PromptBubble({ text, caption }: PromptBubbleProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {caption !== undefined && (
        <Text variant="secondary" color="onSurfaceVariant" align="center" numberOfLines={1} style={styles.caption}>
          {caption}
        </Text>
      )}
      <View style={styles.bubble}>
        <Text color="onPrimary">{text}</Text>
      </View>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  caption: { paddingTop: SPACING.xs },
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '86%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.card + SPACING.xs,
    borderBottomRightRadius: SPACING.xs,
    backgroundColor: colors.primary,
  },
}));
