import { screen, waitFor } from '@testing-library/react-native';
import { createStudent, fetchRow } from '../../../../server/test/factories';
import { setUpApp } from '../../../test/set-up-app';
import { fillField, pressButton } from '../../../test/user-actions';

const app = setUpApp();

test('an empty name shows its error beside the field', async () => {
  const phone = await app.createPhone();
  await phone.launchApp('/students/new');

  await pressButton('Save student');

  expect(await screen.findByText("Enter the student's name")).toBeOnTheScreen();
});

test('a failed save keeps the content and offers Retry', async () => {
  const phone = await app.createPhone();
  await phone.launchApp('/students/new');
  await fillField('Name', 'Mia Torres');
  phone.adapters.storage.shouldFailWrite = () => true;

  await pressButton('Save student');

  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mia Torres');
});

test('closing a changed form asks before discarding it', async () => {
  const phone = await app.createPhone();
  await phone.launchApp('/students/new');
  await fillField('Name', 'Mia Torres');

  await pressButton('Close');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('an offline edit survives a restart and syncs after reconnecting', async () => {
  const phone = await app.createPhone();
  const student = await createStudent(phone.client);
  await phone.launchApp(`/students/${student.id}/edit`);
  await phone.setConnected(false);
  await fillField('Level or grade', 'Advanced');
  await pressButton('Save student');
  await phone.restartApp('/students');
  await screen.findByText(/1 change will sync later/);

  await phone.setConnected(true);

  await waitFor(async () =>
    expect(await fetchRow(phone.client, 'students', student.id)).toMatchObject({ level: 'Advanced' }),
  );
});
