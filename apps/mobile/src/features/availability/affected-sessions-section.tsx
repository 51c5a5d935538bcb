import { formatCount, formatRelativeInstant, type Session } from '@tutor/domain';
import type { ReactElement } from 'react';
import { Avatar, ListRow, RowGroup, Section, SwitchRow } from '../../ui';
import { useDisplay, useReplica } from '../../workspace';

const MAX_LISTED_SESSION_COUNT = 30;

type AffectedSessionsSectionProps = {
  sessions: readonly Session[];
  shouldCancel: boolean;
  onShouldCancelChange: (shouldCancel: boolean) => void;
};

export function AffectedSessionsSection(props: AffectedSessionsSectionProps): ReactElement {
  const { sessions, shouldCancel, onShouldCancelChange } = props;
  const replica = useReplica();
  const display = useDisplay();
  const unlistedCount = sessions.length - MAX_LISTED_SESSION_COUNT;

  return (
    <Section title={`${formatCount(sessions.length, 'session')} affected`}>
      <RowGroup>
        <SwitchRow
          title={sessions.length === 1 ? 'Cancel this session' : 'Cancel these sessions'}
          subtitle={shouldCancel ? "You'll choose the reason after saving." : 'Leave this off to reschedule instead.'}
          value={shouldCancel}
          onChange={onShouldCancelChange}
        />
        {sessions.slice(0, MAX_LISTED_SESSION_COUNT).map((session) => {
          const student = replica.getRow('students', session.studentId);
          return (
            <ListRow
              key={session.id}
              title={student.name}
              subtitle={formatRelativeInstant(session.startsAt, display)}
              leading={<Avatar person={student} size={36} />}
            />
          );
        })}
        {unlistedCount > 0 && <ListRow title={`And ${unlistedCount} more`} color="onSurfaceVariant" />}
      </RowGroup>
    </Section>
  );
}
