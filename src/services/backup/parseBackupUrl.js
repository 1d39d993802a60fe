const HTTPS_BASE_URL_PATTERN = /^https:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/;

/**
 * Returns `value` as a `baseUrl` for `createBackupApi`. Throws unless it is an HTTPS address,
 * because every request carries the install token.
 */
export function parseBackupUrl(value) {
  if (!HTTPS_BASE_URL_PATTERN.test(value)) {
    throw new Error(
      `EXPO_PUBLIC_BACKUP_URL must have the form https://host[/path], got ${JSON.stringify(value)}`,
    );
  }
  return value.replace(/\/+$/, '');
}
