import { buildSession } from '../../test/builders';
import { getDayInterval } from '../time';
import { buildScheduleDay, findCurrentOrNextSession } from './schedule-day';

function buildDay(date, sessions, timeZone = 'UTC') {
  return buildScheduleDay({ date, interval: getDayInterval(date, timeZone), sessions, timeZone });
}

describe('a session at 23:30 for 60 minutes', () => {
  const sessions = [buildSession({ startsAt: '2027-01-12T23:30:00.000Z' })];

  test('is drawn until midnight and counted on its first day', () => {
    expect(buildDay('2027-01-12', sessions)).toMatchObject({
      entries: [{ startMinute: 1410, endMinute: 1440, isContinuation: false }],
      sessionCount: 1,
      totalDurationMin: 60,
    });
  });

  test('is drawn from midnight and not counted on its second day', () => {
    expect(buildDay('2027-01-13', sessions)).toMatchObject({
      entries: [{ startMinute: 0, endMinute: 30, isContinuation: true }],
      sessionCount: 0,
      totalDurationMin: 0,
    });
  });
});

describe('buildScheduleDay', () => {
  test('leaves out a session that ends at the start of the day', () => {
    expect(buildDay('2027-01-13', [buildSession({ startsAt: '2027-01-12T23:00:00.000Z' })]).entries).toEqual([]);
  });

  test('lists a cancelled session without counting it', () => {
    expect(buildDay('2027-01-12', [buildSession({ status: 'cancelled' })])).toMatchObject({
      entries: [{ startMinute: 600 }],
      sessionCount: 0,
    });
  });

  test.each([
    ['23:30 on a 25-hour day', 'Europe/London', '2027-10-31', '2027-10-31T23:30:00.000Z', 1410, 1440],
    ['10:00 on a 23-hour day', 'Europe/London', '2027-03-28', '2027-03-28T09:00:00.000Z', 600, 660],
    ['a session across a skipped hour', 'Europe/London', '2027-03-28', '2027-03-28T00:30:00.000Z', 30, 150],
    ['a session across a repeated hour', 'Europe/London', '2027-10-31', '2027-10-31T00:30:00.000Z', 90, 150],
    ['00:30 on the day after the UTC date', 'Europe/Rome', '2027-07-05', '2027-07-04T22:30:00.000Z', 30, 90],
  ])('positions %s by wall-clock time', (_name, timeZone, date, startsAt, startMinute, endMinute) => {
    expect(buildDay(date, [buildSession({ startsAt })], timeZone).entries).toMatchObject([{ startMinute, endMinute }]);
  });
});

describe('findCurrentOrNextSession', () => {
  const { entries } = buildDay('2027-01-12', [
    buildSession({ id: 'first' }),
    buildSession({ id: 'cancelled', startsAt: '2027-01-12T11:00:00.000Z', status: 'cancelled' }),
    buildSession({ id: 'last', startsAt: '2027-01-12T12:00:00.000Z' }),
  ]);

  test.each([
    ['2027-01-12T09:00:00.000Z', 'first'],
    ['2027-01-12T10:59:00.000Z', 'first'],
    ['2027-01-12T11:00:00.000Z', 'last'],
    ['2027-01-12T13:00:00.000Z', undefined],
  ])('at %s returns %s', (now, expectedId) => {
    expect(findCurrentOrNextSession(entries, now)?.id).toBe(expectedId);
  });
});
