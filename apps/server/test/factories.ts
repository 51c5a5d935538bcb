import { randomUUID } from 'node:crypto';
import type { PullResponse, TableName } from '@tutor/domain';
import type { TestClient } from './http-client';

export type Fields = Record<string, unknown>;
type SessionFields = Fields & { sessionPackage?: { id: string; studentId: string } };

/** Posts `body` and returns it. Throws when the server refuses it, so a broken arrange step fails at its cause. */
export async function postOrThrow<Body>(client: TestClient, path: string, body = {} as Body) {
  const response = await client.post(path, body);
  if (response.status >= 300) throw new Error(`POST ${path} answered ${JSON.stringify(response.body)}`);
  return body;
}

export function createStudent(client: TestClient, fields: Fields = {}) {
  return postOrThrow(client, '/v1/students', { id: randomUUID(), name: 'Mia Torres', ...fields });
}

export async function buildPackageBody(client: TestClient, fields: Fields = {}) {
  return {
    id: randomUUID(),
    studentId: fields.studentId ?? (await createStudent(client)).id,
    name: 'Winter 10-pack',
    totalSessions: 10,
    startsOn: '2027-01-01',
    validityDays: 90,
    price: '550.00',
    currency: 'USD',
    ...fields,
  };
}

export async function createPackage(client: TestClient, fields?: Fields) {
  return postOrThrow(client, '/v1/packages', await buildPackageBody(client, fields));
}

export async function buildSessionBody(client: TestClient, { sessionPackage, ...fields }: SessionFields = {}) {
  return {
    id: randomUUID(),
    studentId: fields.studentId ?? sessionPackage?.studentId ?? (await createStudent(client)).id,
    packageId: sessionPackage?.id,
    startsAt: '2027-01-12T10:00:00.000Z',
    durationMin: 60,
    type: 'Private lesson',
    ...fields,
  };
}

export async function createSession(client: TestClient, fields?: Fields) {
  return postOrThrow(client, '/v1/sessions', await buildSessionBody(client, fields));
}

export async function createCompletedSession(client: TestClient, fields?: Fields) {
  const session = await createSession(client, fields);
  await postOrThrow(client, `/v1/sessions/${session.id}/complete`);
  return session;
}

export async function fetchRows(client: TestClient, table: TableName) {
  const rows = [];
  for (let cursor = ''; ;) {
    const page: PullResponse = (await client.get(`/v1/sync?cursor=${cursor}`)).body;
    rows.push(...page.rows[table]);
    if (!page.hasMore) return rows;
    cursor = page.cursor;
  }
}

export async function fetchRow(client: TestClient, table: TableName, id: string) {
  return (await fetchRows(client, table)).find((row) => row.id === id);
}
