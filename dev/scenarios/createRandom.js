const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A repeatable random source (the Park–Miller generator). `seed` is a positive integer. */
export function createRandom(seed) {
  let state = seed;

  /** Returns a number between 0 and 1, exclusive. */
  function drawFraction() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  function drawInteger(min, max) {
    return min + Math.floor(drawFraction() * (max - min + 1));
  }

  function drawItem(items) {
    return items[drawInteger(0, items.length - 1)];
  }

  function drawUuid() {
    const template = 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx';
    return template.replace(/x/g, () => drawInteger(0, 15).toString(16));
  }

  return { drawFraction, drawInteger, drawItem, drawUuid };
}
