export const REPS_RANGE = { min: 1, max: 200 };
export const WEIGHT_RANGE = { min: 0, max: 1000 };
export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 2000;
