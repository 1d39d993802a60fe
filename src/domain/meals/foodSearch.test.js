import { searchServings } from './foodSearch';

describe('searchServings', () => {
  it.each([
    ['egg', 'Egg'],
    ['eggs', 'Egg'],
    ['pasta', 'Pasta, cooked'],
    ['bananna', 'Banana'],
    ['greek yogurt', 'Greek yoghurt'],
    ['chiken breast', 'Chicken breast, cooked'],
    ['grilled chicken', 'Chicken breast, cooked'],
    ['eggs on toast', 'Egg'],
    ['mac and cheese', 'Macaroni cheese'],
    ['brown rice', 'Rice, brown, cooked'],
    ["shepherd's pie", 'Shepherd’s pie'],
  ])('ranks first for "%s": %s', (query, expectedName) => {
    expect(searchServings(query)[0].food.name).toBe(expectedName);
  });

  it.each([
    ['2 eggs', 'Egg', 100],
    ['Two large eggs', 'Egg', 100],
    ['egg x3', 'Egg', 150],
    ['3 scrambled eggs', 'Egg, scrambled with butter', 165],
    ['half an avocado', 'Avocado', 75],
    ['150g chicken', 'Chicken breast, cooked', 150],
    ['chicken, 150 g', 'Chicken breast, cooked', 150],
    ['0,2 kg of salmon', 'Salmon, cooked', 200],
    ['4oz steak', 'Steak, sirloin, lean, cooked', 113.4],
    ['200ml 2% milk', 'Milk, semi-skimmed', 200],
    ['2 slices of toast', 'Bread, white', 72],
    ['2 toast', 'Bread, white', 72],
    ['2 slices of ham, 60 g', 'Ham', 60],
    ['a tablespoon of honey', 'Honey', 21],
    ['1 1/2 cups oats', 'Oats', 120],
    ['1½ cups oats', 'Oats', 120],
    ['tin of chickpeas', 'Chickpeas, tinned', 240],
    ['2 portions of chips', 'Chips, fried', 220],
    ['3 rashers', 'Bacon, streaky, cooked', 24],
  ])('reads "%s" as %s, %d g', (query, name, grams) => {
    expect(searchServings(query)[0]).toMatchObject({ food: { name }, grams });
  });

  it.each([
    ['no amount', 'a banana', 'Banana', 118],
    ['a percentage', '0% greek yoghurt', 'Greek yoghurt, fat-free', 150],
    ['a prefix that equals a measure', 'bag', 'Bagel', 105],
    ['a count of a food that is measured in bulk', '10 almonds', 'Almonds', 28],
    ['a measure that does not convert', '2 cups of egg', 'Egg', 50],
    ['a weight above the maximum', '5kg egg', 'Egg', 50],
    ['a count of 0', '0 eggs', 'Egg', 50],
    ['a division by 0', '0/0 eggs', 'Egg', 50],
  ])('returns one portion for %s', (_description, query, name, grams) => {
    expect(searchServings(query)[0]).toMatchObject({ food: { name }, grams });
  });

  it('ranks plain chicken above chicken dishes', () => {
    const names = searchServings('chicken').map(({ food }) => food.name);

    expect(names.slice(0, 3)).toEqual([
      'Chicken breast, cooked',
      'Chicken breast, uncooked',
      'Chicken thigh, skinless, cooked',
    ]);
  });

  it('returns every food while only the amount is typed', () => {
    expect(searchServings('150g')).toHaveLength(327);
  });
});
