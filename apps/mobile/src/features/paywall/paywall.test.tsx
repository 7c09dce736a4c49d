import { screen, waitFor } from '@testing-library/react-native';
import { setOutcome } from '../../../../../dev/fakes/outcomes';
import { readEntitlement, storeEntitlement } from '@/db/entitlement';
import { createEntitlement, renderApp } from '@/testing/render-app';
import { press } from '@/testing/user';

const PRODUCTS = [
  { id: 'monthly', kind: 'subscription', months: 1, trialDays: 7, price: 9.99, currency: 'EUR' },
  { id: 'pass_3', kind: 'pass', months: 3, trialDays: 0, price: 24.99, currency: 'EUR' },
];

function acceptReceipt({ receipt }) {
  const { productId, expiresAt, renews, isTrial } = JSON.parse(receipt);
  return createEntitlement(isTrial ? 'trial' : 'active', { productId, expiresAt, renews });
}

const ROUTES = {
  'GET /products': () => PRODUCTS,
  'GET /entitlement': () => createEntitlement('free'),
  'POST /entitlement/receipts': acceptReceipt,
};

const openPaywall = (options = {}) =>
  renderApp({ url: '/paywall', account: 'free', routes: { ...ROUTES }, ...options });

async function buyPass() {
  await press('radio', /3-month pass/);
  await press('button', 'Get the pass');
}

it('acceptance check 12: the 3-month pass is active, does not renew and expires 3 months after the purchase', async () => {
  const { database, getPathname } = await openPaywall({ now: new Date(2027, 0, 11, 9) });

  await buyPass();

  await waitFor(() => expect(getPathname()).toBe('/'));
  const entitlement = await readEntitlement(database);
  expect(entitlement).toMatchObject({ status: 'active', productId: 'pass_3', renews: false });
  expect(new Date(entitlement.expiresAt).toDateString()).toBe('Sun Apr 11 2027');
});

it('shows the monthly equivalent of a pass', async () => {
  await openPaywall();

  expect(await screen.findByText('€8.33 a month')).toBeOnTheScreen();
});

it('offers no second trial', async () => {
  await openPaywall({ account: 'expired' });

  await screen.findByText('Monthly');

  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
});

it.each([
  ['cancelled', /Purchase cancelled/],
  ['failed', /couldn’t complete this/],
  ['unavailable', /store isn’t available/],
] as const)('explains a purchase that ends as %s', async (outcome, message) => {
  await openPaywall();
  setOutcome('billing', outcome);

  await buyPass();

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('does not buy twice when the receipt could not be posted', async () => {
  const postReceipt = jest.fn(acceptReceipt).mockRejectedValueOnce(new TypeError('Network request failed'));
  const { services, getPathname } = await openPaywall({
    routes: { ...ROUTES, 'POST /entitlement/receipts': postReceipt },
  });
  const purchase = jest.spyOn(services.billing, 'purchase');
  await buyPass();

  await press('button', 'Retry');

  await waitFor(() => expect(getPathname()).toBe('/'));
  expect(purchase).toHaveBeenCalledTimes(1);
});

it('says when there is nothing to restore', async () => {
  await openPaywall();

  await press('button', 'Restore purchases');

  expect(await screen.findByText(/no active purchase to restore/)).toBeOnTheScreen();
});

it('posts the converted trial at the next launch', async () => {
  const { database, getPathname, restart } = await openPaywall();
  await press('button', 'Start my free trial');
  await waitFor(() => expect(getPathname()).toBe('/'));

  jest.setSystemTime(new Date(2027, 0, 19));
  await restart();

  await waitFor(async () =>
    expect(await readEntitlement(database)).toMatchObject({
      status: 'active',
      productId: 'monthly',
      renews: true,
    }),
  );
});

it('shows the status instead of products to an entitled user', async () => {
  const entitlement = createEntitlement('trial', {
    productId: 'monthly',
    renews: true,
    expiresAt: '2027-01-15T12:00:00.000Z',
  });

  await openPaywall({ routes: {}, prepare: ({ database }) => storeEntitlement(database, entitlement) });

  expect(await screen.findByText(/Your trial ends on January 15, 2027/)).toBeOnTheScreen();
});
