import { screen } from '@testing-library/react-native';
import { setUpApp } from '../set-up-app';
import { submitSignIn } from '../sign-in-actions';

const app = setUpApp();

test('acceptance 1: a pending account that signs in sees only the approval gate', async () => {
  const phone = await app.createPhone({ status: 'pending', isSignedIn: false });
  await phone.launchApp();

  await submitSignIn(phone.account);

  expect(await screen.findByRole('heading', { name: 'Your account is under review' })).toBeOnTheScreen();
  expect(screen.queryAllByRole('tab')).toEqual([]);
});
