import { shallow } from 'zustand/vanilla/shallow';
import { planPeriodReminder, reminderSettingsSchema } from '../../domain/reminders';
import { assertProAccess } from '../access';

export function createReminderActions({ store, services }) {
  /** `settings` holds any fields of `reminderSettingsSchema`. */
  function saveReminderSettings(settings) {
    if (settings.remindersJournal) {
      assertProAccess({ store, services });
    }
    const { profile } = store.getState();
    const validSettings = reminderSettingsSchema.validateSync(
      { ...profile, ...settings },
      { stripUnknown: true },
    );
    store.setState({ profile: { ...profile, ...validSettings } });
  }

  function updatePeriodReminder() {
    const state = store.getState();
    const periodReminder = planPeriodReminder(state, services.clock.getNow());
    if (!shallow(periodReminder, state.periodReminder)) {
      store.setState({ periodReminder });
    }
  }

  return { saveReminderSettings, updatePeriodReminder };
}
