import {
  formatLocalDate,
  formatLocation,
  formatTime,
  formatWeekdayDate,
  getLocalDateTime,
  STATUS_LABELS,
  type LocalDate,
  type Session,
} from '@tutor/domain';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Column, COMPACT_MAX_FONT_SCALE, createThemedStyles, RADII, Row, RowContainer, SPACING, Text } from '../../ui';
import { useDisplay, useReplica } from '../../workspace';
import { listSessionRecords } from '../session-records/selectors';
import { SessionStatusChip } from '../sessions/session-status-chip';
import { SyncMark } from '../sync-status/sync-mark';

/** A session in a list that belongs to one student, so it leads with the date. A record's summary describes it. */
export const StudentSessionRow = memo(function StudentSessionRow({ session }: { session: Session }): ReactElement {
  const display = useDisplay();
  const { id, startsAt, type, location, status } = session;
  const { date, time } = getLocalDateTime(startsAt, display.timeZone);
  const isToday = date === display.today;
  const dateText = formatWeekdayDate(date, display.today);
  const timeText = formatTime(time, display);
  const latestRecord = listSessionRecords(useReplica(), id).at(-1);
  const description = latestRecord?.summary ?? (location ? `${type} · ${formatLocation(location)}` : type);
  return (
    <RowContainer
      accessibilityLabel={[dateText, timeText, description, STATUS_LABELS[status]].join(', ')}
      onPress={() => router.push(`/sessions/${id}`)}
    >
      <DateBadge date={date} isToday={isToday} />
      <Column grow gap="xxs">
        <Row wrap gap="xs" justify="space-between">
          <Text variant="rowTitle">{`${isToday ? 'Today' : formatLocalDate(date, 'ddd')}, ${timeText}`}</Text>
          <Row gap="xs">
            <SyncMark rowId={id} />
            <SessionStatusChip status={status} />
          </Row>
        </Row>
        <Text variant="secondary" color="onSurfaceVariant" numberOfLines={2}>
          {description}
        </Text>
      </Column>
    </RowContainer>
  );
});

function DateBadge({ date, isToday }: { date: LocalDate; isToday: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.badge, isToday && styles.todayBadge]}>
      <Text
        variant="captionStrong"
        color={isToday ? 'primary' : 'onSurfaceVariant'}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {formatLocalDate(date, 'MMM')}
      </Text>
      <Text variant="rowTitle" color={isToday ? 'primary' : 'onSurface'} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {formatLocalDate(date, 'D')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    minWidth: 44,
    alignItems: 'center',
    padding: SPACING.xs,
    borderRadius: RADII.chip,
    backgroundColor: colors.surfaceVariant,
  },
  todayBadge: { backgroundColor: colors.primaryContainer },
}));
