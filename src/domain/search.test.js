import { createNameSearch } from './search';

const searchItems = createNameSearch([
  { name: 'Eggplant' },
  { name: 'Fried egg' },
  { name: 'Egg' },
  { name: 'Banana bread' },
  { name: 'Banana' },
  { name: 'Crème fraîche' },
  { name: 'Za’atar' },
  { name: 'Zaatar bread' },
  { name: 'Cherry tomato' },
  { name: 'Cherries' },
  { name: 'Dried fig' },
  { name: 'Strawberry' },
  { name: 'Veggie sausage' },
  { name: 'Courgette', aliases: ['zucchini'] },
]);

function searchNames(query) {
  return searchItems(query).map(({ name }) => name);
}

describe('createNameSearch', () => {
  it('ranks an equal name, then an equal word, then a prefix', () => {
    expect(searchNames('egg')).toEqual(['Egg', 'Fried egg', 'Eggplant']);
  });

  it.each([
    ['a misspelling', 'bananna', 'Banana'],
    ['swapped letters', 'braed', 'Banana bread'],
    ['the end of a word', 'plant', 'Eggplant'],
    ['a singular', 'cherry', 'Cherries'],
    ['a plural', 'eggs', 'Egg'],
    ['words in another order', 'egg fried', 'Fried egg'],
    ['an alias', 'Zucchini', 'Courgette'],
    ['text without accents', 'creme', 'Crème fraîche'],
    ['text without its apostrophe', 'zaatar', 'Za’atar'],
  ])('matches %s', (_description, query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  it('does not treat a known word as a misspelling of another', () => {
    expect(searchNames('fried')).toEqual(['Fried egg']);
  });

  it('matches the end of a compound word', () => {
    expect(searchNames('berries')).toContain('Strawberry');
  });

  it('does not match a known word in the middle of another', () => {
    expect(searchNames('eggs')).not.toContain('Veggie sausage');
  });

  it('returns nothing if one query word matches no name', () => {
    expect(searchNames('banana split')).toEqual([]);
  });

  it('ranks by the number of matching words in a partial search', () => {
    expect(searchItems('warm banana bread', { isPartial: true }).map(({ name }) => name)).toEqual([
      'Banana bread',
      'Banana',
      'Zaatar bread',
    ]);
  });

  it('returns every item for a blank query', () => {
    expect(searchNames(' ')).toHaveLength(14);
  });
});
