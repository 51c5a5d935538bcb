import {
  formatLocalDate,
  getLocalDate,
  type DisplayContext,
  type Instant,
  type Session,
  type Student,
} from '@tutor/domain';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useMemo, useState } from 'react';
import { Button, EmptyState } from '../../ui';
import { useDisplay, useNow, useReplica } from '../../workspace';
import type { ProfileTab } from './profile-list';
import { getSessionGroup, listStudentSessions, type SessionGroup } from './selectors';
import { openNewSession } from './student-navigation';
import { StudentSessionRow } from './student-session-row';

const COLLAPSED_UPCOMING_COUNT = 3;

type ListItem = { key: string } & (
  { group: SessionGroup; session: Session } | { group: 'upcoming'; hiddenCount: number }
);

/** Collapsing the later upcoming sessions keeps the past ones near the top when a whole term is booked. */
function buildListItems(sessions: readonly Session[], now: Instant, isExpanded: boolean): ListItem[] {
  const items: ListItem[] = sessions.map((session) => ({
    key: session.id,
    group: getSessionGroup(session, now),
    session,
  }));
  const hiddenCount = items.filter(({ group }) => group === 'upcoming').length - COLLAPSED_UPCOMING_COUNT;
  if (!isExpanded && hiddenCount > 1) {
    items.splice(COLLAPSED_UPCOMING_COUNT, hiddenCount, { key: 'expand', group: 'upcoming', hiddenCount });
  }
  return items;
}

function getSectionTitle(item: ListItem, { timeZone, today }: DisplayContext): string {
  if (item.group === 'upcoming') return 'Upcoming';
  const year = formatLocalDate(getLocalDate(item.session.startsAt, timeZone), 'YYYY');
  return today.startsWith(year) ? 'Past' : `Past · ${year}`;
}

export function useStudentSessionsTab(student: Student): ProfileTab<ListItem> {
  const replica = useReplica();
  const display = useDisplay();
  const now = useNow();
  const [isExpanded, setIsExpanded] = useState(false);
  const items = useMemo(
    () => buildListItems(listStudentSessions(replica, student.id, now), now, isExpanded),
    [replica, student.id, now, isExpanded],
  );

  return {
    items,
    getKey: ({ key }) => key,
    getSectionTitle: (item) => getSectionTitle(item, display),
    renderItem: (item) =>
      'session' in item ? (
        <StudentSessionRow session={item.session} />
      ) : (
        <Button compact variant="text" label={`Show ${item.hiddenCount} more`} onPress={() => setIsExpanded(true)} />
      ),
    emptyState: (
      <EmptyState icon={CalendarPlus} title="No sessions yet" message="Upcoming and past sessions appear here.">
        {student.status !== 'archived' && (
          <Button compact label="Book a session" onPress={() => openNewSession(student)} />
        )}
      </EmptyState>
    ),
  };
}
