import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPackage, fetchRows } from '../../../../server/test/factories';
import { createPayment } from '../../../../server/test/payment-factories';
import { setUpApp } from '../../../test/set-up-app';
import { fillField, pickDateOrTime, pressButton, pressControl, runUserAction } from '../../../test/user-actions';

const app = setUpApp();

/** The package costs $550. */
async function openPaymentSheet() {
  const phone = await app.createPhone();
  const sessionPackage = await createPackage(phone.client, { price: '550.00' });
  await phone.launchApp(`/packages/${sessionPackage.id}`);
  await pressButton('Record payment');
  return { phone, sessionPackage };
}

/** The package costs $550 and the payment is $400. */
async function openExistingPayment() {
  const phone = await app.createPhone();
  const { packageId } = await createPayment(phone.client, { amount: '400.00', method: 'bank_transfer' });
  await phone.launchApp(`/packages/${packageId}`);
  await pressButton(/Bank transfer/);
  return phone;
}

test('one tap saves the full amount due, dated today', async () => {
  const { phone } = await openPaymentSheet();

  await pressButton('Save payment');

  await waitFor(async () =>
    expect(await fetchRows(phone.client, 'payments')).toMatchObject([{ amount: '550.00', paidOn: '2027-01-12' }]),
  );
});

test('a partial payment made offline survives a restart and syncs with its date and method', async () => {
  const { phone, sessionPackage } = await openPaymentSheet();
  await phone.setConnected(false);
  await fillField('Amount (USD)', '45,50');
  await pressControl('radio', 'Card');
  await pickDateOrTime('Paid on', '2027-01-10');
  await pressButton('Save payment');
  await phone.restartApp(`/packages/${sessionPackage.id}`);
  await screen.findByText('$504.50 due');

  await phone.setConnected(true);

  await waitFor(async () =>
    expect(await fetchRows(phone.client, 'payments')).toMatchObject([
      { amount: '45.50', paidOn: '2027-01-10', method: 'card' },
    ]),
  );
});

test('Undo removes a payment that was just recorded', async () => {
  await openPaymentSheet();
  await pressButton('Save payment');
  await screen.findByText('Paid in full');

  await pressButton('Undo');

  expect(await screen.findByText('$550 due')).toBeOnTheScreen();
});

test('an amount of zero shows its error beside the field', async () => {
  await openPaymentSheet();

  await fillField('Amount (USD)', '0');
  await pressButton('Save payment');

  expect(await screen.findByText('Enter an amount above 0')).toBeOnTheScreen();
});

test('an amount above the amount due warns before saving', async () => {
  await openPaymentSheet();

  await fillField('Amount (USD)', '600');

  expect(await screen.findByText('Overpaid by $50.')).toBeOnTheScreen();
});

test('closing a changed sheet asks before discarding it', async () => {
  await openPaymentSheet();
  await fillField('Amount (USD)', '100');

  await runUserAction(() => fireEvent.press(screen.getByLabelText('Close sheet', { includeHiddenElements: true })));

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('correcting a payment changes the amount due', async () => {
  await openExistingPayment();

  await fillField('Amount (USD)', '40');
  await pressButton('Save payment');

  expect(await screen.findByText('$510 due')).toBeOnTheScreen();
});

test('Undo restores a payment that the server has deleted', async () => {
  const phone = await openExistingPayment();
  await pressButton('Delete payment');
  await waitFor(async () => expect(await fetchRows(phone.client, 'payments')).toEqual([]));

  await pressButton('Undo');

  await waitFor(async () => expect(await fetchRows(phone.client, 'payments')).toMatchObject([{ amount: '400.00' }]));
});

test('a double tap on Delete still offers Undo', async () => {
  await openExistingPayment();
  const deleteButton = await screen.findByRole('button', { name: 'Delete payment' });

  await runUserAction(() => {
    fireEvent.press(deleteButton);
    fireEvent.press(deleteButton);
  });

  expect(await screen.findByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

test('a payment rejected because the currency changed can be corrected and saved', async () => {
  const { phone, sessionPackage } = await openPaymentSheet();
  await phone.setConnected(false);
  await pressControl('radio', 'Card');
  await pressButton('Save payment');
  await phone.client.patch(`/v1/packages/${sessionPackage.id}`, { currency: 'EUR' });
  await phone.setConnected(true);
  await pressButton(/1 change didn't sync/);

  await pressButton('Edit');
  await fillField('Amount (EUR)', '500');
  await pressButton('Save payment');

  await waitFor(async () =>
    expect(await fetchRows(phone.client, 'payments')).toMatchObject([{ amount: '500.00', method: 'card' }]),
  );
});
