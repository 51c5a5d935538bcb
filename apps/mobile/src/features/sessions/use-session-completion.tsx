import { formatWeekdayDate, getLocalDate, type Session } from '@tutor/domain';
import { useState, type ReactElement } from 'react';
import { useOverlays } from '../../ui';
import { useDisplay } from '../../workspace';
import { SessionCompletionSheet } from './completion/session-completion-sheet';
import { useSessionStatus, type StatusChange } from './use-session-status';

type SessionCompletion = {
  completeSession: (session: Session) => void;
  /** Render it in a component that stays mounted after the session is completed. */
  completionSheet: ReactElement | null;
};

export function useSessionCompletion(): SessionCompletion {
  const { today, timeZone } = useDisplay();
  const { requestConfirmation, runAction } = useOverlays();
  const { saveStatus } = useSessionStatus();
  const [completion, setCompletion] = useState<(StatusChange & { sessionId: string }) | null>(null);

  async function confirmEarlyCompletion(session: Session): Promise<boolean> {
    const date = getLocalDate(session.startsAt, timeZone);
    if (date <= today) return true;
    return requestConfirmation({
      title: 'Complete a future session?',
      message: `This session isn't until ${formatWeekdayDate(date, today)}.`,
      confirmLabel: 'Complete it now',
      cancelLabel: 'Not yet',
    });
  }

  async function saveCompletion(session: Session): Promise<void> {
    if (!(await confirmEarlyCompletion(session))) return;
    const change = await saveStatus(session, { status: 'completed' });
    if (!change) return;
    setCompletion({ ...change, sessionId: session.id });
  }

  return {
    completeSession: (session) => runAction(() => saveCompletion(session)),
    completionSheet: completion && (
      <SessionCompletionSheet
        sessionId={completion.sessionId}
        onUndo={() => {
          setCompletion(null);
          runAction(completion.undoChange);
        }}
        onClose={() => setCompletion(null)}
      />
    ),
  };
}
