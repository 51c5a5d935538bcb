import { screen } from '@testing-library/react-native';
import { createSlot } from '../../../../../server/test/availability-factories';
import { createPackage, createSession, createStudent } from '../../../../../server/test/factories';
import { setUpApp } from '../../../../test/set-up-app';
import { fillField, pressButton, pressControl } from '../../../../test/user-actions';

const app = setUpApp();

function findButton(name) {
  return screen.findByRole('button', { name });
}

test('choosing a student fills in the details of their latest session', async () => {
  const phone = await app.createPhone();
  await createSession(phone.client, { type: 'Footwork', durationMin: 45, location: 'Gym' });
  await phone.launchApp('/sessions/new');

  await pressButton(/Mia Torres/);

  expect(await findButton('Type, Footwork')).toBeOnTheScreen();
  expect(await findButton('Location or link, Gym')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '45 minutes' })).toBeChecked();
});

test('a duration that the user chose survives a change of student', async () => {
  const phone = await app.createPhone();
  await createSession(phone.client, { durationMin: 45 });
  const student = await createStudent(phone.client, { name: 'Noah Kim' });
  await phone.launchApp(`/sessions/new?studentId=${student.id}`);
  await pressControl('radio', '90 minutes');

  await pressButton('Student, Noah Kim');
  await pressButton(/Mia Torres/);

  expect(await screen.findByRole('radio', { name: '90 minutes' })).toBeChecked();
});

test('starts at the first free time of the tapped day', async () => {
  const phone = await app.createPhone();
  await createSlot(phone.client, { weekday: 4, startTime: '09:00', endTime: '12:00' });
  const { studentId } = await createSession(phone.client, { startsAt: '2027-01-14T09:00:00Z' });

  await phone.launchApp(`/sessions/new?studentId=${studentId}&date=2027-01-14`);

  expect(await findButton(/^Start, 10:00/)).toBeOnTheScreen();
});

test('preselects the active package that expires first', async () => {
  const phone = await app.createPhone();
  const { studentId } = await createPackage(phone.client, { validityDays: 90 });
  await createPackage(phone.client, { studentId, name: 'January block', validityDays: 31 });
  await createPackage(phone.client, { studentId, name: 'Expired block', validityDays: 5 });

  await phone.launchApp(`/sessions/new?studentId=${studentId}`);

  expect(await findButton('Package, January block')).toBeOnTheScreen();
});

test('selects a package that is created from the editor', async () => {
  const phone = await app.createPhone();
  await phone.launchApp(`/sessions/new?studentId=${(await createStudent(phone.client)).id}`);
  await pressButton('Package, No package');
  await pressButton('New package');
  await fillField('Price', '550');

  await pressButton('Save package');

  expect(await findButton('Package, Session package')).toBeOnTheScreen();
});

test("shows the start in the profile's zone, and names that zone, when the device is in another", async () => {
  const phone = await app.createPhone({ timezone: 'Europe/Rome' });
  phone.adapters.device.regionalSettings.timeZone = 'Asia/Dubai';
  const { id } = await createSession(phone.client, { startsAt: '2027-07-04T22:30:00Z' });

  await phone.launchApp(`/sessions/${id}/edit`);

  expect(await findButton('Date, Mon, Jul 5')).toBeOnTheScreen();
  expect(screen.getByText(/Rome time/)).toBeOnTheScreen();
});

test('ignores invalid link parameters', async () => {
  const phone = await app.createPhone();
  const { id } = await createStudent(phone.client);

  await phone.launchApp(`/sessions/new?studentId=${id}&date=2027-02-30&startsAt=soon&durationMin=9000`);

  expect(await findButton('Date, Tue, Jan 12')).toBeOnTheScreen();
});
