import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeCameraView } from './native-camera-view';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('react-native-vision-camera', () => ({ Camera: 'Camera', CommonResolutions: {}, useVideoOutput: jest.fn() }));

function renderCamera() {
  const handlers = { onReady: jest.fn(), onError: jest.fn() };
  render(<NativeCameraView position="back" hasAudio {...handlers} />);
  return handlers;
}

test.each([
  ['audio-device-in-use-by-another-client', 1],
  ['unknown', 1],
  ['video-device-not-available-in-background', 0],
])('the interruption %s calls onError %i times', (reason, expected) => {
  const { onError } = renderCamera();

  fireEvent(screen.root, 'interruptionStarted', reason);

  expect(onError).toHaveBeenCalledTimes(expected);
});

test('the camera is ready again after an interruption', () => {
  const { onReady } = renderCamera();

  fireEvent(screen.root, 'interruptionEnded');

  expect(onReady).toHaveBeenCalledWith({ recordVideo: expect.any(Function) });
});
