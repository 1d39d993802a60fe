import {
  calculateYearlySaving,
  getAccessLevel,
  getEntitlementStatus,
  PRODUCT_IDS,
} from './entitlement';

describe('getEntitlementStatus', () => {
  function getStatus(overrides, timestamp) {
    const entitlement = {
      isPro: true,
      expiresAt: '2027-02-01T00:00:00Z',
      willRenew: true,
      checkedAt: '2027-01-01T00:00:00Z',
      ...overrides,
    };
    return getEntitlementStatus(entitlement, new Date(timestamp));
  }

  it('is none without a cached entitlement', () => {
    expect(getEntitlementStatus(null, new Date(0))).toBe('none');
  });

  it('is active exactly 7 days after checkedAt', () => {
    expect(getStatus({}, '2027-01-08T00:00:00.000Z')).toBe('active');
  });

  it('is unverified more than 7 days after checkedAt', () => {
    expect(getStatus({}, '2027-01-08T00:00:00.001Z')).toBe('unverified');
  });

  it('is expired at expiresAt if the plan does not renew', () => {
    expect(
      getStatus({ expiresAt: '2027-01-03T00:00:00Z', willRenew: false }, '2027-01-03T00:00:00Z'),
    ).toBe('expired');
  });

  it('is unverified at expiresAt if the plan was due to renew', () => {
    expect(getStatus({ expiresAt: '2027-01-03T00:00:00Z' }, '2027-01-03T00:00:00Z')).toBe(
      'unverified',
    );
  });

  it('is expired if the store reports an ended plan', () => {
    expect(getStatus({ isPro: false }, '2027-01-02T00:00:00Z')).toBe('expired');
  });
});

describe('getAccessLevel', () => {
  it.each([
    ['active', false, 'pro'],
    ['none', false, 'free'],
    ['none', true, 'lapsed'],
    ['expired', false, 'lapsed'],
    ['unverified', false, 'lapsed'],
  ])('maps status %s with hasProRecords %p to %s', (entitlementStatus, hasProRecords, expected) => {
    expect(getAccessLevel({ entitlementStatus, hasProRecords })).toBe(expected);
  });
});

describe('calculateYearlySaving', () => {
  const yearlyPlan = { productId: PRODUCT_IDS.yearly, priceAmount: 39.99 };

  it('compares the yearly price with twelve monthly ones', () => {
    expect(
      calculateYearlySaving([yearlyPlan, { productId: PRODUCT_IDS.monthly, priceAmount: 5.99 }]),
    ).toBe(44);
  });

  it('returns 0 without a monthly plan', () => {
    expect(calculateYearlySaving([yearlyPlan])).toBe(0);
  });
});
