import { memoizeByReference } from '../memoizeByReference';
import { DEFAULT_ALBUMS } from './photo';

const listMonthAlbums = memoizeByReference((photos) => [
  ...new Set(photos.map(({ album }) => album)),
]);

/** Returns the default albums, then the user's own in alphabetical order. */
export const listAlbums = memoizeByReference((photos) => {
  const usedAlbums = [...new Set(Object.values(photos).flatMap(listMonthAlbums))];
  usedAlbums.sort((first, second) => first.localeCompare(second));
  return [...new Set([...DEFAULT_ALBUMS, ...usedAlbums])];
});

/** Returns the existing album that differs from `name` only in letter case, or else `name`. */
export function resolveAlbumName(photos, name) {
  return listAlbums(photos).find((album) => album.toLowerCase() === name.toLowerCase()) ?? name;
}
