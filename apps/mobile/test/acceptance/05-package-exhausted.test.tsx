import { screen, waitFor } from '@testing-library/react-native';
import { createPackage, createSession, fetchRow } from '../../../server/test/factories';
import { setUpApp } from '../set-up-app';
import { pressButton } from '../user-actions';

const app = setUpApp();

test('acceptance 5: completing the last linked session shows the package as 2/2 and exhausted', async () => {
  const phone = await app.createPhone();
  const sessionPackage = await createPackage(phone.client, { totalSessions: 2, initialUsedSessions: 1 });
  await createSession(phone.client, { sessionPackage });
  await phone.launchApp();

  await pressButton(/^Mia Torres/);
  await pressButton('Mark completed');
  await pressButton('Done');
  await pressButton(/Winter 10-pack/);

  expect(await screen.findByText('Exhausted')).toBeOnTheScreen();
  expect(screen.getByText(/2\/2/)).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await fetchRow(phone.client, 'packages', sessionPackage.id)).toMatchObject({ usedSessions: 2 }),
  );
});
