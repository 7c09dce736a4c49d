import AsyncStorage from '@react-native-async-storage/async-storage';
import dayjs from 'dayjs';
import { randomUUID } from 'expo-crypto';
import { BillingError, type Billing, type Product, type StoreEntitlement } from '@/services/billing';
import type { TokenStore } from '@/services/token-store';
import { getOutcome } from './outcomes';

/** Its JSON text is the receipt that the dev server accepts. */
interface Transaction {
  transactionId: string;
  productId: Product['id'];
  purchasedAt: string;
  expiresAt: string;
  renews: boolean;
  isTrial: boolean;
}

export interface FakeBilling extends Billing {
  /** Ends the signed-in user's purchase now. */
  simulateExpiry(): Promise<void>;
}

function createTransaction({ id, kind, months, trialDays }: Product, withTrial: boolean): Transaction {
  const now = dayjs();
  const isTrial = withTrial && trialDays > 0;
  const expiresAt = isTrial ? now.add(trialDays, 'day') : now.add(months, 'month');
  return {
    transactionId: randomUUID(),
    productId: id,
    purchasedAt: now.toISOString(),
    expiresAt: expiresAt.toISOString(),
    renews: kind === 'subscription',
    isTrial,
  };
}

function applyRenewals(transaction: Transaction): Transaction {
  const expiresAt = dayjs(transaction.expiresAt);
  if (!transaction.renews || expiresAt.isAfter()) return transaction;
  return applyRenewals({
    ...transaction,
    isTrial: false,
    expiresAt: expiresAt.add(1, 'month').toISOString(),
  });
}

function toEntitlement(transaction: Transaction | null): StoreEntitlement {
  if (!transaction) return { status: 'free', productId: null, expiresAt: null, renews: false, receipt: null };
  const { productId, expiresAt, renews, isTrial } = transaction;
  const runningStatus = isTrial ? 'trial' : 'active';
  return {
    status: dayjs(expiresAt).isAfter() ? runningStatus : 'expired',
    productId,
    expiresAt,
    renews,
    receipt: JSON.stringify(transaction),
  };
}

/** A store that keeps one purchase per account. Managing the subscription switches its renewal off or on. */
export function createFakeBilling(tokenStore: TokenStore, getProducts: Billing['getProducts']): FakeBilling {
  const getUserId = async () => (await tokenStore.read())?.user.id;
  const getStorageKey = async () => `dev.purchase.${await getUserId()}`;

  async function readTransaction(): Promise<Transaction | null> {
    const text = await AsyncStorage.getItem(await getStorageKey());
    return text === null ? null : applyRenewals(JSON.parse(text));
  }

  async function writeTransaction(transaction: Transaction): Promise<void> {
    await AsyncStorage.setItem(await getStorageKey(), JSON.stringify(transaction));
  }

  const getEntitlement = async () => toEntitlement(await readTransaction());

  return {
    getProducts,
    getEntitlement,
    async purchase(productId, options) {
      const outcome = getOutcome('billing');
      if (outcome !== 'success') throw new BillingError(outcome);
      const product = (await getProducts()).find(({ id }) => id === productId);
      if (!product) throw new BillingError('failed');
      await writeTransaction(createTransaction(product, options?.withTrial ?? true));
      return getEntitlement();
    },
    async restore() {
      if (getOutcome('billing') === 'unavailable') throw new BillingError('unavailable');
      return getEntitlement();
    },
    async manageSubscription() {
      const transaction = await readTransaction();
      if (!transaction || getOutcome('billing') === 'unavailable') throw new BillingError('unavailable');
      await writeTransaction({ ...transaction, renews: !transaction.renews });
    },
    async simulateExpiry() {
      const now = dayjs().toISOString();
      // A test login's purchase was posted by dev/seed, under this transaction id.
      const transaction = (await readTransaction()) ?? {
        transactionId: `seed-${await getUserId()}`,
        productId: 'monthly',
        purchasedAt: now,
        isTrial: false,
      };
      await writeTransaction({ ...transaction, renews: false, expiresAt: now });
    },
  };
}
