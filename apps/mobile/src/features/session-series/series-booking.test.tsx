import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { createExceptionRange } from '../../../../server/test/availability-factories';
import { createPackage, createSession, createStudent } from '../../../../server/test/factories';
import { createSeries, fetchSessionValues } from '../../../../server/test/series-factories';
import { setUpApp } from '../../../test/set-up-app';
import { pickDateOrTime, pressButton, pressControl } from '../../../test/user-actions';

const app = setUpApp();

async function openWeeklyRepeat(phone, studentId) {
  await phone.launchApp(`/sessions/new?studentId=${studentId}&startsAt=2027-01-12T10:00:00Z`);
  await pressButton(/^Repeat/);
  await pressControl('radio', 'Weekly');
}

/** Fills the editor with Tuesdays at 10:00 from 12 to 26 January. */
async function enterThreeTuesdays(phone) {
  await openWeeklyRepeat(phone, (await createStudent(phone.client, { name: 'Noah Kim' })).id);
  await pressControl('tab', 'On a date');
  await pickDateOrTime('Until', '2027-01-26');
  await pressButton('Done');
}

/** Returns each start as "01-12T10:00". */
async function fetchStarts(phone) {
  return (await fetchSessionValues(phone.client, 'startsAt')).map((startsAt) => startsAt.slice(5, 16));
}

test('a series booked offline survives a restart and syncs', async () => {
  const phone = await app.createPhone();
  await enterThreeTuesdays(phone);
  await phone.setConnected(false);
  await pressButton('Save 3 sessions');
  await phone.restartApp();
  await screen.findByText(/1 change will sync later/);

  await phone.setConnected(true);

  await waitFor(async () => expect(await fetchStarts(phone)).toEqual(['01-12T10:00', '01-19T10:00', '01-26T10:00']));
});

test('repeats on two weekdays every two weeks until the package is used up', async () => {
  const phone = await app.createPhone();
  await openWeeklyRepeat(phone, (await createPackage(phone.client, { initialUsedSessions: 7 })).studentId);
  await pressControl('radio', 'Every 2 weeks');
  await pressControl('checkbox', 'Thursday');
  await pressControl('tab', 'With package');
  await pressButton('Done');

  await pressButton('Save 3 sessions');

  await waitFor(async () => expect(await fetchStarts(phone)).toEqual(['01-12T10:00', '01-14T10:00', '01-26T10:00']));
});

test('a new date moves the series to that weekday', async () => {
  const phone = await app.createPhone();
  await enterThreeTuesdays(phone);

  await pickDateOrTime('Date', '2027-01-13');
  await pressButton('Save 2 sessions');

  await waitFor(async () => expect(await fetchStarts(phone)).toEqual(['01-13T10:00', '01-20T10:00']));
});

test('a Monday evening series in Los Angeles is shown on Monday, though it is Tuesday in UTC', async () => {
  const phone = await app.createPhone({ timezone: 'America/Los_Angeles' });
  const occurrence = { id: randomUUID(), startsAt: '2027-01-12T01:00:00Z' };
  await createSeries(phone.client, { occurrences: [occurrence] });

  await phone.launchApp(`/sessions/${occurrence.id}`);

  expect(await screen.findByText('Every Monday until Jan 11')).toBeOnTheScreen();
});

test('refuses an end date that gives more than 104 sessions', async () => {
  const phone = await app.createPhone();
  await openWeeklyRepeat(phone, (await createStudent(phone.client)).id);
  await pressControl('tab', 'On a date');

  await pickDateOrTime('Until', '2099-12-31');

  expect(await screen.findByText(/more than 104 sessions/)).toBeOnTheScreen();
});

test('the preview books a kept overlap and skips time off', async () => {
  const phone = await app.createPhone();
  await createSession(phone.client, { startsAt: '2027-01-19T10:30:00Z' });
  await createExceptionRange(phone.client, { startDate: '2027-01-26' });
  await enterThreeTuesdays(phone);
  await pressButton('Save 3 sessions');

  await pressControl('radio', 'Keep Tue, Jan 19');
  await pressButton('Book 2 sessions');

  await waitFor(async () => expect(await fetchStarts(phone)).toEqual(['01-12T10:00', '01-19T10:00', '01-19T10:30']));
});

describe('a series rejected for an overlap', () => {
  async function openRejectedSeries() {
    const phone = await app.createPhone();
    await enterThreeTuesdays(phone);
    await phone.setConnected(false);
    await pressButton('Save 3 sessions');
    await createSession(phone.client, { startsAt: '2027-01-19T10:30:00Z' });
    await phone.setConnected(true);
    await pressButton(/1 change didn't sync/);
    return phone;
  }

  test('is stored by Book anyway', async () => {
    const phone = await openRejectedSeries();

    await pressButton('Book anyway');

    await waitFor(async () => expect(await fetchStarts(phone)).toHaveLength(4));
  });

  test('is replaced by a single session when Repeat is switched off', async () => {
    const phone = await openRejectedSeries();
    await pressButton('Edit');
    await pressButton(/^Repeat/);
    await pressControl('radio', 'Never');
    await pressButton('Done');

    await pressButton('Save session');

    await waitFor(async () => expect(await fetchStarts(phone)).toEqual(['01-12T10:00', '01-19T10:30']));
    expect(screen.queryByText(/didn't sync/)).not.toBeOnTheScreen();
  });

  test('reopens in the editor with its rule', async () => {
    await openRejectedSeries();

    await pressButton('Edit');

    expect(await screen.findByRole('button', { name: 'Repeat, Weekly, 3 times' })).toBeOnTheScreen();
  });
});
