import { formatVideoDuration, LIMITS } from '@tutor/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADII, Row, SPACING, Text } from '../../../ui';

const TICK_INTERVAL_MS = 250;

/** Counts from the moment it is mounted. */
export function RecordingTimer(): ReactElement {
  const styles = useStyles();
  const [elapsedS, setElapsedS] = useState(0);
  useEffect(() => {
    const startMs = performance.now();
    const timer = setInterval(() => setElapsedS(Math.floor((performance.now() - startMs) / 1000)), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <Row accessible role="timer" style={styles.pill}>
      <View style={styles.dot} />
      <Text variant="rowTitle" style={styles.digits}>
        {formatVideoDuration(elapsedS)}
      </Text>
      <Text variant="secondary" color="onSurfaceVariant">
        {`/ ${formatVideoDuration(LIMITS.maxVideoDurationS)}`}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.full,
    backgroundColor: colors.background,
  },
  dot: { width: 10, height: 10, borderRadius: RADII.full, backgroundColor: colors.recording },
  digits: { fontVariant: ['tabular-nums'] },
}));
