import { formatCount, formatRelativeInstant, type Session } from '@tutor/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Avatar, ListRow, RowGroup, Section, SwitchRow } from '../../ui';
import { useDisplay, useReplica } from '../../workspace';

const MAX_LISTED_SESSION_COUNT = 30;

type AffectedSessionsSectionProps = {
  sessions: readonly Session[];
  /** False while the form has unsaved content, because saving a moved session closes this screen too. */
  canOpenSessions: boolean;
  shouldCancel: boolean;
  onShouldCancelChange: (shouldCancel: boolean) => void;
};

export function AffectedSessionsSection(props: AffectedSessionsSectionProps): ReactElement {
  const { sessions, canOpenSessions, shouldCancel, onShouldCancelChange } = props;
  const replica = useReplica();
  const display = useDisplay();
  const rescheduleHint = canOpenSessions ? 'Or tap a session to move it.' : 'Leave this off to move sessions later.';
  const unlistedCount = sessions.length - MAX_LISTED_SESSION_COUNT;

  return (
    <Section title={`${formatCount(sessions.length, 'session')} affected`}>
      <RowGroup>
        <SwitchRow
          title={sessions.length === 1 ? 'Cancel this session' : 'Cancel these sessions'}
          subtitle={shouldCancel ? "You'll choose the reason after saving." : rescheduleHint}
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
              onPress={canOpenSessions ? () => router.push(`/sessions/${session.id}/edit`) : undefined}
            />
          );
        })}
        {unlistedCount > 0 && <ListRow title={`And ${unlistedCount} more`} color="onSurfaceVariant" />}
      </RowGroup>
    </Section>
  );
}
