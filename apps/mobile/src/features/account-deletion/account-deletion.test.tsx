import { screen } from '@testing-library/react-native';
import { setUpApp } from '../../../test/set-up-app';
import { fillField, pressButton } from '../../../test/user-actions';

const app = setUpApp();

async function requestDeletion(password) {
  await pressButton('Delete account');
  await fillField('Confirm with your password', password);
  await pressButton('Request deletion');
}

test.each([
  ['approved', '/more'],
  ['suspended', '/approval'],
])('requests deletion with the status %s from %s', async (status, path) => {
  const phone = await app.createPhone({ status });
  await phone.launchApp(path);

  await requestDeletion(phone.account.password);

  expect(await screen.findByRole('heading', { name: 'Deletion requested' })).toBeOnTheScreen();
});

test('reports an incorrect password beside its field', async () => {
  const phone = await app.createPhone();
  await phone.launchApp('/more');

  await requestDeletion('incorrect');

  expect(await screen.findByRole('alert')).toHaveTextContent('Password incorrect');
});

test('withdraws the request', async () => {
  const phone = await app.createPhone();
  await phone.client.post('/v1/me/deletion-request', { password: phone.account.password });
  await phone.launchApp('/more');
  await pressButton('Delete account, Requested');

  await pressButton('Keep my account');

  await screen.findByText('Deletion request withdrawn');
  expect((await phone.client.get('/v1/me')).body.deletionRequestedAt).toBeNull();
});

test('a slow withdrawal does not close the screen that was opened meanwhile', async () => {
  const phone = await app.createPhone({ status: 'pending' });
  await phone.client.post('/v1/me/deletion-request', { password: phone.account.password });
  await phone.launchApp();
  await pressButton('Delete account, Requested');
  const resumeRequests = phone.adapters.network.pauseRequests();
  await pressButton('Keep my account');
  await pressButton('Back');
  await pressButton('Edit profile');

  resumeRequests();

  await screen.findByText('Deletion request withdrawn');
  expect(screen.getByRole('button', { name: 'Save profile' })).toBeOnTheScreen();
});
