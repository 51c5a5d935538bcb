import { screen } from '@testing-library/react-native';
import { fetchRows } from '../../../server/test/factories';
import { setUpApp } from '../set-up-app';
import { createPhoneWithStudent, findVideoRow, saveRecording } from '../video-actions';

const app = setUpApp();

test('acceptance 10: offline, Upload is disabled and a banner says why', async () => {
  const phone = await app.createPhone();
  await phone.launchApp('/videos');
  await screen.findByRole('button', { name: 'Upload', disabled: false });

  await phone.setConnected(false);

  expect(await screen.findByText(/Uploads need a connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Upload' })).toBeDisabled();
});

test('acceptance 10: a clip recorded offline survives a restart and uploads after reconnecting', async () => {
  const phone = await createPhoneWithStudent(app);
  await phone.launchApp('/videos');
  await phone.setConnected(false);
  await saveRecording();
  await findVideoRow('Waiting');
  await phone.restartApp('/videos');
  await findVideoRow('Waiting');

  await phone.setConnected(true);

  await findVideoRow('Ready');
  expect(await fetchRows(phone.client, 'videos')).toMatchObject([{ uploadStatus: 'ready', durationS: 30 }]);
});
