import { screen } from '@testing-library/react-native';
import { createPackage, createSession, createStudent } from '../../../../server/test/factories';
import { createRecord } from '../../../../server/test/record-factories';
import { setUpApp } from '../../../test/set-up-app';
import { chooseStudentAction, openProfile, openProfileWithSession } from '../../../test/student-actions';
import { pressButton, pressControl } from '../../../test/user-actions';

const app = setUpApp();

test('shows the level, goals, notes and guardian', async () => {
  await openProfile(app, {
    level: 'Advanced',
    goals: 'Regionals',
    notes: 'Left-handed',
    guardianName: 'Carmen Torres',
  });

  expect(await screen.findByText('Advanced')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Goals/ })).toHaveTextContent(/Regionals.*Left-handed.*Carmen Torres/);
});

test('shows one amount due per currency', async () => {
  const phone = await app.createPhone();
  const { studentId } = await createPackage(phone.client, { price: '550.00', currency: 'USD' });
  await createPackage(phone.client, { studentId, price: '50.00', currency: 'USD' });
  await createPackage(phone.client, { studentId, price: '10000.00', currency: 'JPY' });

  await phone.launchApp(`/students/${studentId}`);

  expect(await screen.findByText('$600 due')).toBeOnTheScreen();
  expect(screen.getByText('¥10,000 due')).toBeOnTheScreen();
});

test('lists upcoming sessions soonest first, then past sessions latest first', async () => {
  const phone = await app.createPhone();
  const { studentId } = await createSession(phone.client, { startsAt: '2027-01-04T10:00:00.000Z' });
  await createSession(phone.client, { studentId, startsAt: '2027-01-11T10:00:00.000Z' });
  await createSession(phone.client, { studentId, startsAt: '2027-01-18T10:00:00.000Z' });
  await createSession(phone.client, { studentId, startsAt: '2027-01-25T10:00:00.000Z' });

  await phone.launchApp(`/students/${studentId}`);

  const rows = await screen.findAllByRole('button', { name: /^Mon, Jan/ });
  expect(rows[0]).toHaveAccessibleName(/Jan 18/);
  expect(rows[1]).toHaveAccessibleName(/Jan 25/);
  expect(rows[2]).toHaveAccessibleName(/Jan 11/);
  expect(rows[3]).toHaveAccessibleName(/Jan 4/);
});

test("heads an earlier year's sessions with that year", async () => {
  const phone = await app.createPhone();
  const { studentId } = await createSession(phone.client, { startsAt: '2026-12-29T10:00:00.000Z' });

  await phone.launchApp(`/students/${studentId}`);

  expect(await screen.findByRole('heading', { name: 'Past · 2026' })).toBeOnTheScreen();
});

test('lists the upcoming sessions after the third on request', async () => {
  const phone = await app.createPhone();
  const { id: studentId } = await createStudent(phone.client);
  await Promise.all(
    [18, 19, 20, 21, 22].map((day) => createSession(phone.client, { studentId, startsAt: `2027-01-${day}T10:00:00Z` })),
  );
  await phone.launchApp(`/students/${studentId}`);

  await pressButton('Show 2 more');

  expect(await screen.findByRole('button', { name: /^Fri, Jan 22/ })).toBeOnTheScreen();
});

test("describes a session by its record's summary", async () => {
  const phone = await app.createPhone();
  const session = await createSession(phone.client);
  await createRecord(phone.client, { sessionId: session.id, summary: 'Factored quadratics' });

  await phone.launchApp(`/students/${session.studentId}`);

  expect(await screen.findByText('Factored quadratics')).toBeOnTheScreen();
});

test('the Packages tab shows the used, booked and total sessions', async () => {
  await openProfileWithSession(app);

  await pressControl('tab', 'Packages');

  expect(await screen.findByRole('button', { name: /Winter 10-pack/ })).toHaveTextContent(/0\/10.*1 booked/);
});

test('Book opens the session editor with the student', async () => {
  await openProfile(app);

  await pressButton('Book');

  await screen.findByRole('button', { name: 'Save session' });
  expect(screen.getByRole('button', { name: /Mia Torres/ })).toBeOnTheScreen();
});

test('"Ask the assistant" opens the assistant with the student', async () => {
  await openProfile(app);

  await chooseStudentAction('Ask the assistant');

  await screen.findByRole('heading', { name: 'Assistant' });
  expect(await screen.findByText('Mia Torres')).toBeOnTheScreen();
});
