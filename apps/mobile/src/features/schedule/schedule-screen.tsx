import { formatInstantTime, getDayInterval } from '@tutor/domain';
import type { ReactElement } from 'react';
import { CardList, ListRow, Screen, TabHeader } from '../../ui';
import { useDisplay, useReplica } from '../../workspace';
import { listSessionsStartingInInterval } from '../sessions/selectors';
import { SessionStatusChip } from '../sessions/session-status-chip';

export function ScheduleScreen(): ReactElement {
  const replica = useReplica();
  const display = useDisplay();
  return (
    <Screen scrollable={false} header={<TabHeader title="Today" />}>
      <CardList
        items={listSessionsStartingInInterval(replica, getDayInterval(display.today, display.timeZone))}
        getKey={(session) => session.id}
        renderItem={(session) => (
          <ListRow
            title={replica.getRow('students', session.studentId).name}
            subtitle={formatInstantTime(session.startsAt, display)}
            trailing={<SessionStatusChip status={session.status} />}
          />
        )}
      />
    </Screen>
  );
}
