/**
 * @typedef {'offline' | 'timeout' | 'serverError' | 'rejected'} BackupErrorKind
 * - `offline`: the server could not be reached, or the connection was lost.
 * - `timeout`: the whole response did not arrive in time.
 * - `serverError`: a 5xx status, or a response that the API does not define.
 * - `rejected`: a 4xx status; repeating the same request cannot succeed.
 */

/** A failed call to the backup API. The message never holds a token or a photo's metadata. */
export class BackupError extends Error {
  /**
   * @param {BackupErrorKind} kind
   * @param {{ status?: number | null, cause?: unknown }} [details] `status` is the HTTP status.
   */
  constructor(kind, { status = null, cause } = {}) {
    super(`Backup request failed: kind ${kind}, status ${status}`, { cause });
    this.name = 'BackupError';
    this.kind = kind;
    this.status = status;
  }
}
