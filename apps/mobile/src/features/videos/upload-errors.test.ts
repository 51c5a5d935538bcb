import { ApiError, NetworkError } from '../../api/errors';
import { isTransientError } from './upload-errors';

test.each([
  [423, 'upload_locked', true],
  [429, 'rate_limited', true],
  [503, 'unavailable', true],
  [404, 'not_found', false],
  [500, 'internal_error', false],
])('for status %i with the code %s, isTransientError is %s', (status, code, expected) => {
  expect(isTransientError(new ApiError(status, { code, message: code }))).toBe(expected);
});

test('a network error is transient', () => {
  expect(isTransientError(new NetworkError('The PATCH request received no response'))).toBe(true);
});
