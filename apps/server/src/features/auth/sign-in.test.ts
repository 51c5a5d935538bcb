import { countStatuses, generateEmail, generateIpAddress, postAuth } from '../../../test/auth-requests';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { TEST_PASSWORD } from '../../../test/test-server';

const server = setUpTestServer();

const signIn = (email, ipAddress) => postAuth(server, 'sign-in', { email, password: TEST_PASSWORD }, ipAddress);
const failSignIn = (email, ipAddress) => postAuth(server, 'sign-in', { email, password: 'incorrect' }, ipAddress);

test('ignores the case and surrounding spaces of the email', async () => {
  await server.createClient({ email: 'dana@example.com' });

  expect((await signIn(' Dana@Example.com ')).status).toBe(200);
});

test('answers an incorrect password with 401', async () => {
  const { email } = await server.createClient();

  expect(await failSignIn(email)).toMatchObject({ status: 401, body: { error: { code: 'invalid_credentials' } } });
});

test('answers an unknown email like an incorrect password', async () => {
  const { status, body } = await failSignIn((await server.createClient()).email);

  expect(await signIn(generateEmail())).toMatchObject({ status, body });
});

test('answers exactly 10 of 25 concurrent failures with 401', async () => {
  const { email } = await server.createClient();
  const ipAddress = generateIpAddress();

  expect(await countStatuses(25, () => failSignIn(email, ipAddress))).toEqual({ 401: 10, 429: 15 });
});

test('limits an unknown email like a known one', async () => {
  const email = generateEmail();
  const ipAddress = generateIpAddress();

  expect(await countStatuses(11, () => failSignIn(email, ipAddress))).toEqual({ 401: 10, 429: 1 });
});

test('does not count successful sign-ins', async () => {
  const { email } = await server.createClient();
  const ipAddress = generateIpAddress();

  expect(await countStatuses(15, () => signIn(email, ipAddress))).toEqual({ 200: 15 });
});

test('refuses the correct password from an address that failed 10 times', async () => {
  const { email } = await server.createClient();
  const ipAddress = generateIpAddress();
  await countStatuses(10, () => failSignIn(email, ipAddress));

  expect(await signIn(email, ipAddress)).toMatchObject({ status: 429, body: { error: { code: 'rate_limited' } } });
});

test('does not let one address lock the account for other addresses', async () => {
  const { email } = await server.createClient();
  const strangerAddress = generateIpAddress();
  await countStatuses(210, () => failSignIn(email, strangerAddress));

  expect((await signIn(email)).status).toBe(200);
});

test('limits one address to 100 failures across accounts', async () => {
  const ipAddress = generateIpAddress();

  expect(await countStatuses(102, () => failSignIn(generateEmail(), ipAddress))).toEqual({ 401: 100, 429: 2 });
});

test('limits one account to 200 failures across addresses', async () => {
  const { email } = await server.createClient();

  expect(await countStatuses(202, () => failSignIn(email))).toEqual({ 401: 200, 429: 2 });
});
