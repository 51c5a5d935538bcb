import type { Student } from '@tutor/domain';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useMemo, type ReactElement } from 'react';
import { Button, CardList, EmptyState } from '../../ui';
import { useNow, usePullToRefresh, useReplica } from '../../workspace';
import { getSessionGroup, listStudentSessions, type SessionGroup } from './selectors';
import { openNewSession } from './student-navigation';
import { StudentSessionRow } from './student-session-row';

const SESSION_GROUP_TITLES: Record<SessionGroup, string> = { upcoming: 'Upcoming', past: 'Past' };

export function StudentSessionsTab({ student, header }: { student: Student; header: ReactElement }): ReactElement {
  const replica = useReplica();
  const now = useNow();
  const pullToRefresh = usePullToRefresh();
  const sessions = useMemo(() => listStudentSessions(replica, student.id, now), [replica, student.id, now]);
  return (
    <CardList
      {...pullToRefresh}
      header={header}
      items={sessions}
      getKey={(session) => session.id}
      getSectionTitle={(session) => SESSION_GROUP_TITLES[getSessionGroup(session, now)]}
      renderItem={(session) => <StudentSessionRow session={session} />}
      emptyState={
        <EmptyState icon={CalendarPlus} title="No sessions yet" message="Upcoming and past sessions appear here.">
          {student.status !== 'archived' && (
            <Button compact label="Book a session" onPress={() => openNewSession(student)} />
          )}
        </EmptyState>
      }
    />
  );
}
