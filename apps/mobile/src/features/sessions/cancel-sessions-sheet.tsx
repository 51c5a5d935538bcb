import { formatCount, type Session } from '@tutor/domain';
import { useState, type ReactElement } from 'react';
import { Avatar, ListRow, RowGroup, Text } from '../../ui';
import { useDisplay, useReplica } from '../../workspace';
import { CancelReasonSheet } from './cancel-reason-sheet';
import { formatSessionTiming } from './session-text';
import { useCancelSessions } from './use-cancel-sessions';

const PAGE_SIZE = 20;

type CancelSessionsSheetProps = {
  title: string;
  sessions: readonly Session[];
  defaultReason?: string;
  onClose: () => void;
};

/** Cancels several scheduled sessions with one reason. */
export function CancelSessionsSheet({ sessions, ...sheetProps }: CancelSessionsSheetProps): ReactElement {
  const replica = useReplica();
  const display = useDisplay();
  const cancelSessions = useCancelSessions();
  const [listedCount, setListedCount] = useState(PAGE_SIZE);
  const countText = formatCount(sessions.length, 'session');

  return (
    <CancelReasonSheet
      {...sheetProps}
      summary={<Text color="onSurfaceVariant">{countText} will be cancelled. No credits are used.</Text>}
      submitLabel={`Cancel ${countText}`}
      onSubmit={(reason) => cancelSessions(sessions, reason)}
    >
      <RowGroup>
        {sessions.slice(0, listedCount).map((session) => {
          const student = replica.getRow('students', session.studentId);
          return (
            <ListRow
              key={session.id}
              title={student.name}
              subtitle={formatSessionTiming(session, display)}
              leading={<Avatar person={student} size={36} />}
            />
          );
        })}
        {sessions.length > listedCount && (
          <ListRow
            title="Show more"
            color="primary"
            trailing={null}
            onPress={() => setListedCount(listedCount + PAGE_SIZE)}
          />
        )}
      </RowGroup>
    </CancelReasonSheet>
  );
}
