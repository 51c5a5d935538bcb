import { screen } from '@testing-library/react-native';
import { createPackage, createSession } from '../../../../../server/test/factories';
import { setUpApp } from '../../../../test/set-up-app';
import { fillField, pressButton } from '../../../../test/user-actions';

const app = setUpApp();

/** Opens the detail of a session that is linked to a 10-session package. */
async function openSession({ initialUsedSessions = 0, ...sessionFields } = {}) {
  const phone = await app.createPhone();
  const sessionPackage = await createPackage(phone.client, { initialUsedSessions });
  const session = await createSession(phone.client, { sessionPackage, ...sessionFields });
  await phone.launchApp(`/sessions/${session.id}`);
  return { phone, session };
}

test('completing plays a haptic', async () => {
  const { phone } = await openSession();

  await pressButton('Mark completed');

  await screen.findByText('1 credit used from Winter 10-pack');
  expect(phone.adapters.device.playSuccessHaptic).toHaveBeenCalledTimes(1);
});

test('Undo returns the credit', async () => {
  await openSession();
  await pressButton('Mark completed');

  await pressButton('Undo');

  expect(await screen.findByText('0/10 used')).toBeOnTheScreen();
});

test('a session on a later day stays scheduled when the question is declined', async () => {
  await openSession({ startsAt: '2027-01-13T10:00:00Z' });
  await pressButton('Mark completed');

  await pressButton('Not yet');

  expect(await screen.findByText('Scheduled')).toBeOnTheScreen();
});

test('without a usable credit, the session can take one from another package', async () => {
  const { phone, session } = await openSession({ initialUsedSessions: 10 });
  await createPackage(phone.client, { studentId: session.studentId, name: 'Spring 10-pack' });
  await pressButton('Mark completed');
  await screen.findByText('No credit used: Winter 10-pack has none left');

  await pressButton(/Use Spring 10-pack/);

  expect(await screen.findByText('1 credit used from Spring 10-pack')).toBeOnTheScreen();
});

test('without a usable credit, renewing the package charges the session to the renewal', async () => {
  await openSession({ initialUsedSessions: 10 });
  await pressButton('Mark completed');

  await pressButton(/^Renew package/);
  await pressButton('Save package');

  expect(await screen.findByText('1 credit used from Winter 10-pack')).toBeOnTheScreen();
});

test('the sheet offers to renew a package with one credit left', async () => {
  await openSession({ initialUsedSessions: 8 });

  await pressButton('Mark completed');

  expect(await screen.findByRole('button', { name: /^Renew package/ })).toBeOnTheScreen();
});

test('the payment for a renewal can be recorded from the sheet', async () => {
  await openSession({ initialUsedSessions: 8 });
  await pressButton('Mark completed');
  await pressButton(/^Renew package/);
  await fillField('Price', '600');
  await pressButton('Save package');

  await pressButton('Next package, $600 due');
  await pressButton('Save payment');

  expect(await screen.findByText('$600 payment recorded')).toBeOnTheScreen();
});

test('a payment recorded from the sheet can be undone', async () => {
  await openSession();
  await pressButton('Mark completed');
  await pressButton('Record payment, $550 due');
  await pressButton('Save payment');

  await pressButton('Undo payment');

  expect(await screen.findByRole('button', { name: 'Record payment, $550 due' })).toBeOnTheScreen();
});

test('Book next opens the editor one week later', async () => {
  await openSession();
  await pressButton('Mark completed');

  await pressButton(/^Book next/);

  expect(await screen.findByRole('button', { name: 'Date, Tue, Jan 19' })).toBeOnTheScreen();
});
