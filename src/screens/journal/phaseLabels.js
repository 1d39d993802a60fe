// The asterisk refers to `EstimateFootnote`.

export const FULL_PHASE_LABELS = {
  menstrual: 'Menstrual',
  follicular: 'Follicular',
  ovulatory: 'Ovulatory*',
  luteal: 'Luteal',
  late: 'Late',
};

export const SHORT_PHASE_LABELS = {
  ...FULL_PHASE_LABELS,
  menstrual: 'Menstr.',
  follicular: 'Follic.',
  ovulatory: 'Ovul.*',
};
