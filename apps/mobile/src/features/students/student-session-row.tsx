import {
  formatLocalDate,
  formatLocation,
  formatTime,
  formatWeekdayDate,
  getLocalDateTime,
  type LocalDate,
  type Session,
} from '@tutor/domain';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, createThemedStyles, ListRow, RADII, SPACING, Text } from '../../ui';
import { useDisplay } from '../../workspace';
import { SESSION_STATUS_CHIPS, SessionStatusChip } from '../sessions/session-status-chip';
import { SyncMark } from '../sync-status/sync-mark';

/** A session in a list that belongs to one student, so it leads with the date. */
export const StudentSessionRow = memo(function StudentSessionRow({ session }: { session: Session }): ReactElement {
  const display = useDisplay();
  const { id, startsAt, type, location, status } = session;
  const { date, time } = getLocalDateTime(startsAt, display.timeZone);
  const timeText = formatTime(time, display);
  const description = location ? `${type} · ${formatLocation(location)}` : type;
  return (
    <ListRow
      title={`${date === display.today ? 'Today' : formatLocalDate(date, 'ddd')}, ${timeText}`}
      subtitle={description}
      accessibilityLabel={[
        formatWeekdayDate(date, display.today),
        timeText,
        description,
        SESSION_STATUS_CHIPS[status].label,
      ].join(', ')}
      leading={<DateBadge date={date} today={display.today} />}
      trailing={
        <>
          <SyncMark rowId={id} />
          <SessionStatusChip status={status} />
        </>
      }
      onPress={() => router.push(`/sessions/${id}`)}
    />
  );
});

function DateBadge({ date, today }: { date: LocalDate; today: LocalDate }): ReactElement {
  const styles = useStyles();
  const isToday = date === today;
  const year = date.slice(0, 4);
  const captionProps = {
    variant: 'captionStrong',
    color: isToday ? 'primary' : 'onSurfaceVariant',
    maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
  } as const;
  return (
    <View style={[styles.badge, isToday && styles.todayBadge]}>
      <Text {...captionProps}>{formatLocalDate(date, 'MMM')}</Text>
      <Text variant="rowTitle" color={isToday ? 'primary' : 'onSurface'} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {formatLocalDate(date, 'D')}
      </Text>
      {!today.startsWith(year) && <Text {...captionProps}>{year}</Text>}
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
