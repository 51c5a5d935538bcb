import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createSlot } from '../../../../server/test/availability-factories';
import { fetchRows } from '../../../../server/test/factories';
import { setUpApp } from '../../../test/set-up-app';
import { pickDateOrTime, pressButton, pressControl, runUserAction } from '../../../test/user-actions';

const app = setUpApp();

async function openWithMondayMorning() {
  const phone = await app.createPhone();
  await createSlot(phone.client);
  await phone.launchApp('/availability');
  return phone;
}

test('hours added offline on two weekdays sync after reconnecting', async () => {
  const phone = await app.createPhone();
  await phone.launchApp('/availability');
  await pressButton('Add Tuesday hours');
  await phone.setConnected(false);
  await pressControl('checkbox', 'Thursday');
  await pressButton('Save hours');
  await screen.findByRole('button', { name: 'Thursday, 9 AM–5 PM' });

  await phone.setConnected(true);

  await waitFor(async () =>
    expect((await fetchRows(phone.client, 'availabilitySlots')).map(({ weekday }) => weekday).sort()).toEqual([2, 4]),
  );
});

test('an end at midnight is stored as 24:00', async () => {
  const phone = await openWithMondayMorning();
  await pressButton('Monday, 9 AM–12 PM');

  await pickDateOrTime('End', '00:00');
  await pressButton('Save hours');

  await waitFor(async () =>
    expect(await fetchRows(phone.client, 'availabilitySlots')).toMatchObject([{ endTime: '24:00' }]),
  );
});

test('overlapping hours name the hours that they overlap', async () => {
  await openWithMondayMorning();
  await pressButton('Add Tuesday hours');

  await pressControl('checkbox', 'Monday');

  expect(await screen.findByText('Overlaps your Monday hours, 9 AM–12 PM')).toBeOnTheScreen();
});

test('hours need a weekday', async () => {
  await openWithMondayMorning();
  await pressButton('Add Tuesday hours');

  await pressControl('checkbox', 'Tuesday');

  expect(await screen.findByText('Choose at least one day')).toBeOnTheScreen();
});

test('deleting changed hours closes the editor without a discard prompt', async () => {
  await openWithMondayMorning();
  await pressButton('Monday, 9 AM–12 PM');
  await pickDateOrTime('End', '13:00');

  await pressButton('Delete hours');

  expect(await screen.findByRole('button', { name: 'Set your hours' })).toBeOnTheScreen();
});

test('Undo restores deleted hours', async () => {
  await openWithMondayMorning();
  await pressButton('Monday, 9 AM–12 PM');
  await pressButton('Delete hours');

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: 'Monday, 9 AM–12 PM' })).toBeOnTheScreen();
});

test('a double tap on Delete still offers Undo', async () => {
  await openWithMondayMorning();
  await pressButton('Monday, 9 AM–12 PM');
  const deleteButton = await screen.findByRole('button', { name: 'Delete hours' });

  await runUserAction(() => {
    fireEvent.press(deleteButton);
    fireEvent.press(deleteButton);
  });

  expect(await screen.findByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

test('hours rejected for an overlap can be corrected', async () => {
  const phone = await app.createPhone();
  await phone.launchApp('/availability');
  await pressButton('Add Monday hours');
  await phone.setConnected(false);
  await pressButton('Save hours');
  await createSlot(phone.client);
  await phone.setConnected(true);
  await pressButton(/1 change didn't sync/);

  await pressButton('Edit');
  await pickDateOrTime('Start', '13:00');
  await pressButton('Save hours');

  await waitFor(async () =>
    expect(await fetchRows(phone.client, 'availabilitySlots')).toContainEqual(
      expect.objectContaining({ weekday: 1, startTime: '13:00', endTime: '17:00' }),
    ),
  );
});
