import { addPeriodStart } from '../../domain/cycle/periodLogging';
import { profileSettingsSchema } from '../../domain/profile';
import { applyCycleUpdate } from '../phaseStamping';

function applySettings(profile, settings) {
  const validSettings = profileSettingsSchema.validateSync(
    { ...profile, ...settings },
    { stripUnknown: true },
  );
  return { ...profile, ...validSettings };
}

export function createProfileActions({ store, services }) {
  /** `lastStartDate` is ignored if periods are stored already, as after an import. */
  function completeOnboarding({ lastStartDate, avgCycleLength, avgPeriodLength }) {
    const state = store.getState();
    const timestamp = services.clock.getNow().toISOString();
    const profile = {
      ...applySettings(state.profile, { avgCycleLength, avgPeriodLength }),
      id: state.profile.id ?? services.crypto.createUuid(),
      createdAt: state.profile.createdAt ?? timestamp,
      disclaimerAcceptedAt: timestamp,
      onboardingDone: true,
    };
    const cycles =
      state.cycles.length > 0
        ? state.cycles
        : addPeriodStart({
            cycles: [],
            profile,
            today: state.today,
            id: services.crypto.createUuid(),
            startDate: lastStartDate,
          });
    applyCycleUpdate(store, { profile, cycles });
  }

  function saveProfileSettings(settings) {
    const previousProfile = store.getState().profile;
    const profile = applySettings(previousProfile, settings);
    if (profile.weightUnit !== previousProfile.weightUnit) {
      profile.weightUnitChangedAt = services.clock.getNow().toISOString();
    }
    applyCycleUpdate(store, { profile });
  }

  return { completeOnboarding, saveProfileSettings };
}
