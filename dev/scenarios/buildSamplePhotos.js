import { PHASE_STYLES } from '../../src/constants/phases';
import { DAYS_PER_WEEK } from '../../src/domain/dates';
import { memoizeByReference } from '../../src/domain/memoizeByReference';
import { addRecords } from '../../src/domain/monthlyRecords';
import { createPhoto, DEFAULT_ALBUMS } from '../../src/domain/photos/photo';
import { drawSampleImage } from '../fakes/drawSampleImage';
import { decodeJpegDataUri } from '../fakes/jpegDataUri';

const NOTES = [
  null,
  'Morning light, before breakfast.',
  'Feeling strong after a good week of training.',
  'Same spot by the window. Shoulders look more even.',
];

const getImageBytes = memoizeByReference(({ color }) => decodeJpegDataUri(drawSampleImage(color)));

/** Returns one photo a week, the last of them today, and writes their files. Backup is off. */
export function buildSamplePhotos({ services, dates, getPhase, random }) {
  const photoDates = dates.filter((_, index) => (dates.length - 1 - index) % DAYS_PER_WEEK === 0);
  const photos = photoDates.map((takenAt, index) => ({
    ...createPhoto(random.drawUuid(), {
      takenAt,
      album: DEFAULT_ALBUMS[(photoDates.length - 1 - index) % DEFAULT_ALBUMS.length],
      note: random.drawItem(NOTES),
    }),
    phase: getPhase(takenAt),
    updatedAt: `${takenAt}T08:00:00.000Z`,
  }));
  for (const { localPath, phase } of photos) {
    services.photoFiles.writeBytes(localPath, getImageBytes(PHASE_STYLES[phase]));
  }
  return { photos: addRecords({}, photos) };
}
