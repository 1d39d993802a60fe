import { boolean, object } from 'yup';
import { predictNextPeriod } from './cycle/prediction';
import { addDays, toInstant, toLocalDate } from './dates';
import { timeSchema } from './fieldSchemas';

const PERIOD_REMINDER_LEAD_DAYS = 2;

// These texts appear on the lock screen, so they mention no period or phase.
export const PERIOD_NOTIFICATION = {
  id: 'periodReminder',
  channelId: 'reminders',
  title: 'A look ahead',
  body: 'See what’s coming up in the next few days.',
};
export const JOURNAL_NOTIFICATION = {
  id: 'journalReminder',
  channelId: 'reminders',
  title: 'A moment for you',
  body: 'Take a minute to note how today feels.',
};

/** The profile fields that the Reminders screen edits. */
export const reminderSettingsSchema = object({
  remindersPeriod: boolean().required(),
  remindersJournal: boolean().required(),
  reminderTime: timeSchema,
});

/** `periodReminder` is a result of `planPeriodReminder`. */
export function isReminderPending(periodReminder, now) {
  return periodReminder !== null && new Date(periodReminder.fireAt) > now;
}

/**
 * Returns the current cycle's reminder as `{ cycleId, fireAt }`, or null if it has none.
 * `periodReminder` is the previous result. Once it has fired it is kept until the next cycle, so
 * that no change of time or prediction fires a second one.
 */
export function planPeriodReminder({ cycles, profile, periodReminder }, now) {
  if (cycles.length === 0) {
    return null;
  }
  const cycleId = cycles.at(-1).id;
  const previousReminder = periodReminder?.cycleId === cycleId ? periodReminder : null;
  if (previousReminder && !isReminderPending(previousReminder, now)) {
    return previousReminder;
  }
  if (!profile.remindersPeriod) {
    return null;
  }

  const { dueDate } = predictNextPeriod({ cycles, profile, today: toLocalDate(now) });
  const fireDate = addDays(dueDate, -PERIOD_REMINDER_LEAD_DAYS);
  const reminder = { cycleId, fireAt: toInstant(fireDate, profile.reminderTime).toISOString() };
  if (isReminderPending(reminder, now)) {
    return reminder;
  }
  // On `fireDate`, a `reminderTime` that has already passed must not drop the pending reminder.
  return previousReminder && toLocalDate(previousReminder.fireAt) === fireDate
    ? previousReminder
    : null;
}

export function isJournalReminderActive(profile, accessLevel) {
  return profile.remindersJournal && accessLevel === 'pro';
}
