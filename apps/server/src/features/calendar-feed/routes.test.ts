import ICAL from 'ical.js';
import { createSession, createStudent, postOrThrow } from '../../../test/factories';
import { createRecord } from '../../../test/record-factories';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { createLogger } from '../../logger';
import { setAccountStatus } from '../professionals/commands';

const logLines = [];
const server = setUpTestServer(() => ({ logger: createLogger('debug', { write: (line) => logLines.push(line) }) }));

async function createSubscription(accountFields) {
  const client = await server.createClient(accountFields);
  const { body } = await client.put('/v1/calendar-feed');
  return { client, url: body.url };
}

async function fetchEvents(url) {
  const calendar = new ICAL.Component(ICAL.parse(await (await fetch(url)).text()));
  return calendar.getAllSubcomponents('vevent').map((component) => {
    const { uid, sequence, summary, location, startDate, endDate } = new ICAL.Event(component);
    const [start, end] = [startDate, endDate].map((time) => time.toJSDate().toISOString());
    return { uid, sequence, summary, location, start, end };
  });
}

describe('the link', () => {
  test('is off by default', async () => {
    const client = await server.createClient();

    expect((await client.get('/v1/calendar-feed')).body).toEqual({ url: null });
  });

  test('serves text/calendar without a sign-in', async () => {
    const { url } = await createSubscription();

    expect((await fetch(url)).headers.get('Content-Type')).toBe('text/calendar; charset=utf-8');
  });

  test('stays the same when the feed is turned on twice', async () => {
    const { client, url } = await createSubscription();

    expect((await client.put('/v1/calendar-feed')).body).toEqual({ url });
  });

  test('works only at its new address after being replaced', async () => {
    const { client, url } = await createSubscription();

    const { body } = await client.post('/v1/calendar-feed/replace');

    expect([(await fetch(url)).status, (await fetch(body.url)).status]).toEqual([404, 200]);
  });

  test('answers 404 after being turned off', async () => {
    const { client, url } = await createSubscription();

    await client.delete('/v1/calendar-feed');

    expect((await fetch(url)).status).toBe(404);
  });

  test.each(['rejected', 'suspended'])('answers 404 while the account is %s', async (status) => {
    const { client, url } = await createSubscription();

    await setAccountStatus(server.services, client.professionalId, status, 'Under review');

    expect((await fetch(url)).status).toBe(404);
  });

  test('never has its token logged', async () => {
    const { url } = await createSubscription();

    await Promise.all([fetch(url), fetch(`${url}/unknown`)]);

    expect(logLines.join()).not.toContain(url.split('/').at(-2));
  });
});

describe('the calendar', () => {
  test('has the instants of a 16:00 New York session on both sides of a DST change', async () => {
    const { client, url } = await createSubscription({ timezone: 'America/New_York' });
    await createSession(client, { startsAt: '2027-03-09T16:00:00-05:00' });
    await createSession(client, { startsAt: '2027-03-16T16:00:00-04:00' });

    expect(await fetchEvents(url)).toMatchObject([
      { start: '2027-03-09T21:00:00.000Z', end: '2027-03-09T22:00:00.000Z' },
      { start: '2027-03-16T20:00:00.000Z', end: '2027-03-16T21:00:00.000Z' },
    ]);
  });

  test('keeps the UID of a moved session', async () => {
    const { client, url } = await createSubscription();
    const session = await createSession(client);
    const [{ uid }] = await fetchEvents(url);

    await client.patch(`/v1/sessions/${session.id}`, { startsAt: '2027-03-16T20:00:00.000Z' });

    expect(await fetchEvents(url)).toMatchObject([{ uid, start: '2027-03-16T20:00:00.000Z' }]);
  });

  test.each([
    ['the session moves', ({ id }) => `/v1/sessions/${id}`, { startsAt: '2027-01-13T10:00:00.000Z' }],
    ['the student is renamed', ({ studentId }) => `/v1/students/${studentId}`, { name: 'Mia Reyes' }],
  ])('increases SEQUENCE when %s', async (_description, getPath, fields) => {
    const { client, url } = await createSubscription();
    const session = await createSession(client);
    const [{ sequence }] = await fetchEvents(url);

    await client.patch(getPath(session), fields);

    expect((await fetchEvents(url))[0].sequence).toBeGreaterThan(sequence);
  });

  test('leaves out a cancelled session', async () => {
    const { client, url } = await createSubscription();
    const session = await createSession(client);

    await postOrThrow(client, `/v1/sessions/${session.id}/cancel`, { reason: 'Rain' });

    expect(await fetchEvents(url)).toEqual([]);
  });

  test("leaves out another professional's session", async () => {
    const { url } = await createSubscription();

    await createSession(await server.createClient());

    expect(await fetchEvents(url)).toEqual([]);
  });

  test('contains no notes, records or contact details', async () => {
    const { client, url } = await createSubscription();
    const student = await createStudent(client, { notes: 'secret', goals: 'secret', email: 'secret@example.com' });
    const { id: sessionId } = await createSession(client, { studentId: student.id });
    await createRecord(client, { sessionId, summary: 'secret' });

    expect(await (await fetch(url)).text()).not.toContain('secret');
  });

  test('folds a long location into lines of at most 75 bytes', async () => {
    const { client, url } = await createSubscription();
    await createSession(client, { location: 'é'.repeat(60) });

    const lines = (await (await fetch(url)).text()).split('\r\n');

    expect(Math.max(...lines.map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
  });

  test('keeps iCalendar syntax in a name and a location as text', async () => {
    const { client, url } = await createSubscription();
    const student = await createStudent(client, { name: 'Zoë\r\nEND:VEVENT\r\nBEGIN:VEVENT\u0007🎾' });
    await createSession(client, { studentId: student.id, location: 'Court 2, north; "A"\\n\nURL:x' });

    expect(await fetchEvents(url)).toMatchObject([
      { summary: 'Zoë END:VEVENT BEGIN:VEVENT 🎾 · Private lesson', location: 'Court 2, north; "A"\\n URL:x' },
    ]);
  });
});
