import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, IconBadge, SPACING, Text, type IconSource, type Tone } from '../../ui';

export type ScreenIntroductionProps = {
  icon: IconSource;
  tone?: Tone;
  title: string;
  message: string;
  /** A status is centered; the introduction of a form is aligned with its fields. */
  align?: 'left' | 'center';
};

/** The top of an account screen: what it is for, and what happens next. */
export function ScreenIntroduction({
  icon,
  tone,
  title,
  message,
  align = 'left',
}: ScreenIntroductionProps): ReactElement {
  return (
    <Column gap="lg" align={align === 'center' ? 'center' : 'stretch'} style={styles.container}>
      <IconBadge icon={icon} tone={tone} size={60} />
      <Column gap="xs">
        <Text role="heading" variant="title" align={align}>
          {title}
        </Text>
        <Text color="onSurfaceVariant" align={align}>
          {message}
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm } });
