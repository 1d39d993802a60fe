import { splitWords } from '../search';

// A measure has a weight in `grams`, a volume in `milliliters`, or neither. The foods have no
// densities, so a typed metric volume has the weight of water. A count alone implies a measure
// that `isCountable`: "2 toast" is two slices.
const MEASURES = [
  { names: ['g', 'gr', 'gram', 'grams', 'ml'], grams: 1 },
  { names: ['kg', 'l', 'litre', 'litres'], grams: 1000 },
  { names: ['oz', 'ounce', 'ounces'], grams: 28.35 },
  { names: ['lb', 'lbs'], grams: 453.6 },
  { names: ['tsp', 'teaspoon', 'teaspoons'], milliliters: 5 },
  { names: ['tbsp', 'tablespoon', 'tablespoons'], milliliters: 15 },
  { names: ['cup', 'cups', 'glass', 'glasses', 'mug', 'mugs'], milliliters: 240 },
  { names: ['portion', 'portions', 'serving', 'servings'], isPortion: true },
  { names: ['bowl', 'bowls', 'plate', 'plates'] },
  { names: ['tin', 'tins'] },
  { names: ['bag', 'bags', 'pack', 'packs', 'packet', 'packets', 'block', 'blocks'] },
  { names: ['handful', 'handfuls'] },
  { names: ['slice', 'slices', 'piece', 'pieces', 'rasher', 'rashers'], isCountable: true },
  { names: ['can', 'cans'], isCountable: true },
  { names: ['pot', 'pots'], isCountable: true },
  { names: ['scoop', 'scoops'], isCountable: true },
  { names: ['square', 'squares'], isCountable: true },
  { names: ['clove', 'cloves'], isCountable: true },
];

export function findMeasure(word) {
  return MEASURES.find(({ names }) => names.includes(word));
}

/**
 * Returns the weight of `count` × `measure` of a food, from its household `portion`. Without a
 * `measure`, `count` is a number of items. Returns null if `portion` does not determine the
 * weight, as for 10 almonds when it is a handful.
 */
export function convertToGrams({ count, measure }, portion) {
  if (measure?.grams) {
    return count * measure.grams;
  }
  if (measure?.isPortion) {
    return count * portion.grams;
  }
  const portionMeasure = splitWords(portion.unit).map(findMeasure).find(Boolean);
  const grams = (count * portion.grams) / portion.count;
  if (measure === portionMeasure || (!measure && portionMeasure.isCountable)) {
    return grams;
  }
  if (measure?.milliliters && portionMeasure?.milliliters) {
    return (grams * measure.milliliters) / portionMeasure.milliliters;
  }
  return null;
}
