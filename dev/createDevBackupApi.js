import { createBackupApi } from '../src/services/backup/createBackupApi';

const DEFAULT_PORT = 5057;

/** A client of dev/server.py, whose requests fail while `network` reports no connection. */
export function createDevBackupApi({ hostname, port, network, createFilePart }) {
  async function fetchIfConnected(url, options) {
    if (!network.isConnected()) {
      throw new TypeError('Network request failed');
    }
    return fetch(url, options);
  }

  const baseUrl = `http://${hostname}:${port ?? DEFAULT_PORT}`;
  return createBackupApi({ baseUrl, fetch: fetchIfConnected, createFilePart });
}
