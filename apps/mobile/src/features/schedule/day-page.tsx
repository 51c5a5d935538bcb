import { formatExceptionHours, type LocalDate } from '@tutor/domain';
import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { memo, useMemo } from 'react';
import { ScrollView, StyleSheet, type LayoutChangeEvent } from 'react-native';
import { Banner, Column, FLOATING_BUTTON_CLEARANCE, SPACING, Text } from '../../ui';
import { useDisplay, useReplica } from '../../workspace';
import { OnboardingChecklist } from '../onboarding/onboarding-checklist';
import { isOnboarding } from '../onboarding/selectors';
import { CancelDayButton } from './cancel-day-button';
import { DayEmptyState, EMPTY_SCHEDULE_TITLE } from './day-empty-state';
import { DayTimeline } from './day-timeline';
import { ScheduleRefreshControl } from './schedule-refresh-control';
import { getScheduleDay } from './selectors';
import { useInitialScroll } from './use-initial-scroll';

/** On a long day the list opens with the next session at most this far from its top. */
const MAX_HIGHLIGHTED_OFFSET = 200;

export const DayPage = memo(function DayPage({ date }: { date: LocalDate }) {
  const replica = useReplica();
  const display = useDisplay();
  const { timeZone } = display;
  const day = useMemo(() => getScheduleDay(replica, date, timeZone), [replica, date, timeZone]);
  const { scrollViewRef, scrollOnce } = useInitialScroll();
  const isEmpty = day.entries.length === 0;
  const showsChecklist = isOnboarding(replica);

  function scrollToHighlighted({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    scrollOnce(layout.y - MAX_HIGHLIGHTED_OFFSET);
  }

  return (
    <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content} refreshControl={<ScheduleRefreshControl />}>
      {replica.listRowsByField('availabilityExceptions', 'date', date).map((exception) => (
        <Banner
          key={exception.id}
          icon={CalendarX}
          title="Time off"
          message={`· ${formatExceptionHours(exception, display)}`}
          onPress={() => router.push(`/availability/time-off/${exception.id}/edit`)}
        />
      ))}
      {!isEmpty && <DayTimeline day={day} onHighlightedLayout={scrollToHighlighted} />}
      <CancelDayButton day={day} />
      {isEmpty && showsChecklist && (
        <Column gap="xs" style={styles.introduction}>
          <Text role="heading" variant="heading" align="center">
            {EMPTY_SCHEDULE_TITLE}
          </Text>
          <Text color="onSurfaceVariant" align="center">
            Three short steps set up your schedule.
          </Text>
        </Column>
      )}
      {showsChecklist && (
        <Column style={styles.checklist}>
          <OnboardingChecklist date={date} />
        </Column>
      )}
      {isEmpty && !showsChecklist && <DayEmptyState day={day} />}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
  introduction: { paddingTop: SPACING.xl, paddingBottom: SPACING.sm },
  checklist: { paddingTop: SPACING.md },
});
