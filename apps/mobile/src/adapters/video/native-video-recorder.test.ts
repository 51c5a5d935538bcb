import { waitUntil } from '../../../../server/test/wait-until';
import { createNativeVideoRecorder } from './native-video-recorder';

jest.mock('expo-file-system', () => ({
  Paths: { document: 'file:///My%20App/Documents' },
  File: jest.fn((...segments) => ({ uri: segments.join('/') })),
}));

function startRecording(startResult = Promise.resolve()) {
  const callbacks = {};
  const recorder = {
    startRecording(onFinished, onError) {
      Object.assign(callbacks, { onFinished, onError });
      return startResult;
    },
    stopRecording: async () => callbacks.onFinished('/clip.mp4', 'stopped'),
  };
  const videoOutput = { setOutputSettings: jest.fn(), createRecorder: jest.fn().mockResolvedValue(recorder) };
  const stopController = new AbortController();
  const request = { fileName: 'clip.mp4', maxDurationS: 600, maxSizeBytes: 1_000, stopSignal: stopController.signal };
  return {
    videoOutput,
    stopController,
    endReason: createNativeVideoRecorder(videoOutput).recordVideo(request),
    waitForCallbacks: () => waitUntil(() => callbacks.onFinished && callbacks),
  };
}

test('records to a file system path in the video directory, with both limits', async () => {
  const { videoOutput, waitForCallbacks } = startRecording();

  await waitForCallbacks();

  expect(videoOutput.createRecorder).toHaveBeenCalledWith({
    filePath: '/My App/Documents/videos/clip.mp4',
    maxDuration: 600,
    maxFileSize: 1_000,
  });
});

test('ends as stopped when the signal aborts', async () => {
  const { endReason, stopController, waitForCallbacks } = startRecording();
  await waitForCallbacks();

  stopController.abort();

  expect(await endReason).toBe('stopped');
});

test('ends as stopped when the signal aborts before the recorder has started', async () => {
  const { endReason, stopController } = startRecording();

  stopController.abort();

  expect(await endReason).toBe('stopped');
});

test.each([
  ['max-duration-reached', 'duration_limit'],
  ['max-file-size-reached', 'size_limit'],
  ['stopped', 'interrupted'],
])('an unrequested finish with the reason %s ends as %s', async (reason, expected) => {
  const { endReason, waitForCallbacks } = startRecording();

  (await waitForCallbacks()).onFinished('/clip.mp4', reason);

  expect(await endReason).toBe(expected);
});

test('an error during the recording ends it as interrupted', async () => {
  const { endReason, waitForCallbacks } = startRecording();

  (await waitForCallbacks()).onError(new Error('The session was interrupted'));

  expect(await endReason).toBe('interrupted');
});

test('rejects when the recorder cannot start', async () => {
  const { endReason } = startRecording(Promise.reject(new Error('The microphone is in use')));

  await expect(endReason).rejects.toThrow('The microphone is in use');
});
