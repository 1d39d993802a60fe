// Changing a label would make every existing backup unreachable.
const TOKEN_LABEL = 'phasewell/install-token/v1:';
const KEY_LABEL = 'phasewell/photo-key/v1:';

export function deriveToken(crypto, recoveryCode) {
  return crypto.computeSha256(TOKEN_LABEL + recoveryCode);
}

/** Returns the backup of `recoveryCode`. Images are encrypted and decrypted here, on the phone. */
export async function openBackup({ backupApi, crypto }, recoveryCode) {
  const token = await deriveToken(crypto, recoveryCode);
  const key = await crypto.computeSha256(KEY_LABEL + recoveryCode);

  // Authenticating the id prevents the server from returning one photo as another.
  function getCipherOptions(photoId) {
    return { key, additionalData: new TextEncoder().encode(photoId) };
  }

  return {
    async uploadPhoto({ id, takenAt, album, phase }, plaintext) {
      const bytes = await crypto.encryptBytes({ ...getCipherOptions(id), plaintext });
      await backupApi.uploadPhoto(token, { id, takenAt, album, phase, bytes });
    },

    /** Resolves to the image's bytes, or to null if the stored copy fails authentication. */
    async downloadPhoto(photoId) {
      const ciphertext = await backupApi.downloadPhoto(token, photoId);
      return crypto.decryptBytes({ ...getCipherOptions(photoId), ciphertext }).catch(() => null);
    },

    listPhotos: () => backupApi.listPhotos(token),
    deletePhoto: (photoId) => backupApi.deletePhoto(token, photoId),
    deleteAllPhotos: () => backupApi.deleteAllPhotos(token),
  };
}
