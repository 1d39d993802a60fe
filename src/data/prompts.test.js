import prompts from './prompts.json';

describe('the bundled prompts', () => {
  it('number at least 80', () => {
    expect(prompts.length).toBeGreaterThanOrEqual(80);
  });

  it.each(['id', 'text'])('have a unique %s', (field) => {
    expect(new Set(prompts.map((prompt) => prompt[field])).size).toBe(prompts.length);
  });

  it('cover each phase and general use', () => {
    expect(new Set(prompts.map(({ phase }) => phase))).toEqual(
      new Set(['menstrual', 'follicular', 'ovulatory', 'luteal', null]),
    );
  });

  it('never call a day fertile or safe', () => {
    expect(JSON.stringify(prompts)).not.toMatch(/fertile|\bsafe\b/i);
  });
});
