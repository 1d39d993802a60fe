/** Returns `items` with the item whose id is `id` replaced by `transform(item)`. */
export function updateById(items, id, transform) {
  return items.map((item) => (item.id === id ? transform(item) : item));
}

export function removeById(items, id) {
  return items.filter((item) => item.id !== id);
}

export function upsertById(items, item) {
  const isListed = items.some(({ id }) => id === item.id);
  return isListed ? updateById(items, item.id, () => item) : [...items, item];
}

/** Returns `items` with `item` at `index`; an item of the same id is moved there. */
export function insertAt(items, item, index) {
  const otherItems = removeById(items, item.id);
  return [...otherItems.slice(0, index), item, ...otherItems.slice(index)];
}

/** Ignores case and surrounding white space. */
export function findByName(items, name) {
  return items.find((item) => item.name.toLowerCase() === name.trim().toLowerCase());
}
