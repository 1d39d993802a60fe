import insightCards from './insightCards.json';

describe('the bundled insight cards', () => {
  describe.each(['menstrual', 'follicular', 'ovulatory', 'luteal'])('of the %s phase', (phase) => {
    it.each(['wellness', 'movement', 'reflection'])('include at least four on %s', (category) => {
      const cards = insightCards.filter(
        (card) => card.phase === phase && card.category === category,
      );

      expect(cards.length).toBeGreaterThanOrEqual(4);
    });
  });

  it.each(['id', 'title', 'summary', 'body'])('have a unique %s', (field) => {
    expect(new Set(insightCards.map((card) => card[field])).size).toBe(insightCards.length);
  });

  it('each give one thing to try', () => {
    expect(insightCards.filter(({ body }) => !body.includes('**Try today:**'))).toEqual([]);
  });

  it('contain no markdown link or image', () => {
    expect(insightCards.filter(({ body }) => body.includes(']('))).toEqual([]);
  });

  it('use none of the forbidden terms', () => {
    expect(JSON.stringify(insightCards)).not.toMatch(
      /fertile|\bsafe\b|detox|seed cycling|balanc\w+ (your )?hormones/i,
    );
  });
});
