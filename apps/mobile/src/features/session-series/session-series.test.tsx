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

describe('booking', () => {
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

describe('changing the second of three sessions', () => {
  async function openSecondSession() {
    const phone = await app.createPhone();
    const { occurrences } = await createSeries(phone.client);
    await phone.launchApp(`/sessions/${occurrences[1].id}`);
    return phone;
  }

  async function saveNewStart(time, scopeLabel) {
    await pressButton('Edit session');
    await pickDateOrTime('Start', time);
    await pressButton('Save session');
    await pressButton(new RegExp(scopeLabel));
  }

  async function cancelFollowingSessions() {
    await pressButton('Cancel session');
    await pressControl('tab', 'This and following');
    await pressControl('radio', 'Holiday');
    await pressButton('Cancel 2 sessions');
  }

  test.each([
    ['This session', ['01-12T10:00', '01-19T15:00', '01-26T10:00']],
    ['This and following', ['01-12T10:00', '01-19T15:00', '01-26T15:00']],
  ])('a new time for "%s" gives %j', async (scopeLabel, expectedStarts) => {
    const phone = await openSecondSession();

    await saveNewStart('15:00', scopeLabel);

    await waitFor(async () => expect(await fetchStarts(phone)).toEqual(expectedStarts));
  });

  test('correcting a rejected edit of the following sessions applies to them again', async () => {
    const phone = await openSecondSession();
    await phone.setConnected(false);
    await saveNewStart('15:00', 'This and following');
    await createSession(phone.client, { startsAt: '2027-01-26T15:00:00Z' });
    await phone.setConnected(true);
    await pressButton(/1 change didn't sync/);

    await pressButton('Edit');
    await pickDateOrTime('Start', '16:00');
    await pressButton('Save session');

    await waitFor(async () =>
      expect(await fetchStarts(phone)).toEqual(['01-12T10:00', '01-19T16:00', '01-26T15:00', '01-26T16:00']),
    );
  });

  test('cancelling this and following keeps the first session', async () => {
    const phone = await openSecondSession();

    await cancelFollowingSessions();

    await waitFor(async () =>
      expect(await fetchSessionValues(phone.client, 'status')).toEqual(['scheduled', 'cancelled', 'cancelled']),
    );
  });

  test('Undo restores the cancelled sessions', async () => {
    await openSecondSession();
    await cancelFollowingSessions();

    await pressButton('Undo');

    expect(await screen.findByText('Every Tuesday until Jan 26')).toBeOnTheScreen();
  });

  test('Extend continues the same series after its last session', async () => {
    await openSecondSession();
    await pressButton(/Extend/);

    await pressButton('Save 12 sessions');

    await pressButton(/^Mia Torres, 10:00/);
    expect(await screen.findByText('Every Tuesday until Apr 20')).toBeOnTheScreen();
  });
});
