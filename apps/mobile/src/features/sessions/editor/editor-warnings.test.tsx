import { screen } from '@testing-library/react-native';
import { createExceptionRange, createSlot } from '../../../../../server/test/availability-factories';
import { createPackage, createSession } from '../../../../../server/test/factories';
import { setUpApp } from '../../../../test/set-up-app';
import { pressButton } from '../../../../test/user-actions';

const app = setUpApp();

test('an overlap names the other session and offers a free time', async () => {
  const phone = await app.createPhone();
  const { studentId } = await createSession(phone.client);
  await phone.launchApp(`/sessions/new?studentId=${studentId}&startsAt=2027-01-12T10:30:00Z`);
  await screen.findByText('Overlaps Mia Torres, 10:00–11:00 AM');

  await pressButton(/^Move to 11:00/);

  expect(screen.queryByText(/^Overlaps/)).not.toBeOnTheScreen();
});

test.each([
  ['2027-01-13T10:00:00Z', 'Outside your available hours'],
  ['2027-02-15T10:00:00Z', 'During your time off'],
  ['2027-04-05T10:00:00Z', 'Winter 10-pack is valid until Mar 31.'],
])('a session at %s warns "%s"', async (startsAt, expectedWarning) => {
  const phone = await app.createPhone();
  await createSlot(phone.client, { weekday: 1 });
  await createExceptionRange(phone.client, { startDate: '2027-02-15' });
  const { studentId } = await createPackage(phone.client);

  await phone.launchApp(`/sessions/new?studentId=${studentId}&startsAt=${startsAt}`);

  expect(await screen.findByText(expectedWarning)).toBeOnTheScreen();
});

test('warns when the last credit is already booked', async () => {
  const phone = await app.createPhone();
  const sessionPackage = await createPackage(phone.client, { initialUsedSessions: 9 });
  await createSession(phone.client, { sessionPackage });

  await phone.launchApp(`/sessions/new?studentId=${sessionPackage.studentId}`);

  expect(await screen.findByText('Winter 10-pack is fully booked.')).toBeOnTheScreen();
});

test('does not warn about the session that gets the last credit of an overbooked package', async () => {
  const phone = await app.createPhone();
  const sessionPackage = await createPackage(phone.client, { initialUsedSessions: 9 });
  const { id } = await createSession(phone.client, { sessionPackage });
  await createSession(phone.client, { sessionPackage, startsAt: '2027-01-19T10:00:00Z' });

  await phone.launchApp(`/sessions/${id}/edit`);

  await screen.findByRole('button', { name: 'Package, Winter 10-pack' });
  expect(screen.queryByText(/fully booked/)).not.toBeOnTheScreen();
});

test('a fully booked package offers another package of the student', async () => {
  const phone = await app.createPhone();
  const sessionPackage = await createPackage(phone.client, { initialUsedSessions: 9 });
  const { studentId } = await createSession(phone.client, { sessionPackage });
  await createPackage(phone.client, { studentId, name: 'Spring 10-pack', validityDays: 180 });
  await phone.launchApp(`/sessions/new?studentId=${studentId}`);

  await pressButton('Use Spring 10-pack');

  expect(await screen.findByRole('button', { name: 'Package, Spring 10-pack' })).toBeOnTheScreen();
});
