import { addDays } from '../dates';
import { listFeaturedCards, selectDailyCard } from './insightCards';

function listDailyCards(status, dayCount) {
  return Array.from({ length: dayCount }, (_, index) =>
    selectDailyCard(status, addDays('2027-01-09', index)),
  );
}

describe('selectDailyCard', () => {
  it('shows 12 different cards in 12 days of a phase', () => {
    expect(new Set(listDailyCards({ phase: 'luteal' }, 12)).size).toBe(12);
  });

  it.each([
    ['follicular', 'follicular'],
    ['late', 'luteal'],
  ])('selects for phase %s a %s card', (phase, expectedPhase) => {
    expect(selectDailyCard({ phase }, '2027-01-09').phase).toBe(expectedPhase);
  });

  it('mentions no phase when no period is logged', () => {
    const texts = listDailyCards(null, 30).map(
      ({ title, summary, body }) => title + summary + body,
    );

    expect(texts.join()).not.toMatch(/period|phase|cycle|ovulat/i);
  });
});

describe('listFeaturedCards', () => {
  it('returns one card of each category', () => {
    expect(listFeaturedCards('menstrual', '2027-01-09').map(({ category }) => category)).toEqual([
      'wellness',
      'movement',
      'reflection',
    ]);
  });
});
