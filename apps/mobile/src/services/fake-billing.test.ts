import { createFakeBilling } from '../../../../dev/fakes/billing';

const PRODUCTS = [
  { id: 'monthly', kind: 'subscription', months: 1, trialDays: 7 },
  { id: 'pass_3', kind: 'pass', months: 3, trialDays: 0 },
];

async function purchaseOn(date: Date, productId: string) {
  jest.useFakeTimers({ now: date });
  const billing = createFakeBilling({ read: async () => ({ user: { id: 'user' } }) }, async () => PRODUCTS);
  await billing.purchase(productId);
  return billing;
}

async function getEntitlementOn(date: Date, billing) {
  jest.setSystemTime(date);
  const { status, renews, expiresAt } = await billing.getEntitlement();
  return { status, renews, expiresOn: new Date(expiresAt).toDateString() };
}

const JANUARY_11 = new Date(2027, 0, 11, 12);

it('ends a 3-month pass bought on 30 November on the last day of February', async () => {
  const billing = await purchaseOn(new Date(2027, 10, 30, 12), 'pass_3');

  expect(await getEntitlementOn(new Date(2027, 11, 1), billing)).toEqual({
    status: 'active',
    renews: false,
    expiresOn: 'Tue Feb 29 2028',
  });
});

it('starts the monthly plan with a 7-day trial', async () => {
  const billing = await purchaseOn(JANUARY_11, 'monthly');

  expect(await getEntitlementOn(JANUARY_11, billing)).toEqual({
    status: 'trial',
    renews: true,
    expiresOn: 'Mon Jan 18 2027',
  });
});

it('renews every month after the trial', async () => {
  const billing = await purchaseOn(JANUARY_11, 'monthly');

  expect(await getEntitlementOn(new Date(2027, 1, 20), billing)).toEqual({
    status: 'active',
    renews: true,
    expiresOn: 'Thu Mar 18 2027',
  });
});

it('expires at the end of the period after a cancellation', async () => {
  const billing = await purchaseOn(JANUARY_11, 'monthly');

  await billing.manageSubscription();

  expect(await getEntitlementOn(new Date(2027, 0, 19), billing)).toEqual({
    status: 'expired',
    renews: false,
    expiresOn: 'Mon Jan 18 2027',
  });
});
