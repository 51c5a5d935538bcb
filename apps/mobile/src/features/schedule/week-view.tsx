import { getEarliestMinute, type LocalDate, type ScheduleDay } from '@tutor/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, SPACING, Text } from '../../ui';
import { useReplica } from '../../workspace';
import { EMPTY_SCHEDULE_TITLE } from './day-empty-state';
import { ScheduleBanners } from './schedule-banners';
import type { ScheduleNavigation } from './use-schedule-navigation';
import { WeekDayHeaders } from './week-day-headers';
import { WeekGrid } from './week-grid';
import { HOUR_LABEL_WIDTH } from './week-grid-metrics';

type WeekViewProps = { navigation: ScheduleNavigation; days: readonly ScheduleDay[] };

export function WeekView({ navigation, days }: WeekViewProps): ReactElement {
  const { weekStartDate, selectDate, selectWeek, setMode } = navigation;
  const earliestMinute = getEarliestMinute(days, useReplica().listRows('availabilitySlots'));

  function openDay(date: LocalDate): void {
    selectDate(date);
    setMode('day');
  }

  return (
    <>
      <ScheduleBanners />
      <WeekDayHeaders days={days} onOpenDay={openDay} />
      <Column grow>
        <WeekGrid weekStartDate={weekStartDate} initialMinute={earliestMinute} onSelectWeek={selectWeek} />
        {days.every(({ sessionCount }) => sessionCount === 0) && (
          <Column align="center" style={styles.emptyOverlay}>
            <Card style={styles.emptyCard}>
              <Text variant="bodyStrong" align="center">
                {EMPTY_SCHEDULE_TITLE}
              </Text>
              <Text variant="secondary" color="onSurfaceVariant" align="center">
                Tap a time to book one.
              </Text>
            </Card>
          </Column>
        )}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  emptyOverlay: { position: 'absolute', top: '30%', left: HOUR_LABEL_WIDTH, right: 0, pointerEvents: 'none' },
  emptyCard: { gap: SPACING.xxs, paddingHorizontal: SPACING.xl },
});
