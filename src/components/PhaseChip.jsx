import { getPhaseTagStyle } from '../constants/phases';
import { Tag } from './ui';

/** Renders nothing for the null phase of a date before the first logged period. */
export function PhaseChip({ phase, isLarge = false }) {
  return phase ? <Tag {...getPhaseTagStyle(phase)} isLarge={isLarge} /> : null;
}
