import { VisionCamera } from 'react-native-vision-camera';
import { createCamera } from './createCamera';

jest.mock('react-native-vision-camera', () => ({
  VisionCamera: { requestCameraPermission: jest.fn() },
}));

describe('createCamera', () => {
  it.each([
    ['authorized', 'granted'],
    ['not-determined', 'undetermined'],
    ['denied', 'denied'],
    ['restricted', 'denied'],
  ])('reports the status %s as %s', async (status, expected) => {
    VisionCamera.cameraPermissionStatus = status;

    expect(await createCamera().getPermission()).toBe(expected);
  });

  it.each([
    [true, 'granted'],
    [false, 'denied'],
  ])('reports the answer %s as %s', async (isGranted, expected) => {
    VisionCamera.requestCameraPermission.mockResolvedValue(isGranted);

    expect(await createCamera().requestPermission()).toBe(expected);
  });
});
