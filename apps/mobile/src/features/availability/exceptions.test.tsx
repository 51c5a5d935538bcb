import { screen, waitFor } from '@testing-library/react-native';
import { createExceptionRange } from '../../../../server/test/availability-factories';
import { createSession, fetchRows } from '../../../../server/test/factories';
import { setUpApp } from '../../../test/set-up-app';
import { pickDateOrTime, pressButton, pressControl, setSwitch } from '../../../test/user-actions';

const app = setUpApp();

async function enterFebruary15To19(phone) {
  await phone.launchApp('/availability');
  await pressButton('Add time off');
  await pickDateOrTime('First day', '2027-02-15');
  await pickDateOrTime('Last day', '2027-02-19');
}

async function openFebruary15To19() {
  const phone = await app.createPhone();
  await createExceptionRange(phone.client, { startDate: '2027-02-15', endDate: '2027-02-19' });
  await phone.launchApp('/availability');
  await pressButton(/Feb 15–19/);
  return phone;
}

test('a saved range is one row that counts the sessions it affects', async () => {
  const phone = await app.createPhone();
  await createSession(phone.client, { startsAt: '2027-02-16T10:00:00.000Z' });
  await enterFebruary15To19(phone);

  await pressButton('Save time off');

  expect(await screen.findByRole('button', { name: /Feb 15–19/ })).toHaveTextContent(/1 session affected/);
});

test('the affected sessions are cancelled with one reason', async () => {
  const phone = await app.createPhone();
  await createSession(phone.client, { startsAt: '2027-02-15T10:00:00.000Z' });
  await createSession(phone.client, { startsAt: '2027-02-19T10:00:00.000Z' });
  await enterFebruary15To19(phone);

  await setSwitch('Cancel these sessions', true);
  await pressButton('Save time off');
  await pressControl('radio', 'Illness');
  await pressButton('Cancel 2 sessions');

  await waitFor(async () =>
    expect(await fetchRows(phone.client, 'sessions')).toMatchObject([
      { cancelReason: 'Illness' },
      { cancelReason: 'Illness' },
    ]),
  );
});

test('a last day before the first day shows its error', async () => {
  await enterFebruary15To19(await app.createPhone());

  await pickDateOrTime('Last day', '2027-02-14');

  expect(await screen.findByText("The last day can't be before the first day")).toBeOnTheScreen();
});

test('an edit replaces the dates and hours of the range', async () => {
  const phone = await openFebruary15To19();

  await pickDateOrTime('Last day', '2027-02-15');
  await setSwitch('All day', false);
  await pressButton('Save time off');

  await waitFor(async () =>
    expect(await fetchRows(phone.client, 'availabilityExceptions')).toMatchObject([
      { date: '2027-02-15', allDay: false, startTime: '12:00', endTime: '17:00' },
    ]),
  );
});

test('deleting removes every date of the range', async () => {
  const phone = await openFebruary15To19();

  await pressButton('Delete time off');

  await waitFor(async () => expect(await fetchRows(phone.client, 'availabilityExceptions')).toEqual([]));
});

test('Undo restores a deleted range', async () => {
  await openFebruary15To19();
  await pressButton('Delete time off');

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: /Feb 15–19/ })).toBeOnTheScreen();
});

test('a session that saved time off affects opens in its editor', async () => {
  const phone = await openFebruary15To19();
  await createSession(phone.client, { startsAt: '2027-02-16T10:00:00.000Z' });

  await pressButton(/Mia Torres/);

  expect(await screen.findByRole('button', { name: 'Date, Tue, Feb 16' })).toBeOnTheScreen();
});

test('a rejected edit of time off that another device deleted can be saved again', async () => {
  const phone = await openFebruary15To19();
  const ids = (await fetchRows(phone.client, 'availabilityExceptions')).map(({ id }) => id);
  await phone.setConnected(false);
  await pickDateOrTime('Last day', '2027-02-15');
  await pressButton('Save time off');
  await phone.client.post('/v1/availability-exceptions/delete', { ids });
  await phone.setConnected(true);
  await pressButton(/1 change didn't sync/);

  await pressButton('Edit');
  await pressButton('Save time off');

  await waitFor(async () =>
    expect(await fetchRows(phone.client, 'availabilityExceptions')).toMatchObject([{ date: '2027-02-15' }]),
  );
});
