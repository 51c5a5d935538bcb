import { buildSession, buildStudent } from '../../test/builders';
import { formatUpcomingSessions } from './upcoming-sessions';

function formatSessions(sessions) {
  const display = { timeZone: 'America/New_York', today: '2027-01-12', uses24HourClock: true };
  return formatUpcomingSessions({ student: buildStudent(), sessions, display, timeZoneLabel: 'New York' });
}

test("lists absolute dates and times in the professional's zone", () => {
  const sessions = [
    buildSession({ startsAt: '2027-01-12T19:00:00.000Z', location: 'Court 2' }),
    buildSession({ startsAt: '2027-01-14T01:00:00.000Z', durationMin: 30, type: 'Match review' }),
  ];

  expect(formatSessions(sessions)).toBe(
    `Upcoming sessions for Mia Torres

Tue, Jan 12, 14:00–15:00
Private lesson · Court 2

Wed, Jan 13, 20:00–20:30
Match review`,
  );
});

test('writes a type and location that every session shares once', () => {
  const sessions = [
    buildSession({ startsAt: '2027-01-12T19:00:00.000Z', location: 'Court 2' }),
    buildSession({ startsAt: '2027-01-19T19:00:00.000Z', location: 'Court 2' }),
  ];

  expect(formatSessions(sessions)).toBe(
    `Upcoming sessions for Mia Torres

• Tue, Jan 12, 14:00–15:00
• Tue, Jan 19, 14:00–15:00

Private lesson · Court 2`,
  );
});

test('includes the link of an online session', () => {
  expect(formatSessions([buildSession({ location: 'https://meet.example.com/mia' })])).toContain(
    'https://meet.example.com/mia',
  );
});

test('names the time zone when a session is online', () => {
  expect(formatSessions([buildSession({ location: 'https://meet.example.com/mia' })])).toContain(
    'Times are in New York time.',
  );
});
