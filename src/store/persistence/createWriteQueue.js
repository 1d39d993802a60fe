/** Applies one write of `planWrites`. */
export function applyWrite(keyValueStorage, { key, value }) {
  if (value === null) {
    return keyValueStorage.removeItems([key]);
  }
  return keyValueStorage.setItem(key, JSON.stringify(value));
}

/**
 * Applies writes one at a time, in order. A failed write stays at the head of the queue until a
 * later `flush` succeeds. `onFailureChange(hasFailed)` reports each change of that condition.
 */
export function createWriteQueue({ keyValueStorage, onFailureChange }) {
  let pendingWrites = [];
  let lastFlush = Promise.resolve(true);
  let hasFailed = false;

  async function applyPendingWrites() {
    while (pendingWrites.length > 0) {
      const write = pendingWrites[0];
      await applyWrite(keyValueStorage, write);
      // The head may have been replaced or discarded while it was being written.
      if (pendingWrites[0] === write) {
        pendingWrites.shift();
      }
    }
  }

  function reportResult(isSuccess) {
    if (hasFailed === isSuccess) {
      hasFailed = !isSuccess;
      onFailureChange(hasFailed);
    }
    return isSuccess;
  }

  /** Resolves to true once every queued write is stored, or to false if one fails. */
  function flush() {
    lastFlush = lastFlush.then(applyPendingWrites).then(
      () => reportResult(true),
      () => reportResult(false),
    );
    return lastFlush;
  }

  function enqueue(writes) {
    for (const write of writes) {
      // Typing produces consecutive writes of one key, of which only the last matters.
      if (pendingWrites.at(-1)?.key === write.key) {
        pendingWrites.pop();
      }
      pendingWrites.push(write);
    }
    if (writes.length > 0) {
      flush();
    }
  }

  /** Drops the queued writes for which `matchesKey(key)`. One in progress ends before a `flush`. */
  function discardWrites(matchesKey) {
    pendingWrites = pendingWrites.filter(({ key }) => !matchesKey(key));
  }

  return { enqueue, flush, discardWrites, countPendingWrites: () => pendingWrites.length };
}
