import { screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createStudent, fetchRows } from '../../../../../server/test/factories';
import { setUpApp } from '../../../../test/set-up-app';
import { pressButton, runUserAction } from '../../../../test/user-actions';
import { findVideoRow, openRecorder, pressButtonTwice, recordClip } from '../../../../test/video-actions';

const app = setUpApp();

test('saves a recording for the preselected student with one tap', async () => {
  const { client, student } = await openRecorder(app);
  await recordClip();

  await pressButton('Save video');

  await findVideoRow('Ready');
  expect(await fetchRows(client, 'videos')).toMatchObject([{ studentId: student.id }]);
});

test.each([
  ['duration_limit', 'Recording stopped at 10 minutes.'],
  ['size_limit', 'Recording stopped at 500 MB.'],
  ['interrupted', 'Recording was interrupted.'],
])('a recording that ends as %s says so in its preview', async (endReason, expected) => {
  const { adapters } = await openRecorder(app);
  await pressButton('Start recording');

  await runUserAction(() => adapters.camera.endRecording(endReason));

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test.each([
  ['Retake', 'Start recording'],
  ['Close', 'Record'],
])('%s deletes the recording after confirmation and leads to "%s"', async (buttonName, nextButtonName) => {
  const { adapters } = await openRecorder(app);
  await recordClip();
  await pressButton(buttonName);

  await pressButton('Discard recording');

  await screen.findByRole('button', { name: nextButtonName });
  expect(adapters.videoFiles.bytesByName.size).toBe(0);
});

test('a recording that the app was closed on can be saved after a restart', async () => {
  const phone = await openRecorder(app);
  await pressButton('Start recording');
  await phone.restartApp('/videos');
  await pressButton(/^Unsaved recording/);

  await pressButton('Save video');

  expect(await findVideoRow('Ready')).toBeOnTheScreen();
});

test('a recording that failed to load can be loaded again', async () => {
  const { adapters } = await openRecorder(app);
  adapters.videoDecoder.readDurationS.mockRejectedValueOnce(new Error('The decoder is busy'));
  await pressButton('Start recording');
  await pressButton('Stop recording');

  await pressButton('Try again');

  expect(await screen.findByLabelText('Video preview')).toBeOnTheScreen();
});

test('a failed save keeps the recording for Retry', async () => {
  const { adapters, client } = await openRecorder(app);
  await recordClip();
  adapters.storage.shouldFailWrite = () => true;
  await pressButton('Save video');
  await screen.findByRole('button', { name: 'Retry' });
  adapters.storage.shouldFailWrite = () => false;

  await pressButton('Retry');

  await waitFor(async () => expect(await fetchRows(client, 'videos')).toMatchObject([{ uploadStatus: 'ready' }]));
});

test('a double tap on Save creates the video once', async () => {
  const { adapters } = await openRecorder(app);
  await recordClip();

  await pressButtonTwice('Save video');
  await findVideoRow('Ready');

  expect(adapters.network.requests.filter((request) => request === 'POST /v1/videos')).toHaveLength(1);
});

test('Retake keeps the student who was chosen in the preview', async () => {
  const { client } = await openRecorder(app);
  await createStudent(client, { name: 'Noah Kim' });
  await recordClip();
  await pressButton('Student, Mia Torres');
  await pressButton(/Noah Kim/);

  await pressButton('Retake');
  await pressButton('Discard recording');

  expect(await screen.findByRole('heading', { name: 'Noah Kim' })).toBeOnTheScreen();
});

test('the preview plays again when the app returns to the foreground', async () => {
  const { players } = (await openRecorder(app)).adapters.playback;
  await pressButton('Start recording');
  AppState.addEventListener.mockClear();
  await pressButton('Stop recording');
  await waitFor(() => expect(players).toHaveLength(1));
  players[0].pausePlayback();

  await runUserAction(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(players).toMatchObject([{ isPlaying: true }]);
});
