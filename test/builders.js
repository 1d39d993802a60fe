import { addDays } from '../src/domain/dates';
import { PRODUCT_IDS } from '../src/domain/entitlement';
import { DEFAULT_PROFILE } from '../src/domain/profile';

/** The local time at which tests run by default: a Saturday, day 11 of `buildState`'s cycle. */
export const DEFAULT_NOW = '2027-01-09T12:00';

export const PROFILE = {
  ...DEFAULT_PROFILE,
  id: '00000000-0000-4000-8000-000000000000',
  createdAt: '2026-01-01T08:00:00.000Z',
  disclaimerAcceptedAt: '2026-01-01T08:00:00.000Z',
  onboardingDone: true,
};

export const PRO_ENTITLEMENT = {
  isPro: true,
  productId: PRODUCT_IDS.yearly,
  expiresAt: '2027-10-04T12:00:00.000Z',
  willRenew: true,
  checkedAt: '2027-01-08T12:00:00.000Z',
};

export const EXPIRED_ENTITLEMENT = {
  ...PRO_ENTITLEMENT,
  isPro: false,
  expiresAt: '2027-01-04T12:00:00.000Z',
  willRenew: false,
};

/** The period lasts five days unless `endDate` is given; null leaves it open. */
export function buildCycle(startDate, endDate = addDays(startDate, 4)) {
  const id = `${startDate.replaceAll('-', '')}-0000-4000-8000-000000000000`;
  return { id, startDate, endDate, note: null };
}

/** Returns one completed cycle for each of `cycleLengths`, followed by the current cycle. */
export function buildCycles(firstStartDate, cycleLengths) {
  const cycles = [buildCycle(firstStartDate)];
  cycleLengths.forEach((length) =>
    cycles.push(buildCycle(addDays(cycles.at(-1).startDate, length))),
  );
  return cycles;
}

/** Returns the stored fields of an onboarded free user. */
export function buildState(overrides) {
  return { profile: PROFILE, cycles: [buildCycle('2026-12-30')], ...overrides };
}

export function buildProState(overrides) {
  return buildState({ entitlement: PRO_ENTITLEMENT, ...overrides });
}

export function buildLapsedState(overrides) {
  return buildState({ entitlement: EXPIRED_ENTITLEMENT, ...overrides });
}
