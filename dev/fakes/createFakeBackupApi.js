import moment from 'moment';
import { BackupError } from '../../src/services/backup/BackupError';

const TOKEN_PATTERN = /^[0-9a-f]{64}$/i;
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const PHASES = ['menstrual', 'follicular', 'ovulatory', 'luteal', 'late', null];
const MAX_ALBUM_LENGTH = 40;
const MAX_PHOTO_BYTES = 15 * 1024 * 1024;
const STATUS_BY_FAILURE_KIND = { offline: null, timeout: null, serverError: 503, rejected: 403 };

/**
 * An in-memory `BackupApi`. After `setFailure(kind)` every call rejects at once with a
 * `BackupError` of that kind and changes nothing, until `setFailure(null)`.
 */
export function createFakeBackupApi() {
  const photosByToken = new Map();
  let failureKind = null;

  function getDevicePhotos(token) {
    if (failureKind) {
      throw new BackupError(failureKind, { status: STATUS_BY_FAILURE_KIND[failureKind] });
    }
    assertRequestCondition(TOKEN_PATTERN.test(token), 401);
    if (!photosByToken.has(token)) {
      photosByToken.set(token, new Map());
    }
    return photosByToken.get(token);
  }

  return {
    async uploadPhoto(token, { id, bytes, takenAt, album, phase = null }) {
      const photos = getDevicePhotos(token);
      const metadata = { id, takenAt, album, phase, size: bytes.length };
      validateMetadata(metadata);
      photos.set(id, { metadata, bytes: new Uint8Array(bytes) });
      return { ...metadata };
    },

    async deletePhoto(token, photoId) {
      const photos = getDevicePhotos(token);
      validatePhotoId(photoId);
      photos.delete(photoId);
    },

    async deleteAllPhotos(token) {
      getDevicePhotos(token).clear();
    },

    async listPhotos(token) {
      const photos = [...getDevicePhotos(token).values()];
      return photos.map(({ metadata }) => ({ ...metadata })).sort(compareByDateThenId);
    },

    async downloadPhoto(token, photoId) {
      const photos = getDevicePhotos(token);
      validatePhotoId(photoId);
      assertRequestCondition(photos.has(photoId), 404);
      return new Uint8Array(photos.get(photoId).bytes);
    },

    setFailure(kind) {
      failureKind = kind;
    },
  };
}

function validateMetadata({ id, takenAt, album, phase, size }) {
  validatePhotoId(id);
  assertRequestCondition(moment(takenAt, 'YYYY-MM-DD', true).isValid(), 422);
  assertRequestCondition([...album].length <= MAX_ALBUM_LENGTH, 422);
  assertRequestCondition(PHASES.includes(phase), 422);
  assertRequestCondition(size > 0, 422);
  assertRequestCondition(size <= MAX_PHOTO_BYTES, 413);
}

function validatePhotoId(photoId) {
  assertRequestCondition(UUID_PATTERN.test(photoId), 422);
}

function assertRequestCondition(condition, status) {
  if (!condition) {
    throw new BackupError('rejected', { status });
  }
}

function compareByDateThenId(first, second) {
  return first.takenAt.localeCompare(second.takenAt) || first.id.localeCompare(second.id);
}
