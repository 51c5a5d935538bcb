import { screen } from '@testing-library/react-native';
import { createNotification } from '../../../test/notification-actions';
import { setUpApp } from '../../../test/set-up-app';
import { fillField, pressButton } from '../../../test/user-actions';

const app = setUpApp();
let phone;

beforeEach(async () => {
  phone = await app.createPhone();
  await phone.launchApp('/more');
});

test.each(['Availability', 'Notifications', 'Packages', 'Calendar feed', 'Export', 'Sync status'])(
  'opens %s',
  async (title) => {
    const titlePattern = new RegExp(`^${title}`);

    await pressButton(titlePattern);

    expect(await screen.findAllByRole('heading', { name: titlePattern })).not.toHaveLength(0);
  },
);

test('counts unread notifications', async () => {
  await createNotification(app.server, phone);

  expect(await screen.findByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
});

test('counts the edits that wait to sync', async () => {
  await phone.setConnected(false);
  await phone.openPath('/students/new');
  await fillField('Name', 'Mia Torres');

  await pressButton('Save student');

  expect(await screen.findByRole('button', { name: 'Sync status, 1 waiting' })).toBeOnTheScreen();
});
