import { parseEnvironment } from './config';

const VARIABLES = {
  DATABASE_URL: 'postgres://tutor@localhost/tutor',
  JWT_SECRET: 'kQ3v9ZrT1mXc7LpB5nHd2WsY8fGj4UaE',
  PUBLIC_URL: 'https://api.example.com/',
  MEDIA_DIRECTORY: '/srv/media',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'Tutor Sessions <no-reply@example.com>',
  ASSISTANT_URL: 'http://localhost:8080/v1',
  ASSISTANT_MODEL: 'model',
};

test('listens on loopback and trusts no proxy by default', () => {
  expect(parseEnvironment(VARIABLES)).toMatchObject({ HOST: '127.0.0.1', PORT: 3000, TRUSTED_PROXY_COUNT: 0 });
});

test('removes the trailing slash of PUBLIC_URL', () => {
  expect(parseEnvironment(VARIABLES).PUBLIC_URL).toBe('https://api.example.com');
});

test.each(Object.keys(VARIABLES))('names %s when it is missing', (name) => {
  expect(() => parseEnvironment({ ...VARIABLES, [name]: undefined })).toThrow(name);
});

test.each([
  ['JWT_SECRET', 'secret'],
  ['JWT_SECRET', 'a'.repeat(64)],
  ['ASSISTANT_URL', 'http://localhost:8080'],
  ['PORT', 'http'],
])('refuses %s=%s', (name, value) => {
  expect(() => parseEnvironment({ ...VARIABLES, [name]: value })).toThrow(name);
});
