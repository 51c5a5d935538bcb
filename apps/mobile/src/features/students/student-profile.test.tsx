import { screen, waitFor } from '@testing-library/react-native';
import { createPackage, createSession, createStudent, fetchRow } from '../../../../server/test/factories';
import { createRecord } from '../../../../server/test/record-factories';
import { setUpApp } from '../../../test/set-up-app';
import { pressButton, pressControl } from '../../../test/user-actions';

const app = setUpApp();

async function openProfile(studentFields) {
  const phone = await app.createPhone();
  const student = await createStudent(phone.client, studentFields);
  await phone.launchApp(`/students/${student.id}`);
  return { phone, student };
}

async function openProfileWithSession() {
  const phone = await app.createPhone();
  const sessionPackage = await createPackage(phone.client, { totalSessions: 10 });
  const session = await createSession(phone.client, { sessionPackage, startsAt: '2027-01-12T10:00:00.000Z' });
  await phone.launchApp(`/students/${session.studentId}`);
  return { phone, session };
}

async function chooseMenuAction(label) {
  await pressButton('Student actions');
  await pressButton(label);
}

describe('content', () => {
  test('shows the level, goals, notes and guardian', async () => {
    await openProfile({ level: 'Advanced', goals: 'Regionals', notes: 'Left-handed', guardianName: 'Carmen Torres' });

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

  test('lists the upcoming sessions after the third on request', async () => {
    const phone = await app.createPhone();
    const { id: studentId } = await createStudent(phone.client);
    await Promise.all(
      [18, 19, 20, 21, 22].map((day) =>
        createSession(phone.client, { studentId, startsAt: `2027-01-${day}T10:00:00Z` }),
      ),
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
    await openProfileWithSession();

    await pressControl('tab', 'Packages');

    expect(await screen.findByRole('button', { name: /Winter 10-pack/ })).toHaveTextContent(/0\/10.*1 booked/);
  });
});

describe('navigation', () => {
  test('Book opens the session editor with the student', async () => {
    await openProfile();

    await pressButton('Book');

    await screen.findByRole('button', { name: 'Save session' });
    expect(screen.getByRole('button', { name: /Mia Torres/ })).toBeOnTheScreen();
  });

  test('"Ask the assistant" opens the assistant with the student', async () => {
    await openProfile();

    await chooseMenuAction('Ask the assistant');

    await screen.findByRole('heading', { name: 'Assistant' });
    expect(await screen.findByText('Mia Torres')).toBeOnTheScreen();
  });
});

describe('contacting', () => {
  test('Call dials the only number at once', async () => {
    const { phone } = await openProfile({ guardianPhone: '+1 (212) 555-0142' });

    await pressButton('Call');

    expect(phone.adapters.device.openUrl).toHaveBeenCalledWith('tel:+12125550142');
  });

  test('Text reaches the chosen one of two numbers', async () => {
    const { phone } = await openProfile({ phone: '555 0100', guardianName: 'Carmen', guardianPhone: '555 0142' });

    await pressButton('Text');
    await pressButton(/Carmen \(parent\)/);

    expect(phone.adapters.device.openUrl).toHaveBeenCalledWith('sms:5550142');
  });

  test('Email without an address leads to the editor', async () => {
    await openProfile();

    await pressButton('Email');
    await pressButton(/Add email/);

    expect(await screen.findByRole('heading', { name: 'Edit student' })).toBeOnTheScreen();
  });

  test('a number that no app opens can be copied', async () => {
    const { phone } = await openProfile({ phone: '555 0100' });
    phone.adapters.device.openUrl.mockRejectedValue(new Error('No activity handles the URL'));

    await pressButton('Call');
    await pressButton('Copy');

    expect(phone.adapters.device.copyText).toHaveBeenCalledWith('555 0100');
  });

  test('shares the upcoming sessions', async () => {
    const { phone } = await openProfileWithSession();

    await chooseMenuAction('Share upcoming sessions');

    expect(phone.adapters.device.shareText).toHaveBeenCalledWith(expect.stringContaining('Tue, Jan 12, 10:00–11:00'));
  });
});

describe('status', () => {
  test('marks an invited student active', async () => {
    const { phone, student } = await openProfile();

    await chooseMenuAction('Mark active');

    await waitFor(async () =>
      expect(await fetchRow(phone.client, 'students', student.id)).toMatchObject({ status: 'active' }),
    );
  });

  test('archiving first shows the upcoming sessions and unused credits', async () => {
    await openProfileWithSession();

    await chooseMenuAction('Archive student');

    expect(await screen.findByText('1 upcoming session')).toBeOnTheScreen();
    expect(screen.getByText('10 unused credits')).toBeOnTheScreen();
  });

  test.each([
    ['Archive and cancel 1 session', 'Cancelled'],
    ['Archive and keep sessions', 'Scheduled'],
  ])('"%s" archives the student and leaves the session %s', async (buttonName, expectedStatus) => {
    await openProfileWithSession();
    await chooseMenuAction('Archive student');

    await pressButton(buttonName);

    await screen.findByText(/^Student archived/);
    expect(screen.getByText('Archived')).toBeOnTheScreen();
    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  });

  test('Undo after archiving restores the status and the cancelled sessions', async () => {
    await openProfileWithSession();
    await chooseMenuAction('Archive student');
    await pressButton('Archive and cancel 1 session');

    await pressButton('Undo');

    expect(await screen.findByText('Scheduled')).toBeOnTheScreen();
    expect(screen.getByText('Invited')).toBeOnTheScreen();
  });

  test('restores an archived student as active', async () => {
    await openProfile();
    await chooseMenuAction('Archive student');
    await pressButton('Archive');

    await pressButton('Restore');

    expect(await screen.findByText('Active')).toBeOnTheScreen();
  });
});
