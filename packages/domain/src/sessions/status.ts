import type { SessionPackage } from '../session-packages';
import type { Student } from '../students';
import { updateRow, updateRowAsSideEffect, type RowChange } from '../sync';
import { assertOverlapsConfirmed } from './overlap';
import type { Session, SessionStatusInput } from './session';
import { addUsedSessions, hasUsableCredit } from './session-credit';

type SetSessionStatusParameters = {
  session: Session;
  input: SessionStatusInput;
  student: Student;
  sessionPackage: SessionPackage | null;
  /** Read only when `session` is cancelled: restoring it repeats the overlap check. */
  nearbySessions: readonly Session[];
  timeZone: string;
};

/** Any status can follow any other. Without a usable credit the status still changes, and `creditUsed` is false. */
export function setSessionStatus(parameters: SetSessionStatusParameters): RowChange[] {
  const { session, input, student, sessionPackage, nearbySessions, timeZone } = parameters;
  if (session.status === 'cancelled' && input.status !== 'cancelled') {
    assertOverlapsConfirmed(session, nearbySessions, input.confirmedOverlapIds);
  }
  const creditUsed =
    needsCredit(session, input) && (session.creditUsed || hasUsableCredit(sessionPackage, session, timeZone));
  const cancelReason = input.status === 'cancelled' ? input.reason : null;
  const activatesStudent = input.status === 'completed' && student.status === 'invited';
  return [
    ...updateRow('sessions', session, { status: input.status, cancelReason, creditUsed }),
    ...addUsedSessions(sessionPackage, Number(creditUsed) - Number(session.creditUsed)),
    ...(activatesStudent ? updateRowAsSideEffect('students', student, { status: 'active' }) : []),
  ];
}

function needsCredit(session: Session, input: SessionStatusInput): boolean {
  switch (input.status) {
    case 'scheduled':
      return false;
    case 'completed':
      return true;
    case 'no_show':
      return input.consumeCredit ?? true;
    case 'cancelled':
      return session.status !== 'completed' && (input.consumeCredit ?? false);
  }
}

export type CancelSessionsInput = { sessionIds: string[]; reason: string };

/** Cancels those of `sessions` that are still scheduled. They hold no credit, so no package changes. */
export function cancelSessions({ sessions, reason }: { sessions: readonly Session[]; reason: string }): RowChange[] {
  return sessions
    .filter((session) => session.status === 'scheduled')
    .flatMap((session) => updateRow('sessions', session, { status: 'cancelled', cancelReason: reason }));
}
