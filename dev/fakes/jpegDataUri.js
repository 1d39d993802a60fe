const PREFIX = 'data:image/jpeg;base64,';

export function encodeJpegDataUri(bytes) {
  return PREFIX + btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

export function decodeJpegDataUri(uri) {
  return Uint8Array.from(atob(uri.slice(PREFIX.length)), (character) => character.charCodeAt(0));
}
