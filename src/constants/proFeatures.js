/** What Pro adds, as listed on the Paywall and shown over each locked screen. */
export const PRO_FEATURES = {
  guidance: {
    icon: 'sparkles',
    color: 'ovulatory',
    title: 'Guidance for every phase',
    description: 'Ideas for wellness, movement and reflection, with one thing to try each day.',
  },
  train: {
    icon: 'barbell',
    color: 'follicular',
    title: 'Workouts and progress charts',
    description:
      'Log a set in one tap, time your rests and follow your strength across your cycle.',
  },
  eat: {
    icon: 'restaurant',
    color: 'menstrual',
    title: 'Meals, macros and ideas',
    description:
      'Log meals from everyday foods, see your daily macros and find ideas for each phase.',
  },
  journal: {
    icon: 'book',
    color: 'luteal',
    title: 'Journal and your own patterns',
    description: 'Note your mood, answer a daily prompt and see what repeats from cycle to cycle.',
  },
  gallery: {
    icon: 'images',
    color: 'primary',
    title: 'Private progress photos',
    description: 'Keep photos out of your camera roll and compare two from the same phase.',
  },
};
