import { screen } from '@testing-library/react-native';
import { setUpApp } from '../../../test/set-up-app';
import { chooseStudentAction, openProfile, openProfileWithSession } from '../../../test/student-actions';
import { pressButton } from '../../../test/user-actions';

const app = setUpApp();

test('Call dials the only number at once', async () => {
  const { phone } = await openProfile(app, { guardianPhone: '+1 (212) 555-0142' });

  await pressButton('Call');

  expect(phone.adapters.device.openUrl).toHaveBeenCalledWith('tel:+12125550142');
});

test('Text reaches the chosen one of two numbers', async () => {
  const { phone } = await openProfile(app, { phone: '555 0100', guardianName: 'Carmen', guardianPhone: '555 0142' });

  await pressButton('Text');
  await pressButton(/Carmen \(parent\)/);

  expect(phone.adapters.device.openUrl).toHaveBeenCalledWith('sms:5550142');
});

test('Email without an address leads to the editor', async () => {
  await openProfile(app);

  await pressButton('Email');
  await pressButton(/Add email/);

  expect(await screen.findByRole('heading', { name: 'Edit student' })).toBeOnTheScreen();
});

test('a number that no app opens can be copied', async () => {
  const { phone } = await openProfile(app, { phone: '555 0100' });
  phone.adapters.device.openUrl.mockRejectedValue(new Error('No activity handles the URL'));

  await pressButton('Call');
  await pressButton('Copy');

  expect(phone.adapters.device.copyText).toHaveBeenCalledWith('555 0100');
});

test('shares the upcoming sessions', async () => {
  const phone = await openProfileWithSession(app);

  await chooseStudentAction('Share upcoming sessions');

  expect(phone.adapters.device.shareText).toHaveBeenCalledWith(expect.stringContaining('Tue, Jan 12, 10:00–11:00'));
});
