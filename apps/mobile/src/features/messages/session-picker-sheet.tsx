import { formatRelativeInstant, getDayInterval, STATUS_LABELS } from '@tutor/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { EmptyState, SegmentedControl } from '../../ui';
import { useDisplay, useReplica } from '../../workspace';
import { sortSessions } from '../sessions/selectors';
import { LinkPickerSheet, type LinkPickerProps } from './link-picker-sheet';

const PERIOD_OPTIONS = [
  { value: 'recent', label: 'Recent' },
  { value: 'upcoming', label: 'Upcoming' },
] as const;

export function SessionPickerSheet({ studentId, ...pickerProps }: LinkPickerProps): ReactElement {
  const display = useDisplay();
  const sessions = sortSessions(useReplica().listRowsByField('sessions', 'studentId', studentId));
  const endOfToday = getDayInterval(display.today, display.timeZone).end;
  const sessionsByPeriod = {
    recent: sessions.filter(({ startsAt }) => startsAt < endOfToday).reverse(),
    upcoming: sessions.filter(({ startsAt }) => startsAt >= endOfToday),
  };
  const isSelectionUpcoming = sessionsByPeriod.upcoming.some(({ id }) => id === pickerProps.selectedId);
  const [period, setPeriod] = useState<keyof typeof sessionsByPeriod>(
    isSelectionUpcoming || sessionsByPeriod.recent.length === 0 ? 'upcoming' : 'recent',
  );

  return (
    <LinkPickerSheet
      {...pickerProps}
      title="Choose a session"
      icon={Calendar}
      rows={sessionsByPeriod[period]}
      describeRow={({ startsAt, type, status }) => ({
        title: formatRelativeInstant(startsAt, display),
        subtitle: `${type} · ${STATUS_LABELS[status]}`,
      })}
      filter={<SegmentedControl options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />}
      emptyState={
        <EmptyState
          icon={Calendar}
          tone="neutral"
          title={`No ${period} sessions`}
          message="Sessions you book for this student appear here."
        />
      }
    />
  );
}
