import { screen } from '@testing-library/react-native';
import { countStatuses } from '../../../../server/test/auth-requests';
import { setUpApp } from '../../../test/set-up-app';
import { submitSignIn } from '../../../test/sign-in-actions';
import { pressButton } from '../../../test/user-actions';

const app = setUpApp();
let phone;

beforeEach(async () => {
  phone = await app.createPhone({ isSignedIn: false });
  await phone.launchApp();
});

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
