import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, SPACING, Text } from '../../ui';

/** An empty state that is short enough for the space under the player. */
export function EmptyListText({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <Column gap="xxs" style={styles.container}>
      <Text role="heading" variant="rowTitle" align="center">
        {title}
      </Text>
      <Text variant="secondary" color="onSurfaceVariant" align="center">
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ container: { paddingVertical: SPACING.lg } });
