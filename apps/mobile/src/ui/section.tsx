import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from './layout';
import { Text } from './text';
import { SPACING } from './theme';

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" variant="secondaryStrong" color="onSurfaceVariant" style={styles.title}>
      {title}
    </Text>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="sm">
      <SectionTitle title={title} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ title: { paddingHorizontal: SPACING.xs } });
