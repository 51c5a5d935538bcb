import { parseModelReply } from './reply';

const TODAY = '2027-01-12';
const SEARCH = { dates: ['2027-01-14'], timeOfDay: 'afternoon', durationMin: 60 };

function buildSearchJson(fields = {}) {
  return JSON.stringify({ ...SEARCH, ...fields });
}

test.each([
  'Worked on backhand.',
  '{1, 2} is a subset of {x : x > 0}',
  '[Draft] Good session',
  '[ ] Warm up\n[ ] Serves',
  'Tournament dates: [add them here]',
  '{} is the empty set',
  'Homework: loop over scores = {"Ana": 3}',
  'Simplify \\frac{1}{2}',
])('reads %j as text', (text) => {
  expect(parseModelReply(text, TODAY)).toEqual({ type: 'text', text });
});

test.each([
  ['alone', buildSearchJson()],
  ['in a code fence', `\`\`\`json\n${buildSearchJson()}\n\`\`\``],
  ['between sentences', `Sure! ${buildSearchJson()} I suggest 3 PM.`],
])('reads a time search %s', (_description, replyText) => {
  expect(parseModelReply(replyText, TODAY)).toEqual({ type: 'timeSearch', search: SEARCH });
});

test('sorts the dates and drops past and repeated ones', () => {
  const replyText = buildSearchJson({ dates: ['2027-01-14', '2027-01-11', '2027-01-12', '2027-01-14'] });

  expect(parseModelReply(replyText, TODAY).search.dates).toEqual(['2027-01-12', '2027-01-14']);
});

test.each([
  ['an empty reply', ' '],
  ['a NUL character', 'a\0b'],
  ['text above the length limit', 'a'.repeat(10_001)],
  ['truncated JSON', '{"dates":["2027-01'],
  ['unquoted keys', '{dates: [2027-01-14], timeOfDay: any}'],
  ['an empty object', '{}'],
  ['an array', '["2027-01-14"]'],
  ['another object', 'Here: {"summary":"Good session"}'],
  ['a start time chosen by the model', buildSearchJson({ startTime: '15:00' })],
  ['a date that does not exist', buildSearchJson({ dates: ['2027-02-30'] })],
  ['only past dates', buildSearchJson({ dates: ['2026-01-14'] })],
  ['a date years ahead', buildSearchJson({ dates: ['2030-01-14'] })],
  ['no dates', buildSearchJson({ dates: [] })],
  ['a duration above the limit', buildSearchJson({ durationMin: 300 })],
  ['a duration as text', buildSearchJson({ durationMin: '60' })],
  ['an unknown time of day', buildSearchJson({ timeOfDay: '3 PM' })],
])('refuses %s', (_description, replyText) => {
  expect(() => parseModelReply(replyText, TODAY)).toThrow(/must be/);
});
