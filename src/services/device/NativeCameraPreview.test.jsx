import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Camera } from 'react-native-vision-camera';
import { NativeCameraPreview } from './NativeCameraPreview';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useCameraDevice: (position) => (position === 'back' ? { position } : undefined),
  usePhotoOutput: ({ containerFormat }) => ({
    capturePhotoToFile: async () => ({ filePath: `/cache/capture.${containerFormat}` }),
  }),
}));

describe('NativeCameraPreview', () => {
  it('captures a JPEG and returns its file URI', async () => {
    const ref = createRef();
    render(<NativeCameraPreview ref={ref} position="back" isActive />);

    expect(await ref.current.capturePhoto()).toBe('file:///cache/capture.jpeg');
  });

  it('starts no session without a camera at the position', () => {
    render(<NativeCameraPreview position="front" isActive />);

    expect(Camera).not.toHaveBeenCalled();
  });
});
