import { randomBytes } from 'node:crypto';
import { createFakeBackupApi } from '../../dev/fakes/createFakeBackupApi';
import { createBackupApi } from '../../src/services/backup/createBackupApi';
import { startBackupServer } from './startBackupServer';

const PHOTO_ID = '11111111-1111-4111-8111-111111111111';
const OTHER_PHOTO_ID = '22222222-2222-4222-8222-222222222222';
const PHOTO = {
  id: PHOTO_ID,
  bytes: Uint8Array.of(0, 13, 10, 255),
  takenAt: '2026-06-01',
  album: 'Front',
  phase: 'luteal',
};

async function startFakeBackend() {
  const api = createFakeBackupApi();
  return { api, stop: async () => api.setFailure('offline') };
}

async function startRealBackend() {
  const { baseUrl, stop } = await startBackupServer();
  const api = createBackupApi({ baseUrl, fetch, createFilePart: (bytes) => new Blob([bytes]) });
  return { api, stop };
}

describe.each([
  ['in-memory fake', startFakeBackend],
  ['client and real server', startRealBackend],
])('backup API contract: %s', (_description, startBackend) => {
  let api;
  let stopBackend;
  let token;
  let otherToken;

  beforeAll(async () => {
    ({ api, stop: stopBackend } = await startBackend());
  });

  afterAll(() => stopBackend());

  beforeEach(() => {
    token = randomBytes(32).toString('hex');
    otherToken = randomBytes(32).toString('hex');
  });

  async function listPhotoIds(deviceToken) {
    return (await api.listPhotos(deviceToken)).map((photo) => photo.id);
  }

  describe('uploadPhoto', () => {
    it('returns the stored metadata', async () => {
      expect(await api.uploadPhoto(token, PHOTO)).toEqual({
        id: PHOTO_ID,
        takenAt: '2026-06-01',
        album: 'Front',
        phase: 'luteal',
        size: 4,
      });
    });

    it('replaces the photo with the same id', async () => {
      await api.uploadPhoto(token, PHOTO);
      await api.uploadPhoto(token, { ...PHOTO, album: 'Side', bytes: Uint8Array.of(7) });

      expect(await api.listPhotos(token)).toEqual([
        { id: PHOTO_ID, takenAt: '2026-06-01', album: 'Side', phase: 'luteal', size: 1 },
      ]);
    });

    it.each([
      { phase: 'late' },
      { phase: null },
      { album: '' },
      { album: ' "Été" <b>夏</b> 100% ' },
      { album: '🌙'.repeat(40) },
    ])('preserves %j', async (fields) => {
      await api.uploadPhoto(token, { ...PHOTO, ...fields });

      expect(await api.listPhotos(token)).toMatchObject([fields]);
    });

    it.each([
      { id: 'photo-1' },
      { takenAt: '2026-02-30' },
      { album: 'a'.repeat(41) },
      { phase: 'unknown' },
      { bytes: new Uint8Array(0) },
    ])('rejects %j with 422', async (fields) => {
      const result = api.uploadPhoto(token, { ...PHOTO, ...fields });

      await expect(result).rejects.toMatchObject({ kind: 'rejected', status: 422 });
    });

    it('rejects a file over 15 MiB with 413', async () => {
      const result = api.uploadPhoto(token, { ...PHOTO, bytes: new Uint8Array(15_728_641) });

      await expect(result).rejects.toMatchObject({ kind: 'rejected', status: 413 });
    });
  });

  describe('downloadPhoto', () => {
    it('returns the uploaded bytes', async () => {
      await api.uploadPhoto(token, PHOTO);

      expect(await api.downloadPhoto(token, PHOTO_ID)).toEqual(Uint8Array.of(0, 13, 10, 255));
    });

    it('rejects another device’s photo with 404', async () => {
      await api.uploadPhoto(otherToken, PHOTO);

      const result = api.downloadPhoto(token, PHOTO_ID);

      await expect(result).rejects.toMatchObject({ kind: 'rejected', status: 404 });
    });
  });

  describe('listPhotos', () => {
    it('orders photos by date', async () => {
      await api.uploadPhoto(token, PHOTO);
      await api.uploadPhoto(token, { ...PHOTO, id: OTHER_PHOTO_ID, takenAt: '2026-05-31' });

      expect(await listPhotoIds(token)).toEqual([OTHER_PHOTO_ID, PHOTO_ID]);
    });

    it('excludes another device’s photos', async () => {
      await api.uploadPhoto(otherToken, PHOTO);

      expect(await api.listPhotos(token)).toEqual([]);
    });
  });

  describe('deletePhoto', () => {
    it('deletes only that photo', async () => {
      await api.uploadPhoto(token, PHOTO);
      await api.uploadPhoto(token, { ...PHOTO, id: OTHER_PHOTO_ID });

      await api.deletePhoto(token, PHOTO_ID);

      expect(await listPhotoIds(token)).toEqual([OTHER_PHOTO_ID]);
    });

    it('succeeds when the photo does not exist', async () => {
      await expect(api.deletePhoto(token, PHOTO_ID)).resolves.toBeUndefined();
    });
  });

  describe('deleteAllPhotos', () => {
    it('deletes only that device’s photos', async () => {
      await api.uploadPhoto(token, PHOTO);
      await api.uploadPhoto(otherToken, PHOTO);

      await api.deleteAllPhotos(token);

      expect(await listPhotoIds(token)).toEqual([]);
      expect(await listPhotoIds(otherToken)).toEqual([PHOTO_ID]);
    });

    it('succeeds when the device has uploaded nothing', async () => {
      await expect(api.deleteAllPhotos(token)).resolves.toBeUndefined();
    });
  });

  it('rejects a malformed token with 401', async () => {
    await expect(api.listPhotos('a1b2')).rejects.toMatchObject({ kind: 'rejected', status: 401 });
  });

  it('reports an unreachable server as offline', async () => {
    const backend = await startBackend();
    await backend.stop();

    await expect(backend.api.uploadPhoto(token, PHOTO)).rejects.toMatchObject({
      name: 'BackupError',
      kind: 'offline',
      status: null,
    });
  });
});
