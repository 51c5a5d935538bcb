import { screen } from '@testing-library/react-native';
import {
  countStatuses,
  findLastEmail,
  generateEmail,
  getIncorrectCode,
  readSignUpCode,
} from '../../../../server/test/auth-requests';
import { setUpApp } from '../../../test/set-up-app';
import { submitSignIn } from '../../../test/sign-in-actions';
import { fillField, pressButton } from '../../../test/user-actions';

const app = setUpApp();
let phone;

beforeEach(async () => {
  phone = await app.createPhone({ isSignedIn: false });
  await phone.launchApp();
});

describe('signing in', () => {
  test('opens the tabs for an approved account', async () => {
    await submitSignIn({ ...phone.account, email: ` ${phone.account.email} ` });

    expect(await screen.findByRole('tab', { name: 'Schedule' })).toBeOnTheScreen();
  });

  test('reports wrong credentials', async () => {
    await submitSignIn({ ...phone.account, password: 'incorrect' });

    expect(await screen.findByText('Email or password incorrect')).toBeOnTheScreen();
  });

  test('reports an unreachable server', async () => {
    await phone.setConnected(false);

    await submitSignIn(phone.account);

    expect(await screen.findByText("Can't reach sign-in, retry")).toBeOnTheScreen();
  });

  test('says how long a rate limit lasts', async () => {
    await countStatuses(10, () =>
      phone.client.post('/v1/auth/sign-in', { email: phone.account.email, password: 'incorrect' }),
    );

    await submitSignIn(phone.account);

    expect(await screen.findByText(/^Too many attempts. Try again in \d+ minutes.$/)).toBeOnTheScreen();
  });

  test('reveals the password on request', async () => {
    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

test('sends a reset link to the email that was typed at sign-in', async () => {
  await fillField('Email', phone.account.email);
  await pressButton('Forgot password?');

  await pressButton('Send reset link');

  await screen.findByRole('heading', { name: 'Check your email' });
  const sentEmail = findLastEmail(await app.server.call('listSentEmails'), phone.account.email);
  expect(sentEmail.subject).toBe('Reset your Tutor Sessions password');
});

describe('applying', () => {
  let email;
  const fetchCode = async () => readSignUpCode(await app.server.call('listSentEmails'), email);

  async function submitApplication(code) {
    await fillField('6-digit code', code);
    await fillField('Your name', 'Elena Rossi');
    await fillField('Choose a password', 'a long password');
    await pressButton('Send application');
  }

  beforeEach(async () => {
    email = generateEmail();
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
});
