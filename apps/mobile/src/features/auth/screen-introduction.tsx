import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, IconBadge, SPACING, Text, type IconSource, type Tone } from '../../ui';

export type ScreenIntroductionProps = { icon: IconSource; tone?: Tone; title: string; message: string };

/** The top of an account screen: what it is for, and what happens next. */
export function ScreenIntroduction({ icon, tone, title, message }: ScreenIntroductionProps): ReactElement {
  return (
    <Column gap="lg" style={styles.container}>
      <IconBadge icon={icon} tone={tone} size={56} />
      <Column gap="sm">
        <Text role="heading" variant="display">
          {title}
        </Text>
        <Text color="onSurfaceVariant">{message}</Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm } });
