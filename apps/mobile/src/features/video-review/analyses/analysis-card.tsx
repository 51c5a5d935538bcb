import { formatRelativeInstant, type Analysis } from '@tutor/domain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, IconButton, Row, SPACING, Text } from '../../../ui';
import { useDisplay } from '../../../workspace';
import { SyncMark } from '../../sync-status/sync-mark';

type AnalysisCardProps = { analysis: Analysis; onOpenMenu: (analysis: Analysis) => void };

export function AnalysisCard({ analysis, onOpenMenu }: AnalysisCardProps): ReactElement {
  const display = useDisplay();
  return (
    <Card>
      <Row style={styles.header}>
        <Column grow>
          <Text role="heading" variant="rowTitle">
            {analysis.title}
          </Text>
          <Text variant="secondary" color="onSurfaceVariant">
            {formatRelativeInstant(analysis.createdAt, display)}
          </Text>
        </Column>
        <SyncMark rowId={analysis.id} />
        <IconButton
          icon={Ellipsis}
          color="onSurfaceVariant"
          label={`Options for ${analysis.title}`}
          onPress={() => onOpenMenu(analysis)}
        />
      </Row>
      <Text>{analysis.summary}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({ header: { marginRight: -SPACING.md, marginTop: -SPACING.xs } });
