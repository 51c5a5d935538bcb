import { getDirectionsUrl } from './directions-url';

test.each([
  ['ios', 'https://maps.apple.com/?daddr=Caf%C3%A9%20A%26B%2C%20Court%20%232'],
  ['android', 'https://www.google.com/maps/dir/?api=1&destination=Caf%C3%A9%20A%26B%2C%20Court%20%232'],
])('encodes the location for the %s maps app', (platform, expectedUrl) => {
  expect(getDirectionsUrl('Café A&B, Court #2', platform)).toBe(expectedUrl);
});
