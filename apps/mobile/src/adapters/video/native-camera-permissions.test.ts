import { VisionCamera } from 'react-native-vision-camera';
import { nativeCameraPermissions } from './native-camera-permissions';

jest.mock('react-native-vision-camera', () => ({ VisionCamera: {} }));

function mockPermissionStatuses(cameraPermissionStatus, microphonePermissionStatus) {
  Object.assign(VisionCamera, {
    cameraPermissionStatus,
    microphonePermissionStatus,
    requestCameraPermission: jest.fn().mockResolvedValue(cameraPermissionStatus === 'authorized'),
    requestMicrophonePermission: jest.fn().mockResolvedValue(microphonePermissionStatus === 'authorized'),
  });
}

test.each([
  ['authorized', 'authorized', { hasCamera: true, hasMicrophone: true }],
  ['authorized', 'denied', { hasCamera: true, hasMicrophone: false }],
  ['restricted', 'not-determined', { hasCamera: false, hasMicrophone: false }],
])('a camera that is %s and a microphone that is %s give %j', async (cameraStatus, microphoneStatus, expected) => {
  mockPermissionStatuses(cameraStatus, microphoneStatus);

  expect(await nativeCameraPermissions.requestAccess()).toEqual(expected);
});

test('does not ask for the microphone when the camera is denied', async () => {
  mockPermissionStatuses('denied', 'not-determined');

  await nativeCameraPermissions.requestAccess();

  expect(VisionCamera.requestMicrophonePermission).not.toHaveBeenCalled();
});

test('asks for the microphone once the camera is granted', async () => {
  mockPermissionStatuses('not-determined', 'not-determined');
  VisionCamera.requestCameraPermission.mockResolvedValue(true);

  await nativeCameraPermissions.requestAccess();

  expect(VisionCamera.requestMicrophonePermission).toHaveBeenCalledTimes(1);
});

test('does not ask for permissions that are already granted', async () => {
  mockPermissionStatuses('authorized', 'authorized');

  await nativeCameraPermissions.requestAccess();

  expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
  expect(VisionCamera.requestMicrophonePermission).not.toHaveBeenCalled();
});
