import prompts from '../../data/prompts.json';
import { getContentPhase, getCycleStatus } from '../cycle/phase';
import { toEpochDay } from '../dates';

const GENERAL_PROMPT_INTERVAL = 3;
// A cycle starts about nine prompts after the previous one. Advancing by its whole length would
// repeat a pool of 28 prompts exactly in every 28-day cycle.
const DAYS_PER_OFFSET_STEP = 3;

function selectFromPool(phase, index) {
  const pool = prompts.filter((prompt) => prompt.phase === phase);
  return pool.at(index % pool.length);
}

/** Returns the prompt of `date`: a general one every third cycle day, and outside any cycle. */
export function selectDailyPrompt({ cycles, profile, date }) {
  const status = getCycleStatus({ cycles, profile, date });
  if (!status) {
    return selectFromPool(null, toEpochDay(date));
  }
  const { cycleDay, phase } = status;
  const cycleOffset = Math.floor((toEpochDay(date) - cycleDay) / DAYS_PER_OFFSET_STEP);
  const isGeneralDay = cycleDay % GENERAL_PROMPT_INTERVAL === 0;
  return selectFromPool(isGeneralDay ? null : getContentPhase(phase), cycleOffset + cycleDay);
}

/** An imported entry may have a `promptId` that is null or not bundled. */
export function getPromptText(promptId) {
  return prompts.find(({ id }) => id === promptId)?.text ?? 'What was on your mind?';
}
