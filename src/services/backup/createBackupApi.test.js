import { createBackupApi } from './createBackupApi';

const TOKEN = 'a1'.repeat(32);
const PHOTO = {
  id: '11111111-1111-4111-8111-111111111111',
  bytes: Uint8Array.of(1, 2, 3),
  takenAt: '2026-06-01',
  album: 'Front',
  phase: 'luteal',
};

function createApi(fetch) {
  const createFilePart = (bytes) => new Blob([bytes]);
  return createBackupApi({ baseUrl: 'https://backup.example', fetch, createFilePart });
}

function waitForAbort(url, { signal }) {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('Request canceled')));
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a request', () => {
  it('escapes the photo id, so that it cannot select another route', async () => {
    const fetch = jest.fn(async () => new Response(null, { status: 204 }));

    await createApi(fetch).deletePhoto(TOKEN, '../photos');

    expect(fetch.mock.calls[0][0]).toBe('https://backup.example/photos/..%2Fphotos');
  });
});

describe('a failed request', () => {
  it.each([
    [400, 'rejected'],
    [403, 'rejected'],
    [499, 'rejected'],
    [500, 'serverError'],
    [507, 'serverError'],
  ])('reports status %i as %s', async (status, kind) => {
    const api = createApi(async () => new Response('<html>', { status }));

    await expect(api.uploadPhoto(TOKEN, PHOTO)).rejects.toMatchObject({ kind, status });
  });

  it('reports a connection lost while reading the body as offline', async () => {
    const arrayBuffer = () => Promise.reject(new TypeError('terminated'));
    const api = createApi(async () => ({ ok: true, status: 200, arrayBuffer }));

    await expect(api.downloadPhoto(TOKEN, PHOTO.id)).rejects.toMatchObject({ kind: 'offline' });
  });

  it('does not count an HTML page as a successful upload', async () => {
    const api = createApi(async () => new Response('<html>'));

    await expect(api.uploadPhoto(TOKEN, PHOTO)).rejects.toMatchObject({ kind: 'serverError' });
  });

  it('does not count an HTML page as a successful delete', async () => {
    const api = createApi(async () => new Response('<html>'));

    await expect(api.deleteAllPhotos(TOKEN)).rejects.toMatchObject({ kind: 'serverError' });
  });
});

describe('the request timeout', () => {
  it.each([
    [14_999, false],
    [15_000, true],
  ])('after %i ms, signal.aborted is %s', (elapsedMs, isAborted) => {
    const fetch = jest.fn(waitForAbort);
    createApi(fetch).listPhotos(TOKEN).catch(jest.fn());

    jest.advanceTimersByTime(elapsedMs);

    expect(fetch.mock.calls[0][1].signal.aborted).toBe(isAborted);
  });

  it('reports an aborted request as a timeout', async () => {
    const result = createApi(waitForAbort).listPhotos(TOKEN);

    jest.advanceTimersByTime(15_000);

    await expect(result).rejects.toMatchObject({ kind: 'timeout', status: null });
  });

  it('covers a read of the body that never settles', async () => {
    const arrayBuffer = () => new Promise(() => {});
    const api = createApi(async () => ({ ok: true, status: 200, arrayBuffer }));
    const result = api.downloadPhoto(TOKEN, PHOTO.id).catch((error) => error);

    await jest.advanceTimersByTimeAsync(15_000);

    expect(await result).toMatchObject({ kind: 'timeout' });
  });

  it('leaves no timer after a response', async () => {
    await createApi(async () => new Response(null, { status: 204 })).deleteAllPhotos(TOKEN);

    expect(jest.getTimerCount()).toBe(0);
  });
});
