import { launchImageLibraryAsync } from 'expo-image-picker';
import { requestPermissionsAsync } from 'expo-media-library';
import { createPhotoLibrary } from './createPhotoLibrary';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-media-library', () => ({
  getPermissionsAsync: async () => ({ status: 'undetermined', granted: false }),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'denied', granted: false })),
}));

describe('createPhotoLibrary', () => {
  const library = createPhotoLibrary();

  it('reports the permission', async () => {
    expect(await library.getPermission()).toBe('undetermined');
  });

  it('reports a refused request as denied', async () => {
    expect(await library.requestPermission()).toBe('denied');
  });

  it('requests access to photos only', async () => {
    await library.requestPermission();

    expect(requestPermissionsAsync).toHaveBeenCalledWith(false, ['photo']);
  });

  it.each([
    [{ DateTimeOriginal: '2026:06:01 23:30:00' }, '2026-06-01'],
    [{ DateTimeOriginal: '0000:00:00 00:00:00' }, null],
    [null, null],
  ])('reads the EXIF data %j as the date %s', async (exif, takenAt) => {
    const uri = 'file:///cache/ImagePicker/copy.jpg';
    launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri, exif }] });

    expect(await library.pickPhoto()).toEqual({ uri, takenAt });
  });

  it('returns null if the user cancels', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await library.pickPhoto()).toBeNull();
  });
});
