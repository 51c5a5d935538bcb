import { buildPackage, buildSession } from '../../test/builders';
import { getDueExpiryNotice, getDueLastCreditNotice, getDueReminder } from './notification-content';

const buildContext = (now) => ({ studentName: 'Mia Torres', now, timeZone: 'America/New_York' });

test.each([
  ['2027-01-12T08:59:00.000Z', undefined],
  ['2027-01-12T09:00:00.400Z', 'Mia Torres in 1 hour'],
  ['2027-01-12T09:35:00.000Z', 'Mia Torres in 25 minutes'],
  ['2027-01-12T10:00:00.000Z', undefined],
])('at %s the reminder of a 10:00 session has the title %s', (now, expected) => {
  expect(getDueReminder(buildSession(), buildContext(now))?.title).toBe(expected);
});

test('a reminder does not contain the meeting link', () => {
  const session = buildSession({ location: 'https://meet.example.com/secret' });

  expect(getDueReminder(session, buildContext('2027-01-12T09:00:00.000Z')).body).toBe('Private lesson · Online');
});

test.each([
  ['at 08:59 local time, 7 days before', {}, '2027-03-24T12:59:00.000Z', undefined],
  ['at 09:00 local time, 7 days before', {}, '2027-03-24T13:00:00.000Z', "Mia Torres's package expires Mar\u00a031"],
  ['once exhausted', { usedSessions: 10 }, '2027-03-24T13:00:00.000Z', undefined],
  ['when created in its last week', { createdAt: '2027-03-26T12:00:00.000Z' }, '2027-03-26T14:00:00.000Z', undefined],
  ['after expiry', {}, '2027-04-01T13:00:00.000Z', undefined],
])('evaluates the expiry notice %s', (_description, fields, now, expected) => {
  expect(getDueExpiryNotice(buildPackage(fields), buildContext(now))?.title).toBe(expected);
});

test.each([
  [{ usedSessions: 9 }, 'Mia Torres has 1 session left'],
  [{ usedSessions: 8 }, undefined],
  [{ usedSessions: 9, initialUsedSessions: 9 }, undefined],
  [{ totalSessions: 1 }, undefined],
  [{ usedSessions: 9, cancelled: true }, undefined],
])('evaluates the last-credit notice for %j', (fields, expected) => {
  expect(getDueLastCreditNotice(buildPackage(fields), buildContext('2027-01-12T09:00:00.000Z'))?.title).toBe(expected);
});
