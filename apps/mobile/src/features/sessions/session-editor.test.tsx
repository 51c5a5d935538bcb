import { screen, waitFor } from '@testing-library/react-native';
import { createExceptionRange, createSlot } from '../../../../server/test/availability-factories';
import { createPackage, createSession, createStudent, fetchRow, fetchRows } from '../../../../server/test/factories';
import { fetchSessionValues } from '../../../../server/test/series-factories';
import { setUpApp } from '../../../test/set-up-app';
import { fillField, pickDateOrTime, pressButton, pressControl } from '../../../test/user-actions';

const app = setUpApp();

function findButton(name) {
  return screen.findByRole('button', { name });
}

async function enterLocation(location) {
  await pressButton(/^Location or link,/);
  await fillField('Location or link', location);
  await pressButton('Done');
}

describe('defaults', () => {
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
});

describe('warnings', () => {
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

    await findButton('Package, Winter 10-pack');
    expect(screen.queryByText(/fully booked/)).not.toBeOnTheScreen();
  });

  test('a fully booked package offers another package of the student', async () => {
    const phone = await app.createPhone();
    const sessionPackage = await createPackage(phone.client, { initialUsedSessions: 9 });
    const { studentId } = await createSession(phone.client, { sessionPackage });
    await createPackage(phone.client, { studentId, name: 'Spring 10-pack', validityDays: 180 });
    await phone.launchApp(`/sessions/new?studentId=${studentId}`);

    await pressButton('Use Spring 10-pack');

    expect(await findButton('Package, Spring 10-pack')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('refuses a duration above 4 hours', async () => {
    const phone = await app.createPhone();
    await phone.launchApp(`/sessions/${(await createSession(phone.client)).id}/edit`);
    await pressControl('radio', 'Other');
    await fillField('Minutes', '300');

    await pressButton('Done');

    expect(await screen.findByText('Choose a length between 15 minutes and 4 hours')).toBeOnTheScreen();
  });

  test('a session booked offline syncs after reconnecting', async () => {
    const phone = await app.createPhone();
    const { id: packageId, studentId } = await createPackage(phone.client);
    await phone.launchApp(`/sessions/new?studentId=${studentId}`);
    await phone.setConnected(false);
    await enterLocation(' Court 2 ');
    await pressButton('Save session');
    await findButton(/^Mia Torres, 8:00/);

    await phone.setConnected(true);

    await waitFor(async () =>
      expect(await fetchRows(phone.client, 'sessions')).toMatchObject([{ packageId, location: 'Court 2' }]),
    );
  });

  test('an unchanged start in the second pass of a repeated DST hour does not move', async () => {
    const phone = await app.createPhone({ timezone: 'Europe/London' });
    const { id } = await createSession(phone.client, { startsAt: '2027-10-31T01:30:00Z' });
    await phone.launchApp(`/sessions/${id}/edit`);
    await pickDateOrTime('Start', '01:30');
    await enterLocation('Gym');

    await pressButton('Save session');

    await waitFor(async () =>
      expect(await fetchRow(phone.client, 'sessions', id)).toMatchObject({
        location: 'Gym',
        startsAt: '2027-10-31T01:30:00.000Z',
      }),
    );
  });

  test('an edit keeps a field that another device changed while the form was open', async () => {
    const phone = await app.createPhone();
    const { id } = await createSession(phone.client);
    await phone.launchApp(`/sessions/${id}/edit`);
    await pressControl('radio', '90 minutes');
    await phone.client.patch(`/v1/sessions/${id}`, { location: 'Gym' });

    await pressButton('Save session');

    await waitFor(async () =>
      expect(await fetchRow(phone.client, 'sessions', id)).toMatchObject({ durationMin: 90, location: 'Gym' }),
    );
  });

  test('a rejected booking reopens with its content and can be moved', async () => {
    const phone = await app.createPhone();
    const student = await createStudent(phone.client);
    await phone.launchApp(`/sessions/new?studentId=${student.id}&startsAt=2027-01-12T10:00:00Z&durationMin=45`);
    await phone.setConnected(false);
    await pressButton('Save session');
    await createSession(phone.client);
    await phone.setConnected(true);
    await pressButton(/1 change didn't sync/);

    await pressButton('Edit');
    await pickDateOrTime('Start', '15:00');
    await pressButton('Save session');

    await waitFor(async () => expect(await fetchSessionValues(phone.client, 'durationMin')).toEqual([60, 45]));
    expect(screen.queryByText(/didn't sync/)).not.toBeOnTheScreen();
  });
});
