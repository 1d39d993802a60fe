import { VisionCamera } from 'react-native-vision-camera';

const PERMISSION_BY_STATUS = {
  authorized: 'granted',
  'not-determined': 'undetermined',
  denied: 'denied',
  restricted: 'denied',
};

/** The camera permission: `granted`, `undetermined` or `denied`. */
export function createCamera() {
  return {
    getPermission: async () => PERMISSION_BY_STATUS[VisionCamera.cameraPermissionStatus],

    async requestPermission() {
      return (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied';
    },
  };
}
