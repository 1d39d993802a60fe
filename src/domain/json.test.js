import { extractJsonObjects } from './json';

describe('extractJsonObjects', () => {
  it.each([
    ['one object', '{"id":1}', [{ id: 1 }]],
    ['a truncated list', '[{"id":1},{"id":2,"sets":[{"id":3},{"i', [{ id: 1 }]],
    ['a list with an invalid object', '[{"id":1},{"id":?},{"id":3}]', [{ id: 1 }, { id: 3 }]],
    ['text with braces and quotes', '[{"note":"\\"},{"}', [{ note: '"},{' }]],
    ['text without objects', 'null}', []],
  ])('reads %s', (_description, text, expected) => {
    expect(extractJsonObjects(text)).toEqual(expected);
  });
});
