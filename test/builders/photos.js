import { createPhoto } from '../../src/domain/photos/photo';
import { buildCollection } from './collections';

export function buildPhotoId(number) {
  return `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
}

export function buildImageBytes(number) {
  return Uint8Array.of(0xff, 0xd8, 0xff, number, 0xff, 0xd9);
}

export function buildPhoto(number, overrides) {
  const photo = createPhoto(buildPhotoId(number), { takenAt: '2027-01-09', album: 'Front' });
  return { ...photo, phase: 'follicular', updatedAt: '2027-01-09T08:00:00.000Z', ...overrides };
}

/** Returns a collection of the photos numbered from 1, one for each of `overridesList`. */
export function buildPhotos(...overridesList) {
  const photos = overridesList.map((overrides, index) => buildPhoto(index + 1, overrides));
  return buildCollection(...photos);
}
