import {
  assignOverlapColumns,
  getLocalDateTime,
  getMinuteOfDay,
  getWeekday,
  listUnavailableRanges,
  mergeExceptionHours,
  type LocalDate,
  type ScheduleDay,
} from '@tutor/domain';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Replica } from '../../sync/replica';
import { createThemedStyles, useAppTheme } from '../../ui';
import { useDisplay, useNow, useReplica } from '../../workspace';
import { BookingSurface } from './booking-surface';
import { formatSpokenDate } from './descriptions';
import { ExceptionHatch } from './exception-hatch';
import { NOW_LINE_HEIGHT, NowLine } from './now-line';
import { useScheduleWeek } from './use-schedule-week';
import { WeekBlock } from './week-block';
import { convertMinuteToOffset, getRangePosition, GRID_HEIGHT } from './week-grid-metrics';

export const WeekPage = memo(function WeekPage({ weekStartDate }: { weekStartDate: LocalDate }) {
  const styles = useStyles();
  const replica = useReplica();
  const days = useScheduleWeek(weekStartDate);
  return (
    <View style={styles.page}>
      {days.map((day) => (
        <DayColumn key={day.date} day={day} replica={replica} />
      ))}
    </View>
  );
});

function DayColumn({ day: { date, entries }, replica }: { day: ScheduleDay; replica: Replica }): ReactElement {
  const styles = useStyles();
  const shadeStyle = useAppTheme().dark ? styles.darkShade : styles.lightShade;
  const { today } = useDisplay();
  const spokenDate = formatSpokenDate(date);
  const unavailableRanges = listUnavailableRanges(replica.listRows('availabilitySlots'), getWeekday(date));
  const exceptionRanges = mergeExceptionHours(replica.listRowsByField('availabilityExceptions', 'date', date));
  // A cancelled session leaves its time free to book.
  const positionedEntries = assignOverlapColumns(entries.filter(({ session }) => session.status !== 'cancelled'));

  return (
    <View style={styles.column}>
      {unavailableRanges.map((range) => (
        <View key={range.startMinute} style={[styles.fullWidth, shadeStyle, getRangePosition(range)]} />
      ))}
      {exceptionRanges.map((range) => (
        <ExceptionHatch key={range.startMinute} range={range} />
      ))}
      <BookingSurface date={date} spokenDate={spokenDate} />
      {positionedEntries.map((entry) => (
        <WeekBlock
          key={entry.session.id}
          {...entry}
          studentName={replica.getRow('students', entry.session.studentId).name}
          spokenDate={spokenDate}
        />
      ))}
      {date === today && <ColumnNowLine />}
    </View>
  );
}

/** Reads the clock itself, so that only this line renders again every minute. */
function ColumnNowLine(): ReactElement {
  const styles = useStyles();
  const { time } = getLocalDateTime(useNow(), useDisplay().timeZone);
  const top = convertMinuteToOffset(getMinuteOfDay(time)) - NOW_LINE_HEIGHT / 2;
  return <NowLine style={[styles.fullWidth, { top }]} />;
}

// The shades are translucent, because the hour lines are drawn once, under all of the pages.
const useStyles = createThemedStyles((colors) => ({
  page: { height: GRID_HEIGHT, flexDirection: 'row' },
  column: { flex: 1, borderLeftWidth: 1, borderLeftColor: colors.outlineVariant },
  fullWidth: { position: 'absolute', left: 0, right: 0 },
  lightShade: { backgroundColor: colors.outlineVariant, opacity: 0.55 },
  darkShade: { backgroundColor: colors.background, opacity: 0.65 },
}));
