import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { createThemedStyles, RADII } from './theme';

const MAX_SEGMENT_COUNT = 20;

type CreditMeterProps = {
  totalCount: number;
  usedCount: number;
  bookedCount?: number;
  /** Draws attention to the credit that was just used. */
  animatesLastUsed?: boolean;
};
type Segment = { kind: 'used' | 'booked' | 'free'; creditCount: number };

/** One segment per credit: filled when used, outlined when booked. A large package gets one segment per kind. */
export function CreditMeter({
  totalCount,
  usedCount,
  bookedCount = 0,
  animatesLastUsed,
}: CreditMeterProps): ReactElement {
  const styles = useStyles();
  const coveredCount = Math.min(bookedCount, totalCount - usedCount);
  const groups: Segment[] = [
    { kind: 'used', creditCount: usedCount },
    { kind: 'booked', creditCount: coveredCount },
    { kind: 'free', creditCount: totalCount - usedCount - coveredCount },
  ];
  const segments =
    totalCount > MAX_SEGMENT_COUNT
      ? groups.filter(({ creditCount }) => creditCount > 0)
      : groups.flatMap(({ kind, creditCount }) =>
          Array.from({ length: creditCount }, () => ({ kind, creditCount: 1 })),
        );

  return (
    <View aria-hidden style={styles.meter}>
      {segments.map(({ kind, creditCount }, index) => {
        const style = [styles.segment, styles[kind], { flex: creditCount }];
        const isLastUsed = index === usedCount - 1;
        return animatesLastUsed && isLastUsed ? (
          <Animated.View key={index} entering={ZoomIn.delay(120).duration(200)} style={style} />
        ) : (
          <View key={index} style={style} />
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  meter: { flexDirection: 'row', gap: 3 },
  segment: { height: 6, borderRadius: RADII.full },
  used: { backgroundColor: colors.primary },
  booked: { backgroundColor: colors.primaryContainer, borderColor: colors.primary, borderWidth: 1 },
  free: { backgroundColor: colors.outlineVariant },
}));
