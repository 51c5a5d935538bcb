import { matchesName } from './search';

test.each([
  ['Álvaro Díaz', 'alvaro'],
  ['Łukasz Nowak', 'lukasz'],
  ['Søren Weiß', 'soren weiss'],
  ['Mia Torres', '  TORRES  mia '],
  ["Sean O'Neil", 'o’neil'],
  ['王小明', '小明'],
  ['Mia Torres', ''],
])('matches %s for the query "%s"', (name, query) => {
  expect(matchesName(name, query)).toBe(true);
});

test('does not match when one word of the query is absent', () => {
  expect(matchesName('Mia Torres', 'mia kim')).toBe(false);
});
