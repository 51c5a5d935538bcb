import { VisionCamera } from 'react-native-vision-camera';
import type { CameraAccess, CameraPermissions } from './video-adapters';

function getAccess(): CameraAccess {
  return {
    hasCamera: VisionCamera.cameraPermissionStatus === 'authorized',
    hasMicrophone: VisionCamera.microphonePermissionStatus === 'authorized',
  };
}

export const nativeCameraPermissions: CameraPermissions = {
  getAccess,
  async requestAccess() {
    if (await VisionCamera.requestCameraPermission()) await VisionCamera.requestMicrophonePermission();
    return getAccess();
  },
};
