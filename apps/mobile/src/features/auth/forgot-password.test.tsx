import { screen } from '@testing-library/react-native';
import { findLastEmail } from '../../../../server/test/auth-requests';
import { setUpApp } from '../../../test/set-up-app';
import { fillField, pressButton } from '../../../test/user-actions';

const app = setUpApp();
let phone;

beforeEach(async () => {
  phone = await app.createPhone({ isSignedIn: false });
  await phone.launchApp();
});

test('sends a reset link to the email that was typed at sign-in', async () => {
  await fillField('Email', phone.account.email);
  await pressButton('Forgot password?');

  await pressButton('Send reset link');

  await screen.findByRole('heading', { name: 'Check your email' });
  const sentEmail = findLastEmail(await app.server.call('listSentEmails'), phone.account.email);
  expect(sentEmail.subject).toBe('Reset your Tutor Sessions password');
});

test('keeps the email for another link', async () => {
  await pressButton('Forgot password?');
  await fillField('Email', 'dana@example.com');
  await pressButton('Send reset link');

  await pressButton('Send another link');

  expect(await screen.findByLabelText('Email')).toHaveDisplayValue('dana@example.com');
});
