import {
  findCurrentOrNextSession,
  formatInstantTime,
  formatTimeUntil,
  type ScheduleDay,
  type ScheduleEntry,
} from '@tutor/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { SPACING, Text } from '../../ui';
import { useDisplay, useNow, useReplica } from '../../workspace';
import { findPreviousRecord } from '../session-records/selectors';
import { useSessionCompletion } from '../sessions/use-session-completion';
import { describeEntryTime, formatMinuteOfDay } from './descriptions';
import { NowLine } from './now-line';
import { SessionCard } from './session-card';
import { TimelineRow } from './timeline-row';

type DayTimelineProps = { day: ScheduleDay; onHighlightedLayout: (event: LayoutChangeEvent) => void };

/** A day's sessions in order. Today has a line at the current time, and its next session is highlighted. */
export function DayTimeline({ day, onHighlightedLayout }: DayTimelineProps): ReactElement {
  const display = useDisplay();
  const now = useNow();
  const replica = useReplica();
  const { completeSession, completionSheet } = useSessionCompletion();
  const isToday = day.date === display.today;
  const highlightedSession = isToday ? findCurrentOrNextSession(day.entries, now) : undefined;

  function renderEntry(entry: ScheduleEntry): ReactElement {
    const { session } = entry;
    const isHighlighted = session === highlightedSession;
    const canComplete = isToday && session.status === 'scheduled' && session.startsAt <= now;
    return (
      <TimelineRow
        key={session.id}
        onLayout={isHighlighted ? onHighlightedLayout : undefined}
        label={
          <EntryLabel entry={entry} countdownText={isHighlighted ? formatTimeUntil(session.startsAt, now) : null} />
        }
      >
        <SessionCard
          session={session}
          student={replica.getRow('students', session.studentId)}
          timeText={describeEntryTime(entry, display)}
          isHighlighted={isHighlighted}
          nextSteps={isHighlighted ? findPreviousRecord(replica, session)?.record.nextSteps : null}
          onComplete={canComplete ? () => completeSession(session) : undefined}
        />
      </TimelineRow>
    );
  }

  return (
    <>
      {day.entries.filter(({ session }) => session.startsAt <= now).map(renderEntry)}
      {isToday && (
        <TimelineRow
          label={
            <Text variant="chip" color="error">
              {formatInstantTime(now, display)}
            </Text>
          }
        >
          <NowLine />
        </TimelineRow>
      )}
      {day.entries.filter(({ session }) => session.startsAt > now).map(renderEntry)}
      {completionSheet}
    </>
  );
}

function EntryLabel({ entry, countdownText }: { entry: ScheduleEntry; countdownText: string | null }): ReactElement {
  const display = useDisplay();
  const { session, isContinuation, startMinute, endMinute } = entry;
  const detailText = countdownText ?? `${session.durationMin} min`;
  return (
    <View accessible style={styles.label}>
      <Text variant="label">{isContinuation ? 'Until' : formatMinuteOfDay(startMinute, display)}</Text>
      <Text
        variant={countdownText ? 'secondaryStrong' : 'secondary'}
        color={countdownText ? 'primary' : 'onSurfaceVariant'}
      >
        {isContinuation ? formatMinuteOfDay(endMinute, display) : detailText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ label: { paddingTop: SPACING.md } });
