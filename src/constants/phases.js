/** How each phase is displayed. `color` and `textColor` are palette keys. */
export const PHASE_STYLES = {
  menstrual: { label: 'Menstrual', icon: 'water', color: 'menstrual', textColor: 'menstrualText' },
  follicular: {
    label: 'Follicular',
    icon: 'leaf',
    color: 'follicular',
    textColor: 'follicularText',
  },
  ovulatory: { label: 'Ovulatory', icon: 'sunny', color: 'ovulatory', textColor: 'ovulatoryText' },
  luteal: { label: 'Luteal', icon: 'moon', color: 'luteal', textColor: 'lutealText' },
  late: { label: 'Late', icon: 'time', color: 'muted', textColor: 'muted' },
};

/** Returns the style of `phase` with a short label that marks the ovulatory phase as estimated. */
export function getPhaseTagStyle(phase) {
  const style = PHASE_STYLES[phase];
  return phase === 'ovulatory' ? { ...style, label: `${style.label} (est.)` } : style;
}

/** Returns the name of `phase` for a screen reader. */
export function getSpokenPhaseName(phase) {
  const { label } = PHASE_STYLES[phase];
  return phase === 'ovulatory' ? `${label} (estimated)` : label;
}
