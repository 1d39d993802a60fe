import { RuleError } from '../domain/RuleError';

/** Precedes every irreversible step. Throws a RuleError unless the store's state is on disk. */
export async function requireStoredState(storage) {
  if (!(await storage.flushWrites())) {
    throw new RuleError('writeFailed', 'Free up some space on your phone, then try again.');
  }
}
