import { object, string } from 'yup';
import { MAX_CYCLE_LENGTH, MIN_CYCLE_LENGTH } from './cycle/cycleLength';
import { MAX_PERIOD_LENGTH } from './cycle/period';
import { createNumberSchema } from './numbers';

export const CYCLE_LENGTH_RANGE = { min: MIN_CYCLE_LENGTH, max: MAX_CYCLE_LENGTH };
export const PERIOD_LENGTH_RANGE = { min: 2, max: MAX_PERIOD_LENGTH };
export const WEIGHT_UNITS = ['kg', 'lb'];

/** The profile before onboarding. */
export const DEFAULT_PROFILE = {
  id: null,
  createdAt: null,
  avgCycleLength: 28,
  avgPeriodLength: 5,
  weightUnit: 'kg',
  weightUnitChangedAt: null,
  proteinTarget: 110,
  carbsTarget: 255,
  fatTarget: 60,
  calorieTarget: 2000,
  disclaimerAcceptedAt: null,
  onboardingDone: false,
  photoBackup: false,
  remindersPeriod: false,
  remindersJournal: false,
  reminderTime: '09:00',
};

const gramTargetSchema = createNumberSchema({ min: 1, max: 999, isInteger: true });

/** The profile fields that the Profile screen edits. */
export const profileSettingsSchema = object({
  avgCycleLength: createNumberSchema({ ...CYCLE_LENGTH_RANGE, isInteger: true }),
  avgPeriodLength: createNumberSchema({ ...PERIOD_LENGTH_RANGE, isInteger: true }),
  weightUnit: string().oneOf(WEIGHT_UNITS).required(),
  calorieTarget: createNumberSchema({ min: 500, max: 9999, isInteger: true }),
  proteinTarget: gramTargetSchema,
  carbsTarget: gramTargetSchema,
  fatTarget: gramTargetSchema,
});
