import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Column, Row, SPACING, Text } from '../../ui';

type SelectionBarProps = { selectedCount: number; totalCount: number; onSetAll: (isSelected: boolean) => void };

export function SelectionBar({ selectedCount, totalCount, onSetAll }: SelectionBarProps): ReactElement {
  const hasSelection = selectedCount > 0;
  return (
    <Row style={styles.bar}>
      <Column grow>
        <Text variant="bodyStrong">{`${selectedCount} of ${totalCount} selected`}</Text>
      </Column>
      <Button
        compact
        variant="text"
        label={hasSelection ? 'Deselect all' : 'Select all'}
        onPress={() => onSetAll(!hasSelection)}
      />
    </Row>
  );
}

// The negative margins offset the text button's padding, so both texts line up with the section titles.
const styles = StyleSheet.create({
  bar: { marginLeft: SPACING.xs, marginRight: -SPACING.sm, marginTop: -SPACING.xs, marginBottom: -SPACING.md },
});
