import { buildSession, buildStudent } from '../../test/builders';
import { buildAssistantContext } from './context';

function buildRecord(fields) {
  return {
    id: fields.summary,
    sessionId: 'session',
    goals: null,
    nextSteps: null,
    private: false,
    createdAt: '2027-01-12T11:00:00.000Z',
    ...fields,
  };
}

function buildContext({ records, ...parameters }) {
  return buildAssistantContext({
    student: buildStudent(),
    contextSession: null,
    sessions: [buildSession()],
    records: records.map(buildRecord),
    timeZone: 'UTC',
    ...parameters,
  });
}

function listSummaries(context) {
  return context.records.map(({ summary }) => summary);
}

test('a private record does not count toward the limit of five', () => {
  const publicRecords = ['1', '2', '3', '4', '5'].map((summary) => ({ summary }));

  const context = buildContext({ records: [...publicRecords, { summary: '6', private: true }] });

  expect(listSummaries(context)).toEqual(['5', '4', '3', '2', '1']);
});

test('records are ordered by their session, not by when they were written', () => {
  const context = buildContext({
    sessions: [buildSession(), buildSession({ id: 'earlier', startsAt: '2027-01-05T10:00:00.000Z' })],
    records: [
      { summary: 'Written late', sessionId: 'earlier', createdAt: '2027-01-20T00:00:00.000Z' },
      { summary: 'Latest' },
    ],
  });

  expect(listSummaries(context)).toEqual(['Latest', 'Written late']);
});

test("another student's record is left out even when the caller passes it", () => {
  const context = buildContext({ sessions: [buildSession({ studentId: 'other' })], records: [{ summary: 'Serve' }] });

  expect(context.records).toEqual([]);
});

test("a record is dated in the professional's zone", () => {
  const context = buildContext({ records: [{ summary: 'Serve' }], timeZone: 'Pacific/Kiritimati' });

  expect(context.records[0].date).toBe('2027-01-13');
});

test('a long field is cut after 1,500 code points', () => {
  const context = buildContext({ records: [{ summary: '🎾'.repeat(1_501) }] });

  expect(listSummaries(context)).toEqual([`${'🎾'.repeat(1_500)}…`]);
});
