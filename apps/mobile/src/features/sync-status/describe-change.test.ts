import { randomUUID } from 'node:crypto';
import { startHeadlessPhone } from '../../../test/sync/headless-phone';
import { setUpSyncServer } from '../../../test/sync/set-up-sync-server';
import { MUTATION_DEFINITIONS } from '../mutation-definitions';
import { describeChange } from './describe-change';

const DISPLAY = { timeZone: 'UTC', today: '2027-01-12', uses24HourClock: true };
const [studentId, packageId, sessionId, seriesId, occurrenceId, videoId, id] = Array.from({ length: 7 }, () =>
  randomUUID(),
);
const booking = { studentId, durationMin: 60, type: 'Lesson' };
const terms = { totalSessions: 10, startsOn: '2027-01-01', validityDays: 31, price: '450.50', currency: 'EUR' };

/** Each entry is queued on top of the entries before it. */
const CASES = [
  ['student.create', { id: studentId, name: 'Mia' }, 'Name: Mia; Status: Invited'],
  ['student.update', { id: studentId, level: 'Advanced' }, 'Mia; Level: Advanced'],
  ['student.import', { students: [{ id, name: 'Noah', status: 'active' }] }, 'Name: Noah; Status: Active'],
  [
    'package.create',
    { ...terms, id: packageId, studentId, name: 'Pack' },
    'Name: Pack; Student: Mia; Sessions: 10; Already used: 0; Price: €450.50; Currency: EUR; Starts: Fri, Jan 1; Expires: Sun, Jan 31',
  ],
  ['package.update', { id: packageId, price: '400.00' }, 'Pack · Mia; Price: €400'],
  [
    'payment.create',
    { id, packageId, amount: '50.00', paidOn: '2027-01-12', method: 'bank_transfer' },
    'Package: Pack; Amount: €50; Paid: Tue, Jan 12; Method: Bank transfer',
  ],
  ['payment.update', { id, packageId, amount: '60.00' }, 'Pack · €50; Amount: €60'],
  ['payment.delete', { id }, 'Pack · €60'],
  [
    'session.create',
    { ...booking, id: sessionId, packageId, startsAt: '2027-01-12T10:00:00.000Z' },
    'Student: Mia; Status: Scheduled; Start: Today, 10:00; Length: 60 min; Type: Lesson; Package: Pack',
  ],
  ['session.update', { id: sessionId, location: 'Court 2' }, 'Mia · Today, 10:00; Location: Court 2'],
  [
    'session.cancelMany',
    { sessionIds: [sessionId], reason: 'Rain' },
    'Mia · Today, 10:00; Status: Cancelled; Reason: Rain',
  ],
  ['session.reopenMany', { sessionIds: [sessionId] }, 'Mia · Today, 10:00; Status: Scheduled; Reason: None'],
  [
    'session.setStatus',
    { id: sessionId, status: 'no_show' },
    'Mia · Today, 10:00; Status: No-show; Uses a credit: Yes',
  ],
  ['package.cancel', { id: packageId }, 'Pack · Mia'],
  [
    'series.create',
    { ...booking, id: seriesId, occurrences: [{ id: occurrenceId, startsAt: '2027-01-13T10:00:00.000Z' }] },
    'Student: Mia; Status: Scheduled; Start: Tomorrow, 10:00; Length: 60 min; Type: Lesson',
  ],
  [
    'series.update',
    { seriesId, occurrences: [{ id: occurrenceId }], durationMin: 45 },
    'Mia · Tomorrow, 10:00; Length: 45 min',
  ],
  [
    'availabilitySlot.createMany',
    { slots: [{ id, weekday: 0, startTime: '09:00', endTime: '12:00' }] },
    'Day: Sunday; From: 09:00; Until: 12:00',
  ],
  ['availabilitySlot.update', { id, endTime: '13:00' }, 'Sunday · 09:00; Until: 13:00'],
  ['availabilitySlot.delete', { id }, 'Sunday · 09:00'],
  [
    'availabilityException.saveRange',
    { ids: [id], startDate: '2027-01-15', endDate: '2027-01-15', allDay: true },
    'Date: Fri, Jan 15; All day: Yes',
  ],
  ['availabilityException.deleteMany', { ids: [id] }, 'Fri, Jan 15'],
  [
    'sessionRecord.create',
    { id, sessionId, summary: 'Serves', private: true },
    'Session: Mia · Today, 10:00; Summary: Serves; Private: Yes',
  ],
  ['sessionRecord.update', { id, private: false }, 'Mia · Today, 10:00; Private: No'],
  ['sessionRecord.delete', { id }, 'Mia · Today, 10:00'],
  ['message.create', { id, studentId, kind: 'plan', body: 'Drills' }, 'Student: Mia; Kind: Plan; Message: Drills'],
  ['message.update', { id, kind: 'note' }, 'Mia · Drills; Kind: Note'],
  ['message.delete', { id }, 'Mia · Drills'],
  [
    'video.create',
    { id: videoId, studentId, durationS: 84, sizeBytes: 1, recordedAt: '2027-01-12T07:00:00.000Z' },
    'Student: Mia; Recorded: Today, 07:00; Length: 1:24',
  ],
  ['video.update', { id: videoId, studentId: id }, 'Mia · Today, 07:00; Student: Noah'],
  [
    'annotation.create',
    { id, videoId, atSeconds: 12.4, text: 'Toss' },
    'Video: Noah · Today, 07:00; At: 0:12; Note: Toss',
  ],
  ['annotation.update', { id, videoId, text: 'Grip' }, '0:12 · Toss; Note: Grip'],
  ['annotation.delete', { id }, '0:12 · Grip'],
  [
    'analysis.create',
    { id, videoId, title: 'Serve', summary: 'Late' },
    'Video: Noah · Today, 07:00; Title: Serve; Summary: Late',
  ],
  ['analysis.update', { id, videoId, summary: 'Early' }, 'Serve; Summary: Early'],
  ['analysis.delete', { id }, 'Serve'],
  ['video.delete', { id: videoId }, 'Noah · Today, 07:00'],
];

const server = setUpSyncServer();
const textsByType = {};
let phone;

function describeLastMutation() {
  const { replica } = phone.getEngine().replicaStore.getState();
  const [change] = phone.getQueueState().pendingMutations.at(-1).preview.changes;
  const { subject, fields } = describeChange(change, { replica, display: DISPLAY });
  return [subject, ...fields.map(({ label, value }) => `${label}: ${value}`)].filter(Boolean).join('; ');
}

beforeAll(async () => {
  phone = await startHeadlessPhone(await server.createClient());
  phone.network.setConnected(false);
  for (const [type, input] of CASES) {
    await phone.enqueueMutation(
      MUTATION_DEFINITIONS.find((definition) => definition.type === type),
      input,
    );
    textsByType[type] = describeLastMutation();
  }
});
afterAll(() => phone.stopApp());

test.each(CASES)("describes %s in the user's words", (type, _input, expectedText) => {
  expect(textsByType[type]).toBe(expectedText);
});

test('only marking notifications read is described by its label alone', () => {
  expect(MUTATION_DEFINITIONS.map(({ type }) => type).filter((type) => !textsByType[type])).toEqual([
    'notification.markRead',
  ]);
});
