import { screen, waitFor } from '@testing-library/react-native';
import { fetchRows } from '../../../../../server/test/factories';
import { setUpApp } from '../../../../test/set-up-app';
import { pressButton, runUserAction } from '../../../../test/user-actions';
import { createPhoneWithStudent, findVideoRow, recordClip } from '../../../../test/video-actions';

const app = setUpApp();

async function openRecorder(access = {}) {
  const phone = await createPhoneWithStudent(app);
  Object.assign(phone.adapters.camera.access, access);
  await phone.launchApp('/videos');
  await phone.openPath(`/videos/record?studentId=${phone.student.id}`);
  return phone;
}

test('saves a recording for the preselected student with one tap', async () => {
  const { client, student } = await openRecorder();
  await recordClip();

  await pressButton('Save video');

  await findVideoRow('Ready');
  expect(await fetchRows(client, 'videos')).toMatchObject([{ studentId: student.id }]);
});

test('shows a timer while recording', async () => {
  await openRecorder();

  await pressButton('Start recording');

  expect(await screen.findByRole('timer')).toHaveTextContent(/^0:\d\d\/ 10:00$/);
});

test('switches to the front camera', async () => {
  const { adapters } = await openRecorder();

  await pressButton('Switch camera');

  expect(adapters.camera.viewProps).toMatchObject({ position: 'front' });
});

test('tells the recorder to stop within both limits', async () => {
  const { adapters } = await openRecorder();

  await pressButton('Start recording');

  expect(adapters.camera.recordVideo.mock.calls).toMatchObject([[{ maxDurationS: 600, maxSizeBytes: 495_000_000 }]]);
});

test.each([
  ['duration_limit', 'Recording stopped at 10 minutes.'],
  ['size_limit', 'Recording stopped at 500 MB.'],
  ['interrupted', 'Recording was interrupted.'],
])('a recording that ends as %s says so in its preview', async (endReason, expected) => {
  const { adapters } = await openRecorder();
  await pressButton('Start recording');

  await runUserAction(() => adapters.camera.endRecording(endReason));

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('shows an error when a call holds the microphone', async () => {
  const { adapters } = await openRecorder();
  adapters.camera.recordVideo.mockRejectedValue(new Error('The audio device is in use by another client'));

  await pressButton('Start recording');

  expect(await screen.findByText("Couldn't record.")).toBeOnTheScreen();
});

test('after a camera error, the sound can be turned off', async () => {
  const { adapters } = await openRecorder();
  await screen.findByRole('button', { name: 'Start recording', disabled: false });
  await runUserAction(() => adapters.camera.viewProps.onError());

  await pressButton('Turn sound off');

  expect(adapters.camera.viewProps).toMatchObject({ hasAudio: false });
});

test('the error disappears when the camera recovers', async () => {
  const { camera } = (await openRecorder()).adapters;
  await screen.findByRole('button', { name: 'Start recording', disabled: false });
  await runUserAction(() => camera.viewProps.onError());

  await runUserAction(() => camera.viewProps.onReady(camera));

  expect(screen.queryByText("Couldn't record.")).not.toBeOnTheScreen();
});

test('without the microphone it records silently and says so', async () => {
  const { adapters } = await openRecorder({ hasMicrophone: false });

  await screen.findByText('Recording without sound.');

  expect(adapters.camera.viewProps).toMatchObject({ hasAudio: false });
});

test('denied camera access links to Settings', async () => {
  const { adapters } = await openRecorder({ hasCamera: false });

  await pressButton('Open Settings');

  expect(adapters.device.openSettings).toHaveBeenCalledTimes(1);
});

test('closing during a recording opens its preview', async () => {
  await openRecorder();
  await pressButton('Start recording');

  await pressButton('Close');

  expect(await screen.findByLabelText('Video preview')).toBeOnTheScreen();
});

test.each([
  ['Retake', 'Start recording'],
  ['Close', 'Record'],
])('%s deletes the recording after confirmation and leads to "%s"', async (buttonName, nextButtonName) => {
  const { adapters } = await openRecorder();
  await recordClip();
  await pressButton(buttonName);

  await pressButton('Discard recording');

  await screen.findByRole('button', { name: nextButtonName });
  expect(adapters.videoFiles.bytesByName.size).toBe(0);
});

test('a recording that the app was closed on can be saved after a restart', async () => {
  const phone = await openRecorder();
  await pressButton('Start recording');
  await phone.restartApp('/videos');
  await pressButton(/^Unsaved recording/);

  await pressButton('Save video');

  expect(await findVideoRow('Ready')).toBeOnTheScreen();
});

test('a recording that failed to load can be loaded again', async () => {
  const { adapters } = await openRecorder();
  adapters.videoDecoder.readDurationS.mockRejectedValueOnce(new Error('The decoder is busy'));
  await pressButton('Start recording');
  await pressButton('Stop recording');

  await pressButton('Try again');

  expect(await screen.findByLabelText('Video preview')).toBeOnTheScreen();
});

test('a failed save keeps the recording for Retry', async () => {
  const { adapters, client } = await openRecorder();
  await recordClip();
  adapters.storage.shouldFailWrite = () => true;
  await pressButton('Save video');
  await screen.findByRole('button', { name: 'Retry' });
  adapters.storage.shouldFailWrite = () => false;

  await pressButton('Retry');

  await waitFor(async () => expect(await fetchRows(client, 'videos')).toMatchObject([{ uploadStatus: 'ready' }]));
});
