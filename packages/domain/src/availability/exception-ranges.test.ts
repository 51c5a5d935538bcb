import { buildSession } from '../../test/builders';
import { findAffectedSessions, groupExceptions, saveExceptionRange } from './exception-ranges';

const ALL_DAY = { allDay: true, startTime: null, endTime: null };
const AFTERNOON = { allDay: false, startTime: '13:00', endTime: '18:00' };
const twoDayRange = { ...ALL_DAY, ids: ['a', 'b'], startDate: '2027-02-28', endDate: '2027-03-01' };

function saveRange(fields, replacedExceptions = []) {
  return saveExceptionRange({ range: { ...twoDayRange, ...fields }, replacedExceptions });
}

describe('saveExceptionRange', () => {
  test('inserts one row per date', () => {
    expect(saveRange(AFTERNOON).map(({ row }) => row)).toEqual([
      { id: 'a', date: '2027-02-28', allDay: false, startTime: '13:00', endTime: '18:00' },
      { id: 'b', date: '2027-03-01', allDay: false, startTime: '13:00', endTime: '18:00' },
    ]);
  });

  test('drops the times of all-day time off', () => {
    expect(saveRange({ ...AFTERNOON, allDay: true })[0].row).toMatchObject({ startTime: null, endTime: null });
  });

  test('deletes the replaced rows', () => {
    expect(saveRange({}, [{ id: 'old' }])).toContainEqual({
      type: 'delete',
      table: 'availabilityExceptions',
      id: 'old',
    });
  });

  test.each([
    [{ endDate: '2027-02-27' }, 'endDate must give 1 to 366 days'],
    [{ endDate: '2028-02-29' }, 'endDate must give 1 to 366 days'],
    [{ ids: ['a'] }, 'ids must have one id for each of 2 dates, received 1'],
    [{ allDay: false }, 'startTime is required when allDay is false'],
    [{ ...AFTERNOON, endTime: '12:00' }, 'endTime must be after startTime 13:00'],
  ])('refuses %j', (fields, expectedMessage) => {
    expect(() => saveRange(fields)).toThrow(expectedMessage);
  });
});

describe('groupExceptions', () => {
  const firstException = { ...ALL_DAY, id: 'a', date: '2027-02-28' };

  test('joins consecutive dates in any input order', () => {
    expect(groupExceptions([{ ...ALL_DAY, id: 'b', date: '2027-03-01' }, firstException])).toEqual([twoDayRange]);
  });

  test.each([
    ['after a gap', { ...ALL_DAY, date: '2027-03-02' }],
    ['with other hours', { ...AFTERNOON, date: '2027-03-01' }],
  ])('starts a new range %s', (_name, fields) => {
    expect(groupExceptions([firstException, { ...fields, id: 'b' }])).toMatchObject([{ ids: ['a'] }, { ids: ['b'] }]);
  });
});

describe('findAffectedSessions', () => {
  test.each([
    ['includes a session inside the hours of the last date', AFTERNOON, { startsAt: '2027-03-01T14:00:00.000Z' }, 1],
    ['excludes a session between the hours of two dates', AFTERNOON, { startsAt: '2027-03-01T12:00:00.000Z' }, 0],
    ['includes a session that runs past midnight into the range', ALL_DAY, { startsAt: '2027-02-27T23:30:00.000Z' }, 1],
    ['excludes a completed session', ALL_DAY, { startsAt: '2027-03-01T14:00:00.000Z', status: 'completed' }, 0],
  ])('%s', (_name, hours, sessionFields, expectedCount) => {
    const sessions = [buildSession(sessionFields)];

    expect(findAffectedSessions(sessions, { ...twoDayRange, ...hours }, 'UTC')).toHaveLength(expectedCount);
  });
});
