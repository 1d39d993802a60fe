import { createAppState } from '../../src/services/device/createAppState';
import { createDevBackupApi } from '../createDevBackupApi';
import { createFakeKeyValueStorage } from '../fakes/createFakeKeyValueStorage';
import { createFakePhotoFiles } from '../fakes/createFakePhotoFiles';
import { createFakeSecureStorage } from '../fakes/createFakeSecureStorage';
import { createFakeServices } from '../fakes/createFakeServices';
import { fakeComponents } from '../fakes/fakeComponents';
import { createBrowserDocumentPicker } from './createBrowserDocumentPicker';
import { createBrowserExportFiles } from './createBrowserExportFiles';
import { createCachedMap } from './createCachedMap';
import { createIndexedDbMap } from './createIndexedDbMap';

/** The fakes, with storage that survives a reload, exports that download and the local server. */
export function createBrowserServices() {
  const fakeServices = createFakeServices();
  const keyValueStorage = createFakeKeyValueStorage(createIndexedDbMap('keyValueStorage'));
  const photoUris = createCachedMap(createIndexedDbMap('photoFiles'));

  return {
    ...fakeServices,
    ...fakeComponents,
    appState: createAppState(),
    backupApi: createDevBackupApi({
      hostname: location.hostname,
      // Playwright sets the port of its own server.
      port: localStorage.getItem('dev:backupPort'),
      network: fakeServices.network,
      createFilePart: (bytes) => new Blob([bytes]),
    }),
    documentPicker: createBrowserDocumentPicker(),
    exportFiles: createBrowserExportFiles(),
    keyValueStorage: {
      ...keyValueStorage,
      // Hydration starts with this call, so no record is shown before its file has loaded.
      getAllKeys: () => photoUris.loadPromise.then(keyValueStorage.getAllKeys),
    },
    photoFiles: createFakePhotoFiles(photoUris),
    secureStorage: createFakeSecureStorage(createIndexedDbMap('secureStorage')),
  };
}
