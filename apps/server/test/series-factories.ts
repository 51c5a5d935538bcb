import { randomUUID } from 'node:crypto';
import { addDays } from '@tutor/domain';
import { buildSessionBody, fetchRows, postOrThrow } from './factories';

/** Builds a series on Tuesdays at 10:00 UTC from 12 January 2027. */
export async function buildSeriesBody(client, { sessionCount = 3, ...fields } = {}) {
  const { id, startsAt, ...details } = await buildSessionBody(client, fields);
  const occurrences = Array.from({ length: sessionCount }, (_, index) => ({
    id: randomUUID(),
    startsAt: `${addDays('2027-01-12', index * 7)}T10:00:00.000Z`,
  }));
  return { seriesId: randomUUID(), occurrences, ...details };
}

export async function createSeries(client, fields) {
  return postOrThrow(client, '/v1/session-series', await buildSeriesBody(client, fields));
}

/** Returns `field` of each of the account's sessions, in start order. */
export async function fetchSessionValues(client, field) {
  const sessions = await fetchRows(client, 'sessions');
  return sessions.sort((left, right) => left.startsAt.localeCompare(right.startsAt)).map((session) => session[field]);
}
