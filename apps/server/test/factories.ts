import { randomUUID } from 'node:crypto';

/** Posts `body` and returns it. Throws when the server refuses it, so a broken arrange step fails at its cause. */
export async function postOrThrow(client, path, body = {}) {
  const response = await client.post(path, body);
  if (response.status >= 300) throw new Error(`POST ${path} answered ${JSON.stringify(response.body)}`);
  return body;
}

export function createStudent(client, fields = {}) {
  return postOrThrow(client, '/v1/students', { id: randomUUID(), name: 'Mia Torres', ...fields });
}

export async function buildPackageBody(client, fields = {}) {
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

export async function createPackage(client, fields) {
  return postOrThrow(client, '/v1/packages', await buildPackageBody(client, fields));
}

export async function buildSessionBody(client, { sessionPackage, ...fields } = {}) {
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

export async function createSession(client, fields) {
  return postOrThrow(client, '/v1/sessions', await buildSessionBody(client, fields));
}

export async function createCompletedSession(client, fields) {
  const session = await createSession(client, fields);
  await postOrThrow(client, `/v1/sessions/${session.id}/complete`);
  return session;
}

export async function fetchRows(client, table) {
  const rows = [];
  let page = { cursor: '', hasMore: true };
  while (page.hasMore) {
    page = (await client.get(`/v1/sync?cursor=${page.cursor}`)).body;
    rows.push(...page.rows[table]);
  }
  return rows;
}

export async function fetchRow(client, table, id) {
  return (await fetchRows(client, table)).find((row) => row.id === id);
}
