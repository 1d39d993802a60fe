import { object } from 'yup';
import { createOptionalTextSchema, createTextSchema, dateSchema } from '../fieldSchemas';
import { memoizeByReference } from '../memoizeByReference';
import { listRecords } from '../monthlyRecords';
import { INITIAL_UPLOAD_FIELDS } from './uploadState';

export const PHOTO_DIRECTORY_NAME = 'photos';
export const DEFAULT_ALBUMS = ['Front', 'Side', 'Back'];
export const MAX_ALBUM_LENGTH = 40;
export const MAX_PHOTO_NOTE_LENGTH = 500;

/** The fields of a photo that the user enters. */
export const photoDetailsSchema = object({
  takenAt: dateSchema,
  album: createTextSchema(MAX_ALBUM_LENGTH).required('Choose an album or name a new one.'),
  note: createOptionalTextSchema(MAX_PHOTO_NOTE_LENGTH),
});

export function buildLocalPath(photoId) {
  return `${PHOTO_DIRECTORY_NAME}/${photoId}.jpg`;
}

/** Returns the unstamped record of a photo whose file is on the phone. */
export function createPhoto(id, { takenAt, album, note = null }) {
  return { id, takenAt, album, note, localPath: buildLocalPath(id), ...INITIAL_UPLOAD_FIELDS };
}

/** Returns the photos that have a file, newest first. */
export const listViewablePhotos = memoizeByReference((photos) =>
  listRecords(photos).filter(({ localPath }) => localPath),
);

/** A null `album` or `phase` matches every photo. */
export function matchesFilter(photo, { album, phase }) {
  return (!album || photo.album === album) && (!phase || photo.phase === phase);
}
