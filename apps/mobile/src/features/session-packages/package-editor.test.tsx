import { screen, waitFor } from '@testing-library/react-native';
import {
  createCompletedSession,
  createPackage,
  createSession,
  createStudent,
  fetchRow,
  fetchRows,
} from '../../../../server/test/factories';
import { createPayment } from '../../../../server/test/payment-factories';
import { waitUntil } from '../../../../server/test/wait-until';
import { setUpApp } from '../../../test/set-up-app';
import { fillField, pickDateOrTime, pressButton, setSwitch } from '../../../test/user-actions';

const app = setUpApp();

/** Saves the open form under `name` and resolves to the row that the server stored. */
async function savePackageAs(phone, name) {
  await fillField('Name', name);
  await pressButton('Save package');
  return waitUntil(async () => (await fetchRows(phone.client, 'packages')).find((row) => row.name === name));
}

/** The old package has one credit left and two booked sessions. */
async function openRenewal() {
  const phone = await app.createPhone();
  const sessionPackage = await createPackage(phone.client, { totalSessions: 10, initialUsedSessions: 9 });
  const coveredSession = await createSession(phone.client, { sessionPackage, startsAt: '2027-01-13T10:00:00.000Z' });
  const uncoveredSession = await createSession(phone.client, { sessionPackage, startsAt: '2027-01-20T10:00:00.000Z' });
  await phone.launchApp(`/packages/new?renewId=${sessionPackage.id}`);
  return { phone, oldPackage: sessionPackage, coveredSession, uncoveredSession };
}

test('sells a package to a picked student with the entered terms', async () => {
  const phone = await app.createPhone();
  const student = await createStudent(phone.client);
  await phone.launchApp('/packages');

  await pressButton('New package');
  await pressButton(/Mia Torres/);
  await fillField('Sessions', '5');
  await fillField('Price', '45,50');
  await pickDateOrTime('Starts', '2027-03-01');
  await fillField('Days valid', '30');
  await fillField('Already used', '2');

  expect(await savePackageAs(phone, 'Spring 5-pack')).toMatchObject({
    studentId: student.id,
    totalSessions: 5,
    usedSessions: 2,
    price: '45.50',
    expiresOn: '2027-03-30',
  });
});

test('finds a currency by its country', async () => {
  const phone = await app.createPhone();
  const student = await createStudent(phone.client);
  await phone.launchApp(`/packages/new?studentId=${student.id}`);

  await pressButton('Currency, USD');
  await fillField('Search by currency or country', 'japan');
  await pressButton(/Yen/);

  expect(await screen.findByRole('button', { name: 'Currency, JPY' })).toBeOnTheScreen();
});

test("a student's first package is prefilled from the last one sold", async () => {
  const phone = await app.createPhone();
  await createPackage(phone.client, { name: 'Junior 8-pack', price: '420.00' });
  const student = await createStudent(phone.client, { name: 'Noah Kim' });

  await phone.launchApp(`/packages/new?studentId=${student.id}`);

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Junior 8-pack');
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('420');
});

test('renewing moves only the sessions that the old package cannot cover', async () => {
  const { phone, oldPackage, coveredSession, uncoveredSession } = await openRenewal();

  const newPackage = await savePackageAs(phone, 'Spring 10-pack');

  expect(await fetchRow(phone.client, 'sessions', coveredSession.id)).toMatchObject({ packageId: oldPackage.id });
  expect(await fetchRow(phone.client, 'sessions', uncoveredSession.id)).toMatchObject({ packageId: newPackage.id });
});

test('renewing moves no session when the offer is switched off', async () => {
  const { phone, oldPackage, uncoveredSession } = await openRenewal();

  await setSwitch('Move 1 upcoming session here', false);
  await savePackageAs(phone, 'Spring 10-pack');

  expect(await fetchRow(phone.client, 'sessions', uncoveredSession.id)).toMatchObject({ packageId: oldPackage.id });
});

test('a package sold for a completed session gives it a credit', async () => {
  const phone = await app.createPhone();
  const session = await createCompletedSession(phone.client, { startsAt: '2027-01-11T10:00:00.000Z' });
  await phone.launchApp(`/packages/new?sessionId=${session.id}`);

  await fillField('Price', '550');
  await pressButton('Save package');

  await waitFor(async () =>
    expect(await fetchRow(phone.client, 'sessions', session.id)).toMatchObject({ creditUsed: true }),
  );
});

test('an edit keeps a field that another device changed meanwhile', async () => {
  const phone = await app.createPhone();
  const sessionPackage = await createPackage(phone.client);
  await phone.launchApp(`/packages/${sessionPackage.id}/edit`);
  await screen.findByLabelText('Name');
  await phone.client.patch(`/v1/packages/${sessionPackage.id}`, { price: '500.00' });

  expect(await savePackageAs(phone, 'Spring 10-pack')).toMatchObject({ price: '500.00' });
});

test('the currency of a package with a payment is locked, with the reason', async () => {
  const phone = await app.createPhone();
  const { packageId } = await createPayment(phone.client);

  await phone.launchApp(`/packages/${packageId}/edit`);

  expect(await screen.findByText(/^Payments were recorded in this currency/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Currency/ })).not.toBeOnTheScreen();
});
