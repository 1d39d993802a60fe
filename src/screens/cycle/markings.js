import { getSpokenPhaseName, PHASE_STYLES } from '../../constants/phases';

/** How each calendar marking is displayed; see `createMarkingLookup`. */
export const MARKING_STYLES = {
  menstrual: { ...PHASE_STYLES.menstrual, label: 'Period' },
  predicted: { ...PHASE_STYLES.menstrual, label: 'Predicted', icon: 'water-outline' },
  follicular: PHASE_STYLES.follicular,
  ovulatory: { ...PHASE_STYLES.ovulatory, label: getSpokenPhaseName('ovulatory') },
  luteal: PHASE_STYLES.luteal,
  late: PHASE_STYLES.late,
};
