import { formatCount, type Session } from '@tutor/domain';
import { useState, type ReactElement } from 'react';
import { Column, SegmentedControl, Text } from '../../../ui';
import { useDisplay, useReplica } from '../../../workspace';
import { listFollowingSessions } from '../../session-series/selectors';
import { SERIES_SCOPE_LABELS, type SeriesScope } from '../../session-series/series-text';
import { CancelReasonSheet } from '../cancel-reason-sheet';
import { formatSessionTiming } from '../session-text';
import { useCancelSessions } from '../use-cancel-sessions';
import { useSessionStatus, type StatusChange } from '../use-session-status';
import { CreditSwitch } from './credit-switch';

const SCOPE_OPTIONS = (['single', 'following'] as const).map((value) => ({ value, label: SERIES_SCOPE_LABELS[value] }));

export function CancelSessionSheet(props: { session: Session; onClose: () => void }): ReactElement {
  // Read once, so that a retry after a partly saved cancellation has the same options and the same Undo.
  const [session] = useState(props.session);
  const replica = useReplica();
  const display = useDisplay();
  const { saveStatus } = useSessionStatus();
  const cancelSessions = useCancelSessions();
  const [scope, setScope] = useState<SeriesScope>('single');
  const [consumeCredit, setConsumeCredit] = useState(false);
  const { status, creditUsed } = session;
  const followingSessions = status === 'scheduled' ? listFollowingSessions(replica, session) : [];
  const countText = formatCount(followingSessions.length + 1, 'session');

  async function saveCancellation(reason: string): Promise<StatusChange | null> {
    const sessionChange = await saveStatus(session, { status: 'cancelled', reason, consumeCredit });
    if (!sessionChange || scope === 'single') return sessionChange;
    const followingChange = await cancelSessions(followingSessions, reason);
    return {
      message: `${countText} cancelled`,
      async undoChange() {
        await sessionChange.undoChange();
        await followingChange.undoChange();
      },
    };
  }

  const summary = (
    <Column gap="md">
      <Text color="onSurfaceVariant">
        {replica.getRow('students', session.studentId).name} · {formatSessionTiming(session, display)}
        {creditUsed && '\nIts credit goes back to the package.'}
      </Text>
      {followingSessions.length > 0 && <SegmentedControl options={SCOPE_OPTIONS} value={scope} onChange={setScope} />}
    </Column>
  );
  return (
    <CancelReasonSheet
      title="Cancel session"
      summary={summary}
      submitLabel={scope === 'single' ? 'Cancel this session' : `Cancel ${countText}`}
      onSubmit={saveCancellation}
      onClose={props.onClose}
    >
      {status === 'scheduled' && (
        <CreditSwitch
          session={session}
          subtitle={scope === 'single' ? 'For a late cancellation' : 'For this session only'}
          value={consumeCredit}
          onChange={setConsumeCredit}
        />
      )}
    </CancelReasonSheet>
  );
}
