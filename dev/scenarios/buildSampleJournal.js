import { addRecords } from '../../src/domain/monthlyRecords';
import { clampNumber } from '../../src/domain/numbers';

const MEAN_MOODS = { menstrual: 3.6, follicular: 3.9, ovulatory: 4, luteal: 3, late: 3 };
const PHASE_TAGS = {
  menstrual: ['Cramps', 'Cramps', 'Cramps', 'Tired', 'Headache'],
  follicular: ['Energetic', 'Energetic', 'Focused', 'Focused'],
  ovulatory: ['Energetic', 'Energetic', 'Sociable'],
  luteal: ['Bloated', 'Cravings', 'Cravings', 'Tired', 'Poor sleep'],
  late: ['Bloated', 'Tender breasts'],
};
const LOW_DAY = {
  tags: ['Irritable', 'Anxious', 'Sad'],
  texts: [
    'Slow morning, early night.',
    'Woke at four and never really got back to sleep. Everything took twice as long.',
    'Snapped at Sam over nothing. Apologised and made us both toast.',
    'Too many meetings and no lunch until three.',
    'Cancelled the gym and had a bath instead.',
  ],
};
const ORDINARY_DAY = {
  tags: ['Calm', 'Tired', 'Focused'],
  texts: [
    'An ordinary day. Soup for dinner and two chapters in bed.',
    'Rain all afternoon, so I finally sorted the hall cupboard.',
    'Trained after work. Nothing special, but glad I went.',
    'Long call with Mum about the move.',
    'Cooked enough dal for three days.',
    'Train was late again. Finished my podcast at least.',
  ],
};
const GOOD_DAY = {
  tags: ['Calm', 'Happy', 'Happy', 'Focused'],
  texts: [
    'Squats felt light today. Added a set just because I could.',
    'Walked home along the canal with Priya and laughed the whole way.',
    'The presentation went better than I feared.',
    'Eight hours of sleep and it showed.',
    'Coffee in the sun before anyone else was up.',
    'Swam for the first time in ages.',
    'Cleared my inbox and left on time.',
  ],
};
const ANSWERED_PROMPTS = [
  { promptId: 'made-you-laugh', promptAnswer: 'The dog trying to get a branch through the gate.' },
  { promptId: 'title-for-today', promptAnswer: 'Nearly on time.' },
  { promptId: 'first-thought', promptAnswer: 'Whether I had replied to the landlord.' },
  { promptId: 'anywhere-for-an-hour', promptAnswer: 'The beach at Tenby, with chips.' },
];

function drawMood(phase, random) {
  const noise = (random.drawFraction() + random.drawFraction() - 1) * 1.8;
  return clampNumber(Math.round(MEAN_MOODS[phase] + noise), 1, 5);
}

function getDayContent(mood) {
  if (mood === 3) {
    return ORDINARY_DAY;
  }
  return mood < 3 ? LOW_DAY : GOOD_DAY;
}

function buildEntry(date, phase, random) {
  const mood = drawMood(phase, random);
  const { tags, texts } = getDayContent(mood);
  const candidateTags = new Set([random.drawItem(tags), random.drawItem(PHASE_TAGS[phase])]);
  const { promptId, promptAnswer } = random.drawItem(ANSWERED_PROMPTS);
  return {
    id: random.drawUuid(),
    date,
    mood,
    moodTags: [...candidateTags].filter(() => random.drawFraction() < 0.8),
    promptId,
    promptAnswer: random.drawFraction() < 0.35 ? promptAnswer : null,
    text: random.drawFraction() < 0.7 ? random.drawItem(texts) : '',
    phase,
    updatedAt: `${date}T09:00:00.000Z`,
  };
}

/** Returns an entry for most days before today, with a somewhat lower mood in the luteal phase. */
export function buildSampleJournal({ dates, getPhase, random, entryProbability = 0.92 }) {
  const entries = dates
    .slice(0, -1)
    .filter(() => random.drawFraction() < entryProbability)
    .map((date) => buildEntry(date, getPhase(date), random));
  return { journalEntries: addRecords({}, entries) };
}
