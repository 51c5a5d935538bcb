import { buildSession } from '../../test/builders';
import { formatSessionRecap } from './recap';

const RECORD = { summary: 'Contact point is earlier.', goals: null, nextSteps: null, private: false };
const PARAMETERS = {
  record: RECORD,
  session: buildSession({ startsAt: '2027-01-13T01:00:00.000Z' }),
  nextSession: null,
  studentName: 'Mia Torres',
  professionalName: 'Dana Whitfield',
  display: { timeZone: 'America/New_York', today: '2027-01-12', uses24HourClock: true },
  timeZoneLabel: 'New York',
};

test('a recap has every field and the next session, with local dates', () => {
  const recap = formatSessionRecap({
    ...PARAMETERS,
    record: { ...RECORD, goals: 'Backhand timing', nextSteps: 'Shadow swings daily.' },
    nextSession: buildSession({ startsAt: '2027-01-16T14:00:00.000Z' }),
  });

  expect(recap.split('\n\n')).toEqual([
    'Session recap for Mia Torres\nPrivate lesson on Tuesday, January 12',
    'Contact point is earlier.',
    'What we worked on:\nBackhand timing',
    'Before next time:\nShadow swings daily.',
    'Next session: Saturday, January 16 at 09:00',
    'Dana Whitfield',
  ]);
});

test('a recap names the time zone when the next session is online', () => {
  const nextSession = buildSession({ startsAt: '2027-01-16T14:00:00.000Z', location: 'https://meet.example.com/mia' });

  expect(formatSessionRecap({ ...PARAMETERS, nextSession })).toContain('January 16 at 09:00 (New York time)');
});

test('a recap has no heading for an empty field', () => {
  expect(formatSessionRecap(PARAMETERS)).toMatch(/January 12\n\nContact point is earlier\.\n\nDana Whitfield$/);
});

test('a private record has no recap', () => {
  expect(() => formatSessionRecap({ ...PARAMETERS, record: { ...RECORD, private: true } })).toThrow(
    'record.private must be false',
  );
});
