import * as domain from '@tutor/domain';
import { getOptionalRow, getRow, getRows } from '../../database/read-rows';
import { saveChanges } from '../../database/save-changes';
import type { WriteTransaction } from '../../database/write-transaction';
import { getPackageToLink, listNearbySessions, listSessionsNearTimings } from './repository';

export async function createSession(transaction: WriteTransaction, input: domain.CreateSessionInput): Promise<void> {
  const changes = domain.createSession({
    input,
    sessionPackage: await getPackageToLink(transaction, input),
    nearbySessions: await listNearbySessions(transaction, input),
  });
  await saveChanges(transaction, changes);
}

export async function updateSession(
  transaction: WriteTransaction,
  id: string,
  input: domain.UpdateSessionInput,
): Promise<void> {
  const session = await getRow(transaction, 'sessions', id);
  const nextSession = domain.mergeSessionInput(session, input);
  const changes = domain.updateSession({
    session,
    input,
    previousPackage: await getOptionalRow(transaction, 'packages', session.packageId),
    nextPackage: await getPackageToLink(transaction, nextSession),
    nearbySessions: await listNearbySessions(transaction, nextSession),
    timeZone: transaction.timeZone,
  });
  await saveChanges(transaction, changes);
}

export async function setSessionStatus(
  transaction: WriteTransaction,
  id: string,
  input: domain.SessionStatusInput,
): Promise<void> {
  const session = await getRow(transaction, 'sessions', id);
  const changes = domain.setSessionStatus({
    session,
    input,
    student: await getRow(transaction, 'students', session.studentId),
    sessionPackage: await getOptionalRow(transaction, 'packages', session.packageId),
    nearbySessions: session.status === 'cancelled' ? await listNearbySessions(transaction, session) : [],
    timeZone: transaction.timeZone,
  });
  await saveChanges(transaction, changes);
}

export async function cancelSessions(transaction: WriteTransaction, input: domain.CancelSessionsInput): Promise<void> {
  const sessions = await getRows(transaction, 'sessions', input.sessionIds);
  await saveChanges(transaction, domain.cancelSessions({ sessions, reason: input.reason }));
}

export async function reopenSessions(transaction: WriteTransaction, input: domain.ReopenSessionsInput): Promise<void> {
  const sessions = await getRows(transaction, 'sessions', input.sessionIds);
  const changes = domain.reopenSessions({
    sessions,
    nearbySessions: await listSessionsNearTimings(transaction, sessions),
    confirmedOverlapIds: input.confirmedOverlapIds,
  });
  await saveChanges(transaction, changes);
}
