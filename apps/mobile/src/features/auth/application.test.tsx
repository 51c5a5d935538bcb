import { screen } from '@testing-library/react-native';
import { generateEmail, getIncorrectCode, readSignUpCode } from '../../../../server/test/auth-requests';
import { setUpApp } from '../../../test/set-up-app';
import { fillField, pressButton } from '../../../test/user-actions';

const app = setUpApp();
let phone;
let email;

const fetchCode = async () => readSignUpCode(await app.server.call('listSentEmails'), email);

async function submitApplication(code) {
  await fillField('6-digit code', code);
  await fillField('Your name', 'Elena Rossi');
  await fillField('Choose a password', 'a long password');
  await pressButton('Send application');
}

beforeEach(async () => {
  phone = await app.createPhone({ isSignedIn: false });
  email = generateEmail();
  await phone.launchApp();
  await pressButton('New here? Apply');
  await fillField('Email', email);
  await pressButton('Send code');
  await screen.findByRole('heading', { name: 'Check your email' });
});

test('accepts a code that is pasted with spaces', async () => {
  const code = await fetchCode();

  await submitApplication(` ${code.slice(0, 3)} ${code.slice(3)}`);

  expect(await screen.findByText('Your account is under review')).toBeOnTheScreen();
});

test("gives the account the phone's time zone", async () => {
  phone.adapters.device.regionalSettings.timeZone = 'Europe/Rome';

  await submitApplication(await fetchCode());

  await pressButton('Edit profile');
  expect(await screen.findByRole('button', { name: 'Time zone, Rome' })).toBeOnTheScreen();
});

test('reports an incorrect code beside its field', async () => {
  await submitApplication(getIncorrectCode(await fetchCode()));

  expect(await screen.findByRole('alert')).toHaveTextContent('This code is incorrect or has expired');
});

test('signs in when the response to an earlier attempt was lost', async () => {
  const code = await fetchCode();
  await phone.client.post('/v1/auth/sign-up', {
    email,
    code,
    name: 'Elena Rossi',
    password: 'a long password',
    timezone: 'UTC',
  });

  await submitApplication(code);

  expect(await screen.findByText('Your account is under review')).toBeOnTheScreen();
});

test('accepts a resent code', async () => {
  await pressButton('Resend');
  await screen.findByText('A new code is on its way');

  await submitApplication(await fetchCode());

  expect(await screen.findByText('Your account is under review')).toBeOnTheScreen();
});

test('reports the connection, not the code, when the sign-in after a refused code gets no response', async () => {
  phone.adapters.network.interceptRequest = jest
    .fn()
    .mockImplementationOnce((sendRequest) => sendRequest())
    .mockRejectedValue(new Error('Network request failed'));

  await submitApplication(getIncorrectCode(await fetchCode()));

  expect(await screen.findByText("Can't reach sign-in, retry")).toBeOnTheScreen();
});

test('disables Resend while its request is in flight', async () => {
  const resumeRequests = phone.adapters.network.pauseRequests();

  await pressButton('Resend');

  expect(screen.getByRole('button', { name: 'Resend' })).toBeDisabled();
  resumeRequests();
  await screen.findByText('A new code is on its way');
});
