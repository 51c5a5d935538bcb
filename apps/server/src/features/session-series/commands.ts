import * as domain from '@tutor/domain';
import { getOptionalRow, getRows } from '../../database/read-rows';
import { saveChanges } from '../../database/save-changes';
import type { WriteTransaction } from '../../database/write-transaction';
import { listSessionsNearTimings } from '../sessions/repository';

export async function createSeries(transaction: WriteTransaction, input: domain.CreateSeriesInput): Promise<void> {
  const timings = input.occurrences.map(({ startsAt }) => ({ startsAt, durationMin: input.durationMin }));
  const changes = domain.createSeries({
    input,
    sessionPackage: await getOptionalRow(transaction, 'packages', input.packageId),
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
    const message = `must belong to series ${seriesId}, received ${unrelatedSession.id}`;
    throw domain.createInvalidInputError('occurrences', message);
  }
  const nextSessions = sessions.map((session) => domain.mergeSeriesInput(session, input));
  const changes = domain.updateSeries({
    sessions,
    input,
    nextPackage: await getOptionalRow(transaction, 'packages', input.packageId),
    nearbySessions: await listSessionsNearTimings(transaction, nextSessions),
  });
  await saveChanges(transaction, changes);
}
