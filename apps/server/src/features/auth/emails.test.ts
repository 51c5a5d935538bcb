import { countStatuses, generateEmail, generateIpAddress, postAuth } from '../../../test/auth-requests';
import { setUpTestServer } from '../../../test/set-up-test-server';

const server = setUpTestServer();

afterEach(() => jest.restoreAllMocks());

describe.each(['sign-up-code', 'forgot-password'])('%s', (action) => {
  const requestEmail = (email, ipAddress) => postAuth(server, action, { email }, ipAddress);

  test.each([
    ['delivers', () => Promise.resolve()],
    ['never answers', () => new Promise(() => undefined)],
    ['is down', () => Promise.reject(new Error('Connection refused'))],
  ])('answers a known and an unknown email alike when SMTP %s', async (_state, sendEmail) => {
    const { email } = await server.createClient();
    jest.spyOn(server.mailer, 'sendEmail').mockImplementation(sendEmail);

    const responses = await Promise.all([requestEmail(email), requestEmail(generateEmail())]);

    expect(responses.map(({ status, body }) => [status, body])).toEqual([
      [200, {}],
      [200, {}],
    ]);
  });

  test('limits one email to 5 requests from one address', async () => {
    const email = generateEmail();
    const ipAddress = generateIpAddress();

    expect(await countStatuses(7, () => requestEmail(email, ipAddress))).toEqual({ 200: 5, 429: 2 });
  });

  test('limits one email to 30 requests across addresses', async () => {
    const email = generateEmail();

    expect(await countStatuses(32, () => requestEmail(email))).toEqual({ 200: 30, 429: 2 });
  });

  test('limits one address to 300 requests across emails', async () => {
    const ipAddress = generateIpAddress();

    expect(await countStatuses(302, () => requestEmail(generateEmail(), ipAddress))).toEqual({ 200: 300, 429: 2 });
  });
});
