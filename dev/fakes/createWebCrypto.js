/** The `crypto` service on the Web Crypto API of browsers and Node. */
export function createWebCrypto() {
  return { createUuid: () => crypto.randomUUID() };
}
