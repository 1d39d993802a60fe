import { BackupError } from './BackupError';

const REQUEST_TIMEOUT_MS = 15_000;

/** @typedef {import('./backupApi').components['schemas']['PhotoMetadata']} PhotoMetadata */
/** @typedef {Omit<PhotoMetadata, 'size'> & { bytes: Uint8Array }} PhotoUpload */

/**
 * Each method takes the install token of the device to act on, and rejects with a `BackupError`.
 *
 * @typedef {object} BackupApi
 * @property {(token: string, photo: PhotoUpload) => Promise<PhotoMetadata>} uploadPhoto
 *   Creates or replaces the photo. `bytes` is sent as given, so the caller encrypts it.
 * @property {(token: string, photoId: string) => Promise<void>} deletePhoto Idempotent.
 * @property {(token: string) => Promise<void>} deleteAllPhotos Idempotent.
 * @property {(token: string) => Promise<PhotoMetadata[]>} listPhotos Oldest first.
 * @property {(token: string, photoId: string) => Promise<Uint8Array>} downloadPhoto
 */

/**
 * @param {object} options
 * @param {string} options.baseUrl The server's address, without a trailing slash.
 * @param {typeof fetch} options.fetch
 * @param {(bytes: Uint8Array) => object} options.createFilePart
 *   Wraps bytes in a `FormData` value that `fetch` sends as a file.
 * @returns {BackupApi}
 */
export function createBackupApi({ baseUrl, fetch, createFilePart }) {
  function sendRequest({ token, method, path, body, readResponse }) {
    const headers = { Authorization: `Bearer ${token}` };
    return runWithTimeout(async (signal) => {
      try {
        const response = await fetch(`${baseUrl}${path}`, { method, headers, body, signal });
        if (!response.ok) {
          throw createStatusError(response.status);
        }
        return await readResponse(response);
      } catch (error) {
        throw error instanceof BackupError ? error : new BackupError('offline', { cause: error });
      }
    });
  }

  function createUploadForm({ bytes, takenAt, album, phase }) {
    const form = new FormData();
    form.append('takenAt', takenAt);
    form.append('album', album);
    if (phase) {
      form.append('phase', phase);
    }
    form.append('file', createFilePart(bytes));
    return form;
  }

  return {
    async uploadPhoto(token, photo) {
      const path = getPhotoPath(photo.id);
      const body = createUploadForm(photo);
      return sendRequest({ token, method: 'PUT', path, body, readResponse: readJson });
    },

    async deletePhoto(token, photoId) {
      const path = getPhotoPath(photoId);
      await sendRequest({ token, method: 'DELETE', path, readResponse: requireNoContent });
    },

    async deleteAllPhotos(token) {
      const path = '/photos';
      await sendRequest({ token, method: 'DELETE', path, readResponse: requireNoContent });
    },

    async listPhotos(token) {
      const path = '/photos';
      const { photos } = await sendRequest({ token, method: 'GET', path, readResponse: readJson });
      return photos;
    },

    async downloadPhoto(token, photoId) {
      const path = getPhotoPath(photoId);
      return sendRequest({ token, method: 'GET', path, readResponse: readBytes });
    },
  };
}

/**
 * Rejects at the timeout without waiting for the abort to reject `operation`, because on Android
 * expo/fetch never settles an interrupted read of the body.
 */
function runWithTimeout(operation) {
  const controller = new AbortController();
  let timeoutId;
  const timeout = new Promise((resolve, reject) => {
    timeoutId = setTimeout(() => {
      reject(new BackupError('timeout'));
      controller.abort();
    }, REQUEST_TIMEOUT_MS);
  });
  return Promise.race([operation(controller.signal), timeout]).finally(() =>
    clearTimeout(timeoutId),
  );
}

function getPhotoPath(photoId) {
  return `/photos/${encodeURIComponent(photoId)}`;
}

function createStatusError(status) {
  const isClientError = status >= 400 && status < 500;
  return new BackupError(isClientError ? 'rejected' : 'serverError', { status });
}

/** A misconfigured proxy can answer 200 with its own page, which must not count as a delete. */
function requireNoContent(response) {
  if (response.status !== 204) {
    throw createStatusError(response.status);
  }
}

async function readJson(response) {
  const text = await response.text();
  try {
    return JSON.parse(text);
  } catch {
    throw createStatusError(response.status);
  }
}

async function readBytes(response) {
  return new Uint8Array(await response.arrayBuffer());
}
