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
    // On Android, vision-camera asks the system even for a granted permission, which delays the camera.
    const { hasCamera, hasMicrophone } = getAccess();
    const isCameraGranted = hasCamera || (await VisionCamera.requestCameraPermission());
    if (isCameraGranted && !hasMicrophone) await VisionCamera.requestMicrophonePermission();
    return getAccess();
  },
};
