import { resolveTimeZone } from './resolve-time-zone';

test.each([
  ['Asia/Kolkata', ['Asia/Calcutta', 'Asia/Kolkata'], 'Asia/Kolkata'],
  ['Asia/Kolkata', ['Asia/Calcutta', 'Asia/Colombo'], 'Asia/Calcutta'],
  ['Asia/Calcutta', ['Asia/Kolkata'], 'Asia/Kolkata'],
  ['Europe/Kyiv', ['Europe/Athens', 'Europe/Kiev'], 'Europe/Kiev'],
  ['America/Ciudad_Juarez', ['America/Denver', 'America/Phoenix'], 'America/Denver'],
  ['Mars/Olympus', ['Europe/Rome'], 'UTC'],
])('resolves %s on a device that knows %j to %s', (timeZone, supportedNames, expectedName) => {
  expect(resolveTimeZone(timeZone, (name) => supportedNames.includes(name))).toBe(expectedName);
});
