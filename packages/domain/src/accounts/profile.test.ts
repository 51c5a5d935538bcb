import { normalizeProfileList } from './profile';

test('trims items and drops empty ones', () => {
  expect(normalizeProfileList([' Tennis ', '', '  ', 'Padel'])).toEqual(['Tennis', 'Padel']);
});

test('keeps the first spelling of a repeated item', () => {
  expect(normalizeProfileList(['Tennis', 'Padel', 'TENNIS'])).toEqual(['Tennis', 'Padel']);
});
