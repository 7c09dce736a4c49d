import { describe, expect, it } from 'vitest';
import { getAccessStatus, isPlanOutdatedByPurchase, type Entitlement } from './access';

const PASS: Entitlement = {
  status: 'active',
  productId: 'pass_3',
  expiresAt: '2027-04-11T12:00:00.000Z',
  renews: false,
};
const SUBSCRIPTION: Entitlement = { ...PASS, productId: 'monthly', renews: true };

describe('getAccessStatus', () => {
  it('keeps a pass active until expiresAt', () => {
    expect(getAccessStatus(PASS, Date.parse('2027-04-11T11:59:59Z'))).toBe('active');
  });

  it('expires a cached pass at expiresAt', () => {
    expect(getAccessStatus(PASS, Date.parse('2027-04-11T12:00:00Z'))).toBe('expired');
  });

  it('keeps a renewing subscription active during 3 days of grace', () => {
    expect(getAccessStatus(SUBSCRIPTION, Date.parse('2027-04-14T11:59:59Z'))).toBe('active');
  });

  it('expires a renewing subscription after the grace', () => {
    expect(getAccessStatus(SUBSCRIPTION, Date.parse('2027-04-14T12:00:00Z'))).toBe('expired');
  });
});

describe('isPlanOutdatedByPurchase', () => {
  const plan = { startDate: '2027-01-11', generatedAt: new Date(2027, 0, 10, 12).toISOString() };

  it('is true when the first purchase comes after the start date', () => {
    expect(isPlanOutdatedByPurchase(plan, new Date(2027, 0, 12, 8).toISOString())).toBe(true);
  });

  it('is false when the first purchase is on the start date', () => {
    expect(isPlanOutdatedByPurchase(plan, new Date(2027, 0, 11, 22).toISOString())).toBe(false);
  });

  it('is false for a plan generated after the first purchase', () => {
    expect(isPlanOutdatedByPurchase(plan, new Date(2027, 0, 9).toISOString())).toBe(false);
  });
});
