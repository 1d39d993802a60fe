import { useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice, usePhotoOutput } from 'react-native-vision-camera';
import { createCaptureUri } from './temporaryImages';

/**
 * Shows the uncropped view of the `front` or `back` camera, or nothing if the phone has
 * none. `ref.capturePhoto()` resolves to the URI of a temporary JPEG, which the caller deletes.
 */
export function NativeCameraPreview({ ref, position, isActive, onError }) {
  const device = useCameraDevice(position);
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      // `capturePhotoToFile` writes to the system's temporary directory, outside the app's clean-up.
      const uri = createCaptureUri();
      const photo = await photoOutput.capturePhoto({}, {});
      try {
        await photo.saveToFileAsync(decodeURIComponent(uri.replace('file://', '')));
        return uri;
      } finally {
        photo.dispose();
      }
    },
  }));

  if (!device) {
    return null;
  }
  return (
    <Camera
      device={device}
      isActive={isActive}
      outputs={[photoOutput]}
      resizeMode="contain"
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
