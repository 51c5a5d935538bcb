import { getLocalDateTime } from '@tutor/domain';
import { installFormatToPartsFix } from './format-to-parts-fix';

const HERMES_IOS_PARTS = [
  ['month', '01'],
  ['literal', '/'],
  ['day', '12'],
  ['literal', '/'],
  ['year', '2027'],
  ['literal', ', '],
  ['hour', '16'],
  ['literal', ':'],
  ['minute', '37'],
  ['literal', ':'],
  ['second', '00'],
  ['literal', ' '],
  ['timeZoneName', 'GMT'],
  ['literal', '+'],
  ['minute', '1'],
].map(([type, value]) => ({ type, value }));

test('Berlin time is correct when the runtime labels the "1" of "GMT+1" as a minute', () => {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts').mockReturnValue(HERMES_IOS_PARTS);

  installFormatToPartsFix();

  expect(getLocalDateTime('2027-01-12T15:37:00.000Z', 'Europe/Berlin')).toEqual({ date: '2027-01-12', time: '16:37' });
});
