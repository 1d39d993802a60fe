// A recovery code is 128 random bits, held as 32 lower-case hexadecimal digits.

export const RECOVERY_CODE_BYTE_COUNT = 16;

const RECOVERY_CODE_PATTERN = /^[0-9a-f]{32}$/;

export function encodeHex(bytes) {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Returns the eight upper-case groups in which `code` is displayed. */
export function splitRecoveryCode(code) {
  return code.toUpperCase().match(/.{4}/g);
}

/**
 * Returns the code in `text`, or null. Case, spaces and dashes are ignored, and the letters O, I
 * and L are read as the digits that they resemble.
 */
export function parseRecoveryCode(text) {
  const code = text
    .toLowerCase()
    .replace(/[\s\-–—]/g, '')
    .replace(/o/g, '0')
    .replace(/[il]/g, '1');
  return RECOVERY_CODE_PATTERN.test(code) ? code : null;
}
