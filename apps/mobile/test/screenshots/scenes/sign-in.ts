import { readResetUrl } from '../../../../server/test/auth-requests';

const phoneOptions = { isSignedIn: false };

const fillField = (phone, label, text) => phone.page.getByLabel(label, { exact: true }).last().fill(text);

async function submitSignIn(phone) {
  await fillField(phone, 'Email', 'dana@example.com');
  await fillField(phone, 'Password', 'incorrect password');
  await phone.pressButton('Sign in');
}

async function openApplication(phone) {
  await phone.openPath('/sign-in/apply?email=elena@example.com');
  await phone.pressButton('Send code');
  await phone.page.getByText('Check your email').waitFor();
}

async function openResetPage(phone) {
  const { email } = phone.account;
  await phone.client.post('/v1/auth/forgot-password', { email });
  await phone.page.goto(readResetUrl(await phone.server.call('listSentEmails'), email));
}

export const scenes = [
  { name: 'sign-in', phoneOptions, isPopulated: true, prepare: (phone) => phone.openPath('/') },
  {
    name: 'sign-in-field-errors',
    phoneOptions,
    async prepare(phone) {
      await phone.openPath('/');
      await phone.pressButton('Sign in');
    },
  },
  {
    name: 'sign-in-incorrect',
    phoneOptions,
    async prepare(phone) {
      await phone.openPath('/');
      await submitSignIn(phone);
      await phone.page.getByText('Email or password incorrect').waitFor();
    },
  },
  {
    name: 'sign-in-offline',
    phoneOptions,
    async prepare(phone) {
      await phone.openPath('/');
      await phone.setConnected(false);
      await submitSignIn(phone);
    },
  },
  {
    name: 'sign-in-signed-out',
    phoneOptions: { email: 'nadia@example.com' },
    async prepare(phone) {
      await phone.openPath('/');
      await phone.client.post('/v1/auth/sign-out', { refreshToken: phone.account.refreshToken });
      await phone.page.getByText('You were signed out.').waitFor();
    },
  },
  {
    name: 'sign-in-submitting',
    phoneOptions,
    async prepare(phone) {
      await phone.openPath('/');
      await phone.page.route('**/v1/auth/sign-in', () => undefined);
      await submitSignIn(phone);
    },
  },
  { name: 'apply', phoneOptions, prepare: (phone) => phone.openPath('/sign-in/apply') },
  { name: 'application', phoneOptions, isPopulated: true, prepare: openApplication },
  {
    name: 'application-field-errors',
    phoneOptions,
    async prepare(phone) {
      await openApplication(phone);
      await fillField(phone, '6-digit code', '4821');
      await fillField(phone, 'Choose a password', 'short');
      await phone.pressButton('Send application');
    },
  },
  { name: 'forgot-password', phoneOptions, prepare: (phone) => phone.openPath('/sign-in/forgot-password') },
  {
    name: 'forgot-password-sent',
    phoneOptions,
    async prepare(phone) {
      await phone.openPath('/sign-in/forgot-password?email=dana@example.com');
      await phone.pressButton('Send reset link');
      await phone.page.getByText('Check your email').waitFor();
    },
  },
  {
    name: 'reset-page-expired',
    phoneOptions,
    prepare: (phone) => phone.page.goto(`${phone.server.url}/reset-password`),
  },
  { name: 'reset-page', phoneOptions: { email: 'samir@example.com' }, isPopulated: true, prepare: openResetPage },
  {
    name: 'reset-page-changed',
    phoneOptions,
    async prepare(phone) {
      await openResetPage(phone);
      await phone.page.getByLabel('Show password').check();
      await phone.page.locator('input[type=text]').fill('a new long password');
      await phone.pressButton('Change password');
      await phone.page.getByRole('heading', { name: 'Password changed' }).waitFor();
    },
  },
];
