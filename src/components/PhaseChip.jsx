import { PHASE_STYLES } from '../constants/phases';
import { Tag } from './ui';

/** Renders nothing for the null phase of a date before the first logged period. */
export function PhaseChip({ phase, isLarge = false }) {
  if (!phase) {
    return null;
  }
  const { label, ...tagProps } = PHASE_STYLES[phase];
  return (
    <Tag
      {...tagProps}
      label={phase === 'ovulatory' ? `${label} (est.)` : label}
      isLarge={isLarge}
    />
  );
}
