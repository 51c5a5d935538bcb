import * as domain from '@tutor/domain';
import { getRows } from '../../database/read-rows';
import { saveChanges } from '../../database/save-changes';
import type { WriteTransaction } from '../../database/write-transaction';
import { getPackageToLink, listSessionsNearTimings } from '../sessions/repository';

export async function createSeries(transaction: WriteTransaction, input: domain.CreateSeriesInput): Promise<void> {
  const timings = input.occurrences.map(({ startsAt }) => ({ startsAt, durationMin: input.durationMin }));
  const changes = domain.createSeries({
    input,
    sessionPackage: await getPackageToLink(transaction, input),
    nearbySessions: await listSessionsNearTimings(transaction, timings),
  });
  await saveChanges(transaction, changes);
}

export async function updateSeries(
  transaction: WriteTransaction,
  seriesId: string,
  input: domain.UpdateSeriesInput,
): Promise<void> {
  const sessionIds = input.occurrences.map(({ id }) => id);
  const sessions = await getRows(transaction, 'sessions', sessionIds);
  const unrelatedSession = sessions.find((session) => session.seriesId !== seriesId);
  if (unrelatedSession) {
    throw new domain.DomainError('not_found', `series ${seriesId} has no session with id ${unrelatedSession.id}`);
  }
  const nextSessions = sessions.map((session) => domain.mergeSeriesInput(session, input));
  const changes = domain.updateSeries({
    sessions,
    input,
    nextPackage: await getPackageToLink(transaction, input),
    nearbySessions: await listSessionsNearTimings(transaction, nextSessions),
  });
  await saveChanges(transaction, changes);
}
