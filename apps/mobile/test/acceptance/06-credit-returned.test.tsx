import { screen, waitFor } from '@testing-library/react-native';
import { createCompletedSession, createPackage, fetchRow } from '../../../server/test/factories';
import { setUpApp } from '../set-up-app';
import { pressButton, pressControl } from '../user-actions';

const app = setUpApp();

test('acceptance 6: cancelling a completed session returns its credit', async () => {
  const phone = await app.createPhone();
  const sessionPackage = await createPackage(phone.client, { initialUsedSessions: 2 });
  await createCompletedSession(phone.client, { sessionPackage });
  await phone.launchApp();
  await pressButton(/^Mia Torres/);
  await screen.findByText('3/10 used');

  await pressButton('Cancel session');
  await pressControl('radio', 'Weather');
  await pressButton('Cancel this session');

  expect(await screen.findByText('2/10 used')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await fetchRow(phone.client, 'packages', sessionPackage.id)).toMatchObject({ usedSessions: 2 }),
  );
});
