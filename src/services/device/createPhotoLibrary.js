import { launchImageLibraryAsync } from 'expo-image-picker';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';
import { isValidDate } from '../../domain/dates';

const IS_WRITE_ONLY = false;
const MEDIA_TYPES = ['photo'];

/** EXIF holds the local time of the capture as `YYYY:MM:DD HH:mm:ss`. */
function parseCaptureDate(exif) {
  const date = exif?.DateTimeOriginal?.slice(0, 10).replaceAll(':', '-');
  return isValidDate(date) ? date : null;
}

/** Read access to the phone's photos. A permission is `granted`, `undetermined` or `denied`. */
export function createPhotoLibrary() {
  return {
    async getPermission() {
      const { status } = await getPermissionsAsync(IS_WRITE_ONLY, MEDIA_TYPES);
      return status;
    },

    async requestPermission() {
      const { granted } = await requestPermissionsAsync(IS_WRITE_ONLY, MEDIA_TYPES);
      return granted ? 'granted' : 'denied';
    },

    /**
     * Resolves to `{ uri, takenAt }`, or to null if the user cancels. `uri` is a temporary copy,
     * which the caller deletes; `takenAt` is null if the image has no date.
     */
    async pickPhoto() {
      const result = await launchImageLibraryAsync({ mediaTypes: ['images'], exif: true });
      if (result.canceled) {
        return null;
      }
      const [{ uri, exif }] = result.assets;
      return { uri, takenAt: parseCaptureDate(exif) };
    },
  };
}
