import { createFakeBackupApi } from '../../../dev/fakes/createFakeBackupApi';
import { createWebCrypto } from '../../../dev/fakes/createWebCrypto';
import { buildImageBytes, buildPhoto, buildPhotoId } from '../../../test/builders/photos';
import { OTHER_PHONE_CODE } from '../../../test/drivers/photoStore';
import { openBackup } from './openBackup';

// The token of OTHER_PHONE_CODE and a ciphertext of photo 1. Every release must be able to read it.
const TOKEN = 'b7f46b3db13c5c1f395b3e630276fa39fc3ddcd7c9f135745f3670e1a26a2302';
const CIPHERTEXT = Buffer.from(
  '070707070707070707070707facc0bac6e66506ea660af12e67066a2369c06639ece',
  'hex',
);

describe('openBackup', () => {
  let backupApi;
  let backup;

  beforeEach(async () => {
    backupApi = createFakeBackupApi();
    backup = await openBackup({ backupApi, crypto: createWebCrypto() }, OTHER_PHONE_CODE);
  });

  it('reads a version 1 backup', async () => {
    await backupApi.uploadPhoto(TOKEN, { ...buildPhoto(1), bytes: CIPHERTEXT });

    expect(await backup.downloadPhoto(buildPhotoId(1))).toEqual(buildImageBytes(1));
  });

  it('detects a ciphertext stored under another id', async () => {
    await backupApi.uploadPhoto(TOKEN, { ...buildPhoto(2), bytes: CIPHERTEXT });

    expect(await backup.downloadPhoto(buildPhotoId(2))).toBeNull();
  });

  it('sends only the id, date, album, phase and ciphertext', async () => {
    const uploadSpy = jest.spyOn(backupApi, 'uploadPhoto');
    await backup.uploadPhoto(buildPhoto(1, { note: 'Private' }), buildImageBytes(1));

    expect(Object.keys(uploadSpy.mock.lastCall[1])).toEqual([
      'id',
      'takenAt',
      'album',
      'phase',
      'bytes',
    ]);
  });
});
