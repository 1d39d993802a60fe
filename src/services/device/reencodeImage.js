import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_SIDE_PIXELS = 2048;
const JPEG_QUALITY = 0.8;

/** Writes a JPEG copy of `sourceUri`, without its metadata, to the cache and returns its URI. */
export async function reencodeImage(sourceUri) {
  const context = ImageManipulator.manipulate(sourceUri);
  const sourceImage = await context.renderAsync();
  const longestSide = sourceImage.width > sourceImage.height ? 'width' : 'height';
  if (sourceImage[longestSide] > MAX_SIDE_PIXELS) {
    context.resize({ [longestSide]: MAX_SIDE_PIXELS });
  }
  const outputImage = await context.renderAsync();
  const { uri } = await outputImage.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  [context, sourceImage, outputImage].forEach((nativeObject) => nativeObject.release());
  return uri;
}
