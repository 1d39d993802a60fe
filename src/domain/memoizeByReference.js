/**
 * Caches `compute(object)` for as long as `object` is reachable. Records and month arrays are
 * immutable, so a summary of an unchanged month is computed once.
 */
export function memoizeByReference(compute) {
  const results = new WeakMap();
  return (object) => {
    if (!results.has(object)) {
      results.set(object, compute(object));
    }
    return results.get(object);
  };
}
