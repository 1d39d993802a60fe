import { object, string } from 'yup';
import { isValidDate } from '../dates';
import { memoizeByReference } from '../memoizeByReference';
import { listRecords } from '../monthlyRecords';
import { INITIAL_UPLOAD_FIELDS } from './uploadState';

export const PHOTO_DIRECTORY_NAME = 'photos';
export const DEFAULT_ALBUMS = ['Front', 'Side', 'Back'];
export const MAX_ALBUM_LENGTH = 40;
export const MAX_PHOTO_NOTE_LENGTH = 500;

/** The fields of a photo that the user enters. An empty note becomes null. */
export const photoDetailsSchema = object({
  takenAt: string().test('date', 'Choose a date.', isValidDate),
  album: string()
    .trim()
    .required('Choose an album or name a new one.')
    .max(MAX_ALBUM_LENGTH, `Use at most ${MAX_ALBUM_LENGTH} characters.`),
  note: string()
    .transform((note) => (typeof note === 'string' ? note.trim() || null : note))
    .max(MAX_PHOTO_NOTE_LENGTH, `Use at most ${MAX_PHOTO_NOTE_LENGTH} characters.`)
    .nullable()
    .default(null),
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
