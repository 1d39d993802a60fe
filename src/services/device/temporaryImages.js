import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

const CAPTURE_DIRECTORY_NAME = 'Camera';

/** The cache directories of the camera, expo-image-picker and expo-image-manipulator. */
export function listTemporaryDirectories() {
  return [CAPTURE_DIRECTORY_NAME, 'ImagePicker', 'ImageManipulator'].map(
    (name) => new Directory(Paths.cache, name),
  );
}

/** Returns an unused file URI in one of those directories, which it creates. */
export function createCaptureUri() {
  const directory = new Directory(Paths.cache, CAPTURE_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, `${randomUUID()}.jpg`).uri;
}
