import { screen } from '@testing-library/react-native';
import { setUpApp } from '../../../test/set-up-app';
import { pressButton } from '../../../test/user-actions';

const app = setUpApp();

function createServerErrorResponse() {
  const headers = new Map([['X-Request-Id', '1']]);
  return { status: 500, headers, json: async () => ({ error: { code: 'internal_error' } }) };
}

test('a first sync without a connection says what to do', async () => {
  const phone = await app.createPhone();
  await phone.setConnected(false);

  await phone.launchApp();

  expect(screen.getByText("Can't load your schedule")).toBeOnTheScreen();
});

test('a first sync that answers 500 offers Retry', async () => {
  const phone = await app.createPhone();
  phone.adapters.network.interceptRequest = createServerErrorResponse;

  await phone.launchApp();

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('an unreadable queue offers Retry', async () => {
  const phone = await app.createPhone();
  await phone.adapters.storage.setItem(`account:${phone.account.professionalId}:mutation-queue`, '{');

  await phone.launchApp();

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a later sync that answers 500 is reported', async () => {
  const phone = await app.createPhone();
  await phone.launchApp();
  phone.adapters.network.interceptRequest = createServerErrorResponse;

  await phone.restartApp('/more');

  await pressButton('Sync status, Retrying');
  expect(await screen.findByText(/The last sync failed/)).toBeOnTheScreen();
});
