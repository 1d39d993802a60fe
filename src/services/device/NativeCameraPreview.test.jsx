import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Camera } from 'react-native-vision-camera';
import { NativeCameraPreview } from './NativeCameraPreview';

const mockPhoto = { saveToFileAsync: jest.fn(), dispose: jest.fn() };

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useCameraDevice: (position) => (position === 'back' ? { position } : undefined),
  usePhotoOutput: (options) => ({ ...options, capturePhoto: async () => mockPhoto }),
}));
jest.mock('./temporaryImages', () => ({ createCaptureUri: () => 'file:///my%20cache/1.jpg' }));

function renderPreview(position) {
  const ref = createRef();
  render(<NativeCameraPreview ref={ref} position={position} isActive />);
  return ref.current;
}

describe('NativeCameraPreview', () => {
  it('captures in JPEG, the only format that Android can save to a file', () => {
    renderPreview('back');

    expect(Camera.mock.lastCall[0].outputs).toMatchObject([{ containerFormat: 'jpeg' }]);
  });

  it('saves a capture to the path of the URI that it returns', async () => {
    expect(await renderPreview('back').capturePhoto()).toBe('file:///my%20cache/1.jpg');
    expect(mockPhoto.saveToFileAsync).toHaveBeenCalledWith('/my cache/1.jpg');
  });

  it('releases the native photo if saving fails', async () => {
    mockPhoto.saveToFileAsync.mockRejectedValueOnce(new Error('No space left'));

    await expect(renderPreview('back').capturePhoto()).rejects.toThrow('No space left');
    expect(mockPhoto.dispose).toHaveBeenCalledTimes(1);
  });

  it('starts no session without a camera at the position', () => {
    renderPreview('front');

    expect(Camera).not.toHaveBeenCalled();
  });
});
