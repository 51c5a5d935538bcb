import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconBadge, type IconSource } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { SPACING, type Tone } from './theme';

type EmptyStateProps = {
  icon: IconSource;
  title: string;
  message: string;
  tone?: Tone;
  /** The next step: one or two compact buttons. */
  children?: ReactNode;
};

export function EmptyState({ icon, title, message, tone, children }: EmptyStateProps): ReactElement {
  return (
    <Column gap="lg" align="center" justify="center" style={styles.container}>
      <IconBadge icon={icon} tone={tone} size={72} />
      <Column gap="xs" style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="onSurfaceVariant" align="center">
          {message}
        </Text>
      </Column>
      <Column gap="sm" style={styles.actions}>
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xxl + SPACING.lg },
  text: { maxWidth: 300 },
  actions: { minWidth: 176 },
});
