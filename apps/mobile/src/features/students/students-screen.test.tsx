import { screen } from '@testing-library/react-native';
import { createPackage, createSession, createStudent } from '../../../../server/test/factories';
import { setUpApp } from '../../../test/set-up-app';
import { fillField, pressButton, pressControl } from '../../../test/user-actions';

const app = setUpApp();

test('search ignores case and accents', async () => {
  const phone = await app.createPhone();
  await createStudent(phone.client, { name: 'Álvaro Díaz' });
  await createStudent(phone.client, { name: 'Mia Torres' });
  await phone.launchApp('/students');

  await fillField('Search by name', 'alvaro');

  expect(await screen.findByRole('button', { name: /Álvaro Díaz/ })).toBeOnTheScreen();
  expect(screen.queryByText('Mia Torres')).not.toBeOnTheScreen();
});

test('the Archived filter lists only archived students', async () => {
  const phone = await app.createPhone();
  await createStudent(phone.client, { name: 'Mia Torres' });
  const archivedStudent = await createStudent(phone.client, { name: 'Hannah Weiss' });
  await phone.client.patch(`/v1/students/${archivedStudent.id}`, { status: 'archived' });
  await phone.launchApp('/students');

  await pressControl('radio', 'Archived 1');

  expect(await screen.findByRole('button', { name: /Hannah Weiss/ })).toBeOnTheScreen();
  expect(screen.queryByText('Mia Torres')).not.toBeOnTheScreen();
});

test('a student added from the Archived filter is listed', async () => {
  const phone = await app.createPhone();
  await createStudent(phone.client);
  await phone.launchApp('/students');
  await pressControl('radio', 'Archived 0');
  await pressButton('New student');
  await fillField('Name', 'Noah Kim');

  await pressButton('Save student');

  expect(await screen.findByRole('button', { name: /Noah Kim/ })).toBeOnTheScreen();
});

test('a row sums the credits of the active packages', async () => {
  const phone = await app.createPhone();
  const { studentId } = await createPackage(phone.client, { totalSessions: 10, initialUsedSessions: 6 });
  await createPackage(phone.client, { studentId, totalSessions: 5 });

  await phone.launchApp('/students');

  expect(await screen.findByRole('button', { name: /Mia Torres/ })).toHaveTextContent(/9 left/);
});

test('a row shows the next session', async () => {
  const phone = await app.createPhone();
  const { studentId } = await createSession(phone.client, { startsAt: '2027-01-20T10:00:00.000Z' });
  await createSession(phone.client, { studentId, startsAt: '2027-01-13T17:00:00.000Z' });

  await phone.launchApp('/students');

  expect(await screen.findByRole('button', { name: /Mia Torres/ })).toHaveTextContent(/Tomorrow, 5:00 PM/);
});
