import { screen } from '@testing-library/react-native';
import { createStudent, fetchRows } from '../../../server/test/factories';
import { waitUntil } from '../../../server/test/wait-until';
import { setUpApp } from '../set-up-app';
import { fillField, pressButton, pressControl, runUserAction } from '../user-actions';
import { saveRecording } from '../video-actions';
import { waitForPlayer } from '../video-review-actions';

const app = setUpApp();

test('acceptance 8: a recorded clip becomes ready, and tapping its note at 0:12 seeks there', async () => {
  const phone = await app.createPhone();
  await createStudent(phone.client, { name: 'Mia Torres' });
  await phone.launchApp();
  await pressControl('tab', 'Videos');

  await saveRecording();
  await pressButton(/Mia Torres.*0:30, Ready/);

  const player = await waitForPlayer(phone);
  await pressButton('Play');
  await runUserAction(() => player.advanceTo(12));
  await pressButton('Add note at current time');
  expect(player.isPlaying).toBe(false);
  await fillField('Note', 'Good knee bend');
  await pressButton('Save note');
  expect(await screen.findByRole('button', { name: /Good knee bend/ })).toHaveTextContent(/^0:12/);

  await pressButton('Play');
  await runUserAction(() => player.advanceTo(25));
  await pressButton(/Good knee bend/);
  expect(player.positionS).toBe(12);
  const storedAnnotation = await waitUntil(async () => (await fetchRows(phone.client, 'annotations'))[0]);
  expect(storedAnnotation).toMatchObject({ atSeconds: 12, text: 'Good knee bend' });
});
