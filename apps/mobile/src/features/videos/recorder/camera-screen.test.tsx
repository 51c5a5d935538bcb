import { screen } from '@testing-library/react-native';
import { setUpApp } from '../../../../test/set-up-app';
import { pressButton, runUserAction } from '../../../../test/user-actions';
import { openRecorder, pressButtonTwice } from '../../../../test/video-actions';

const app = setUpApp();

test('shows a timer while recording', async () => {
  await openRecorder(app);

  await pressButton('Start recording');

  expect(await screen.findByRole('timer')).toHaveTextContent(/^0:\d\d\/ 10:00$/);
});

test('switches to the front camera', async () => {
  const { adapters } = await openRecorder(app);

  await pressButton('Switch camera');

  expect(adapters.camera.viewProps).toMatchObject({ position: 'front' });
});

test('tells the recorder to stop within both limits', async () => {
  const { adapters } = await openRecorder(app);

  await pressButton('Start recording');

  expect(adapters.camera.recordVideo.mock.calls).toMatchObject([[{ maxDurationS: 600, maxSizeBytes: 495_000_000 }]]);
});

test('shows an error when a call holds the microphone', async () => {
  const { adapters } = await openRecorder(app);
  adapters.camera.recordVideo.mockRejectedValue(new Error('The audio device is in use by another client'));

  await pressButton('Start recording');

  expect(await screen.findByText("Couldn't record.")).toBeOnTheScreen();
});

test('after a camera error, the sound can be turned off', async () => {
  const { adapters } = await openRecorder(app);
  await screen.findByRole('button', { name: 'Start recording', disabled: false });
  await runUserAction(() => adapters.camera.viewProps.onError());

  await pressButton('Turn sound off');

  expect(adapters.camera.viewProps).toMatchObject({ hasAudio: false });
});

test('the error disappears when the camera recovers', async () => {
  const { camera } = (await openRecorder(app)).adapters;
  await screen.findByRole('button', { name: 'Start recording', disabled: false });
  await runUserAction(() => camera.viewProps.onError());

  await runUserAction(() => camera.viewProps.onReady(camera));

  expect(screen.queryByText("Couldn't record.")).not.toBeOnTheScreen();
});

test('without the microphone it records silently and says so', async () => {
  const { adapters } = await openRecorder(app, { hasMicrophone: false });

  await screen.findByText('Recording without sound.');

  expect(adapters.camera.viewProps).toMatchObject({ hasAudio: false });
});

test('denied camera access links to Settings', async () => {
  const { adapters } = await openRecorder(app, { hasCamera: false });

  await pressButton('Open Settings');

  expect(adapters.device.openSettings).toHaveBeenCalledTimes(1);
});

test('closing during a recording opens its preview', async () => {
  await openRecorder(app);
  await pressButton('Start recording');

  await pressButton('Close');

  expect(await screen.findByLabelText('Video preview')).toBeOnTheScreen();
});

test('a double tap on the shutter starts one recording', async () => {
  const { adapters } = await openRecorder(app);

  await pressButtonTwice('Start recording');

  expect(adapters.camera.recordVideo).toHaveBeenCalledTimes(1);
});

test('the link to Settings is hidden during a recording, which opening it would end', async () => {
  await openRecorder(app, { hasMicrophone: false });

  await pressButton('Start recording');

  expect(screen.queryByText('Recording without sound.')).not.toBeOnTheScreen();
});
