import type { ReactElement } from 'react';
import { Column, createThemedStyles, Divider, RADII, Row, SPACING, Text } from '../../ui';
import type { ChangeDescription } from './describe-change';

type ChangePanelProps = {
  caption?: string;
  changes: readonly ChangeDescription[];
  /** The number of further changes that are not listed. */
  omittedCount?: number;
  /** False for an edit of one row, whose subject is in the card's header. */
  showsSubjects: boolean;
};

/** Lists changed rows with their values. Renders nothing when there is nothing to list. */
export function ChangePanel(props: ChangePanelProps): ReactElement | null {
  const { caption, changes, omittedCount = 0, showsSubjects } = props;
  const styles = useStyles();
  // Captioned panels are compared with each other, so their values align whatever their length.
  const labelStyle = caption === undefined ? styles.inlineLabel : styles.stackedLabel;
  if (!changes.some(({ fields }) => showsSubjects || fields.length > 0)) return null;
  return (
    <Column gap="sm" style={styles.panel}>
      {caption !== undefined && <Text variant="secondaryStrong">{caption}</Text>}
      {changes.map(({ subject, fields }, index) => (
        <Column key={index} gap="sm">
          {index > 0 && <Divider />}
          {showsSubjects && subject !== '' && (
            <Text variant="secondaryStrong" color="onSurfaceVariant" numberOfLines={2}>
              {subject}
            </Text>
          )}
          {fields.map(({ label, value }) => (
            <Row key={label} wrap gap="none" align="baseline">
              <Text variant="secondary" color="onSurfaceVariant" style={labelStyle}>
                {label}
              </Text>
              <Text selectable style={styles.value}>
                {value}
              </Text>
            </Row>
          ))}
        </Column>
      ))}
      {omittedCount > 0 && (
        <Text variant="secondaryStrong" color="onSurfaceVariant">
          and {omittedCount} more
        </Text>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { padding: SPACING.md, borderRadius: RADII.chip, backgroundColor: colors.background },
  inlineLabel: { minWidth: '34%', paddingRight: SPACING.sm },
  stackedLabel: { width: '100%' },
  // A value that does not fit beside its label takes the full width below it.
  value: { maxWidth: '100%' },
}));
