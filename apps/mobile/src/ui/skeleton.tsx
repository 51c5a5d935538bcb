import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from './card';
import { Column, Row } from './layout';
import { createThemedStyles, RADII } from './theme';

export function Skeleton({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  const styles = useStyles();
  return (
    <Column accessible role="progressbar" aria-label="Loading" gap="sm">
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={{ opacity: 1 - index / (rowCount + 1) }}>
          <Row gap="md">
            <View style={styles.circle} />
            <Column grow gap="sm">
              <View style={[styles.line, styles.longLine]} />
              <View style={styles.line} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: { width: 40, height: 40, borderRadius: RADII.full, backgroundColor: colors.surfaceVariant },
  line: { width: '35%', height: 10, borderRadius: RADII.full, backgroundColor: colors.surfaceVariant },
  longLine: { width: '60%', height: 12 },
}));
