import { screen, waitFor } from '@testing-library/react-native';
import { createPackage, createStudent, fetchRows } from '../../../../server/test/factories';
import { createMessage } from '../../../../server/test/record-factories';
import { setUpApp } from '../../../test/set-up-app';
import { fillField, pressButton } from '../../../test/user-actions';

const app = setUpApp();

/** Sets a student's level to "Advanced" offline at 08:00, while another device sets it to "Beginner". */
async function arrangeConflict(otherEditedAt) {
  const phone = await app.createPhone();
  const student = await createStudent(phone.client);
  await phone.launchApp(`/students/${student.id}/edit`);
  await phone.setConnected(false);
  await fillField('Level or grade', 'Advanced');
  await pressButton('Save student');
  await app.server.call('setNow', '2027-01-12T08:10:00Z');
  await phone.client.patch(`/v1/students/${student.id}`, { level: 'Beginner' }, { 'X-Edited-At': otherEditedAt });
  await phone.setConnected(true);
  return phone;
}

async function openLosingEdit() {
  const phone = await arrangeConflict('2027-01-12T08:05:00Z');
  await pressButton("1 change didn't sync");
  return phone;
}

async function openEditOfDeletedMessage() {
  const phone = await app.createPhone();
  const { id } = await createMessage(phone.client);
  await phone.launchApp(`/messages/${id}/edit`);
  await fillField('Message', 'Bring new strings');
  await phone.setConnected(false);
  await pressButton(/^Save/);
  await phone.client.delete(`/v1/messages/${id}`);
  await phone.setConnected(true);
  await pressButton("1 change didn't sync");
}

test('a losing edit is shown with its content', async () => {
  await openLosingEdit();

  expect(await screen.findByText('Advanced')).toBeOnTheScreen();
});

test("a losing edit is shown with the other device's value", async () => {
  await openLosingEdit();

  expect(await screen.findByText('Beginner')).toBeOnTheScreen();
});

test('a losing edit can be applied again', async () => {
  const phone = await openLosingEdit();

  await pressButton('Apply my edit');

  await waitFor(async () => expect(await fetchRows(phone.client, 'students')).toMatchObject([{ level: 'Advanced' }]));
});

test('Edit opens the editor with the rejected content', async () => {
  await openLosingEdit();

  await pressButton('Edit');

  expect(await screen.findByLabelText('Level or grade')).toHaveDisplayValue('Advanced');
});

test('saving the corrected edit replaces the rejected one', async () => {
  await openLosingEdit();
  await pressButton('Edit');

  await pressButton('Save student');

  expect(await screen.findByText('Nothing waiting to sync')).toBeOnTheScreen();
});

test('a rejected edit is discarded after a confirmation', async () => {
  await openLosingEdit();
  await pressButton('Discard');

  await pressButton('Discard change');

  expect(await screen.findByText('Nothing waiting to sync')).toBeOnTheScreen();
});

test.each(['Edit', 'Retry'])('an edit of a deleted row does not offer %s', async (name) => {
  await openEditOfDeletedMessage();

  await screen.findByRole('button', { name: 'Discard' });
  await waitFor(() => expect(screen.queryByRole('button', { name })).toBeNull());
});

test('an edit of a deleted row names what is missing', async () => {
  await openEditOfDeletedMessage();

  expect(await screen.findByText('The message no longer exists.')).toBeOnTheScreen();
});

test('a rejected payment keeps the currency that it was entered in', async () => {
  const phone = await app.createPhone();
  const { id } = await createPackage(phone.client);
  await phone.launchApp(`/packages/${id}`);
  await phone.setConnected(false);
  await pressButton('Record payment');
  await pressButton('Save payment');
  await phone.client.patch(`/v1/packages/${id}`, { currency: 'EUR' });

  await phone.setConnected(true);
  await screen.findAllByText(/€550/);
  await pressButton("1 change didn't sync");

  expect(await screen.findByText('$550')).toBeOnTheScreen();
});

test('a winning edit shows the value that it replaced', async () => {
  await arrangeConflict('2027-01-12T07:55:00Z');

  await pressButton('Your edit replaced an earlier one');

  expect(await screen.findByText('Beginner')).toBeOnTheScreen();
});
