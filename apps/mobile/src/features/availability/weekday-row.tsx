import { formatCompactTimeRange, formatWeekday, type AvailabilitySlot } from '@tutor/domain';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  COMPACT_MAX_FONT_SCALE,
  createThemedStyles,
  IconButton,
  MIN_TOUCH_SIZE,
  RADII,
  Row,
  SPACING,
  Text,
  Touchable,
} from '../../ui';
import { useDisplay, useReplica } from '../../workspace';
import { SyncMark } from '../sync-status/sync-mark';
import { listWeekdaySlots } from './selectors';

export function WeekdayRow({ weekday }: { weekday: number }): ReactElement {
  const styles = useStyles();
  const replica = useReplica();
  const slots = listWeekdaySlots(replica, weekday);
  const emptyText = replica.countRows('availabilitySlots') === 0 ? 'Not set' : 'Unavailable';

  return (
    <Row style={styles.row}>
      <Text variant="bodyStrong" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} style={styles.weekday}>
        {formatWeekday(weekday, 'ddd')}
      </Text>
      <View style={styles.slots}>
        {slots.map((slot) => (
          <SlotChip key={slot.id} slot={slot} />
        ))}
        {slots.length === 0 && <Text color="onSurfaceVariant">{emptyText}</Text>}
      </View>
      <IconButton
        icon={Plus}
        color="primary"
        label={`Add ${formatWeekday(weekday)} hours`}
        onPress={() => router.push(`/availability/hours/new?weekday=${weekday}`)}
      />
    </Row>
  );
}

function SlotChip({ slot }: { slot: AvailabilitySlot }): ReactElement {
  const styles = useStyles();
  const timesText = formatCompactTimeRange(slot, useDisplay());
  return (
    <Touchable
      aria-label={`${formatWeekday(slot.weekday)}, ${timesText}`}
      onPress={() => router.push(`/availability/hours/${slot.id}/edit`)}
      style={styles.touchTarget}
    >
      <Row gap="xs" style={styles.chip}>
        <Text variant="secondaryStrong" color="primary" style={styles.chipText}>
          {timesText}
        </Text>
        <SyncMark rowId={slot.id} />
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingLeft: 14, paddingRight: SPACING.xxs, paddingVertical: SPACING.xs },
  weekday: { minWidth: MIN_TOUCH_SIZE },
  slots: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.chip,
  },
  chip: {
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: RADII.chip,
    backgroundColor: colors.primaryContainer,
  },
  chipText: { flexShrink: 1 },
}));
