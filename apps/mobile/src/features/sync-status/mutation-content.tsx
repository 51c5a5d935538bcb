import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { PendingMutation } from '../../sync/mutation';
import { Column, Row, Text } from '../../ui';
import { useDisplay, useReplica } from '../../workspace';
import { MUTATION_DEFINITIONS } from '../mutation-definitions';
import { describeChange, type FieldDescription } from './describe-change';

/** The name and content of a queued edit, as they were when the user saved it. */
export function MutationContent({ mutation, chip }: { mutation: PendingMutation; chip?: ReactNode }): ReactElement {
  const { currency: enteredCurrency } = mutation.input as { currency?: string };
  const context = { replica: useReplica(), display: useDisplay(), enteredCurrency };
  const { changes, changeCount } = mutation.preview;
  const descriptions = changes.map((change) => describeChange(change, context));
  return (
    <Column gap="sm">
      <Row justify="space-between">
        <Text variant="rowTitle" style={styles.title}>
          {MUTATION_DEFINITIONS.find(({ type }) => type === mutation.type)?.label}
        </Text>
        {chip}
      </Row>
      {descriptions.map(({ subject, fields }, index) => (
        <Column key={index} gap="xs">
          {subject !== '' && (
            <Text variant="label" numberOfLines={2}>
              {subject}
            </Text>
          )}
          <FieldList fields={fields} />
        </Column>
      ))}
      {changeCount > changes.length && (
        <Text variant="secondary" color="onSurfaceVariant">
          and {changeCount - changes.length} more
        </Text>
      )}
    </Column>
  );
}

export function FieldList({ fields }: { fields: readonly FieldDescription[] }): ReactElement[] {
  return fields.map(({ label, value }) => (
    <Row key={label} wrap align="baseline">
      <Text variant="secondary" color="onSurfaceVariant" style={styles.label}>
        {label}
      </Text>
      <Text selectable style={styles.value}>
        {value}
      </Text>
    </Row>
  ));
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  // At a large text size a long label pushes its value to the next line.
  label: { minWidth: '32%' },
  value: { flexGrow: 1, flexBasis: '60%' },
});
