import { PRODUCT_IDS } from '../../src/domain/entitlement';
import { DEFAULT_PROFILE } from '../../src/domain/profile';
import { buildCycle } from './cycles';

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
