import { screen } from '@testing-library/react-native';
import { createPackage } from '../../../../server/test/factories';
import { createPayment } from '../../../../server/test/payment-factories';
import { setUpApp } from '../../../test/set-up-app';
import { pressControl } from '../../../test/user-actions';

const app = setUpApp();

test('a row shows the used and total sessions, the expiry date and the status', async () => {
  const phone = await app.createPhone();
  await createPackage(phone.client, { initialUsedSessions: 6, startsOn: '2027-01-01', validityDays: 90 });

  await phone.launchApp('/packages');

  expect(await screen.findByRole('button', { name: /Mia Torres/ })).toHaveTextContent(
    /Active.*6\/10 used · Expires Mar 31/,
  );
});

test('the Unpaid tile narrows the list to unpaid packages', async () => {
  const phone = await app.createPhone();
  await createPackage(phone.client, { name: 'Winter 10-pack', price: '550.00' });
  await createPackage(phone.client, { name: 'Free trial', price: '0.00' });
  await phone.launchApp('/packages');

  await pressControl('checkbox', 'Unpaid, $550');

  expect(await screen.findByText(/Winter 10-pack/)).toBeOnTheScreen();
  expect(screen.queryByText(/Free trial/)).not.toBeOnTheScreen();
});

test('the chart shows the amount received in the chosen currency only', async () => {
  const phone = await app.createPhone();
  const dollarPackage = await createPackage(phone.client, { currency: 'USD' });
  const euroPackage = await createPackage(phone.client, { currency: 'EUR' });
  await createPayment(phone.client, { packageId: dollarPackage.id, amount: '400.00', paidOn: '2026-12-31' });
  await createPayment(phone.client, { packageId: euroPackage.id, amount: '45.50', paidOn: '2026-12-01' });
  await phone.launchApp('/packages');

  await pressControl('radio', 'USD');

  expect(await screen.findByRole('radio', { name: 'December 2026, $400' })).toBeOnTheScreen();
});
