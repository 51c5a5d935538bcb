import { screen } from '@testing-library/react-native';
import { waitUntil } from '../../../../server/test/wait-until';
import { setUpApp } from '../../../test/set-up-app';
import { fillField, pressButton, runUserAction } from '../../../test/user-actions';
import { AccountManager } from '../../account/account-manager';

const app = setUpApp();

const listButtonNames = () => screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);

async function reconnectAndWaitForStatus(phone) {
  const checkWithServer = jest.spyOn(AccountManager.prototype, 'checkWithServer');
  await phone.setConnected(true);
  await runUserAction(() => checkWithServer.mock.results[0].value);
  checkWithServer.mockRestore();
}

test.each(['rejected', 'suspended'])('shows a %s account the reason', async (status) => {
  const phone = await app.createPhone({ status, statusReason: 'Expired certificate' });

  await phone.launchApp();

  expect(screen.getByText('Expired certificate')).toBeOnTheScreen();
});

test.each([
  ['rejected', ['Delete account', 'Sign out', 'Edit profile']],
  ['suspended', ['Delete account', 'Sign out']],
])('offers a %s account %j', async (status, expectedNames) => {
  const phone = await app.createPhone({ status });

  await phone.launchApp();

  expect(listButtonNames()).toEqual(expectedNames);
});

test('shows the gate when a link opens a data screen', async () => {
  const phone = await app.createPhone({ status: 'pending' });

  await phone.launchApp('/students');

  expect(await screen.findByText('Your account is under review')).toBeOnTheScreen();
});

test('opens the tabs after an approval, without a restart', async () => {
  const phone = await app.createPhone({ status: 'pending' });
  await phone.launchApp();
  // The launch and the gate each read the status once before the first poll.
  await waitUntil(() => phone.adapters.network.requests.filter((request) => request === 'GET /v1/me').length >= 2);

  await app.server.call('setAccountStatus', phone.account.professionalId, 'approved');

  expect(await screen.findByRole('tab', { name: 'Schedule' })).toBeOnTheScreen();
});

describe('an approval while the profile form is open', () => {
  beforeEach(async () => {
    const phone = await app.createPhone({ status: 'pending' });
    await phone.launchApp();
    await pressButton('Edit profile');
    await fillField('Bio', 'Level 3 coach');
    await app.server.call('setAccountStatus', phone.account.professionalId, 'approved');
    await reconnectAndWaitForStatus(phone);
  });

  test('keeps the unsaved text', () => {
    expect(screen.getByLabelText('Bio')).toHaveDisplayValue('Level 3 coach');
  });

  test('opens the tabs after the form is saved', async () => {
    await pressButton('Save profile');

    expect(await screen.findByRole('tab', { name: 'Schedule' })).toBeOnTheScreen();
  });
});

test('closes an editor with unsaved changes at a suspension', async () => {
  const phone = await app.createPhone();
  await phone.launchApp('/students/new');
  await fillField('Name', 'Mia');

  await app.server.call('setAccountStatus', phone.account.professionalId, 'suspended', 'Expired certificate');

  expect(await screen.findByText('Your account is suspended')).toBeOnTheScreen();
});

test('says that the status is cached when launched offline', async () => {
  const phone = await app.createPhone({ status: 'pending' });
  await phone.setConnected(false);

  await phone.launchApp();

  expect(await screen.findByText(/This is your last known status/)).toBeOnTheScreen();
});
