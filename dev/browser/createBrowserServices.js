import { createAppState } from '../../src/services/device/createAppState';
import { createFakeKeyValueStorage } from '../fakes/createFakeKeyValueStorage';
import { createFakeServices } from '../fakes/createFakeServices';
import { fakeComponents } from '../fakes/fakeComponents';
import { createBrowserExportFiles } from './createBrowserExportFiles';
import { createIndexedDbMap } from './createIndexedDbMap';

/** The fakes, with storage that survives a reload and exports that download. */
export function createBrowserServices() {
  return {
    ...createFakeServices(),
    ...fakeComponents,
    appState: createAppState(),
    exportFiles: createBrowserExportFiles(),
    keyValueStorage: createFakeKeyValueStorage(createIndexedDbMap('keyValueStorage')),
  };
}
