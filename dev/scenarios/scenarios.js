import moment from 'moment';
import { PRODUCT_IDS } from '../../src/domain/entitlement';
import { buildFreeState, buildSampleState } from './buildSampleState';

function buildEntitlement({ clock }, remainingDayCount) {
  return {
    isPro: remainingDayCount > 0,
    productId: PRODUCT_IDS.yearly,
    expiresAt: moment(clock.getNow()).add(remainingDayCount, 'days').toISOString(),
    willRenew: remainingDayCount > 0,
    checkedAt: clock.getNow().toISOString(),
  };
}

async function buildProState(services, options) {
  return {
    ...(await buildSampleState(services, options)),
    entitlement: buildEntitlement(services, 182),
  };
}

function defineDailyUseScenario(label, dayCount) {
  return {
    label,
    buildState: (services) => buildProState(services, { dayCount, entryProbability: 1 }),
  };
}

/** The last period was never ended, and the one two cycles earlier was never logged. */
function buildMissedLoggingState(services) {
  const { profile, cycles } = buildFreeState(services, { cycleDay: 14 });
  return {
    profile,
    cycles: [...cycles.slice(0, -3), cycles.at(-2), { ...cycles.at(-1), endDate: null }],
  };
}

/** The data that the dev panel and Playwright can load; see `seedServices`. */
export const SCENARIOS = {
  fresh: { label: 'Fresh install', buildState: () => ({}) },
  free: { label: 'Free', buildState: buildFreeState },
  pro: { label: 'Pro, six months', buildState: buildProState },
  proEmpty: {
    label: 'Pro, no records',
    buildState: (services) => ({
      ...buildFreeState(services, { dayCount: 1 }),
      entitlement: buildEntitlement(services, 365),
    }),
  },
  proOneMonth: defineDailyUseScenario('Pro, one month', 30),
  proOneYear: defineDailyUseScenario('Pro, one year', 365),
  proTenYears: defineDailyUseScenario('Pro, ten years', 3653),
  lapsed: {
    label: 'Lapsed',
    buildState: async (services) => ({
      ...(await buildSampleState(services)),
      entitlement: buildEntitlement(services, 0),
    }),
  },
  late: { label: 'Late', buildState: (services) => buildProState(services, { cycleDay: 31 }) },
  onPeriod: {
    label: 'On her period',
    buildState: (services) => buildProState(services, { cycleDay: 3 }),
  },
  longAbsence: {
    label: 'Six months away',
    buildState: (services) => buildFreeState(services, { cycleDay: 179 }),
  },
  missedLogging: { label: 'Missed logging', buildState: buildMissedLoggingState },
  noCycle: {
    label: 'No cycle',
    buildState: (services) => ({
      ...buildFreeState(services),
      cycles: [],
      entitlement: buildEntitlement(services, 365),
    }),
  },
  corruptMonth: {
    label: 'Corrupt month',
    buildState: buildProState,
    rawValues: { 'phasewell:meals:2026-11': '[{"id":"5d0c' },
  },
  newerVersion: {
    label: 'Newer data',
    buildState: buildFreeState,
    rawValues: { 'phasewell:formatVersion': '999' },
  },
};
