import { createFakeKeyValueStorage } from '../../../dev/fakes/createFakeKeyValueStorage';
import { readStoredState } from './readStoredState';

describe('readStoredState', () => {
  it('rejects a backup queue without its lists, which would stall the backup', async () => {
    const keyValueStorage = createFakeKeyValueStorage(new Map([['phasewell:backupQueue', '{}']]));

    await expect(readStoredState(keyValueStorage)).rejects.toMatchObject({
      kind: 'corrupt',
      corruptKeys: ['phasewell:backupQueue'],
    });
  });
});
