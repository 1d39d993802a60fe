import insightCards from '../../data/insightCards.json';
import { getContentPhase } from '../cycle/phase';
import { toEpochDay } from '../dates';

const CATEGORIES = ['wellness', 'movement', 'reflection'];
// These cards assume no phase, so they suit a user who has not logged a period.
const GENERAL_CARD_IDS = [
  'calcium-for-bones',
  'learn-a-new-exercise',
  'record-ordinary-days',
  'warm-up-as-rehearsal',
  'find-the-first-step',
  'practise-your-balance',
  'just-for-fun',
  'short-version-workout',
  'what-your-body-did',
];

export function listPhaseCards(phase) {
  return insightCards.filter((card) => card.phase === getContentPhase(phase));
}

/** Returns one card of each category of `phase`, including the one that Today shows on `date`. */
export function listFeaturedCards(phase, date) {
  const rotationIndex = Math.floor(toEpochDay(date) / CATEGORIES.length);
  return CATEGORIES.map((category) => {
    const cards = listPhaseCards(phase).filter((card) => card.category === category);
    return cards[rotationIndex % cards.length];
  });
}

/** Returns the card of `date`. `status` is its cycle status, or null with no period logged. */
export function selectDailyCard(status, date) {
  if (!status) {
    const cardId = GENERAL_CARD_IDS[toEpochDay(date) % GENERAL_CARD_IDS.length];
    return insightCards.find(({ id }) => id === cardId);
  }
  return listFeaturedCards(status.phase, date)[toEpochDay(date) % CATEGORIES.length];
}
