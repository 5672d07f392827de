import { addMonths } from 'date-fns/addMonths';
import { NO_ENTITLEMENT, type Entitlement } from '@/core/model';
import type { BillingResult, BillingService } from '@/services/billing';
import type { KeyValueStore } from '@/services/storage';

const RECEIPT_KEY = 'fake-store:receipt';

interface Circumstances {
  /** `cancel` and `fail` are how purchases end; `offline` makes the store unreachable. */
  fault(): string | null;
  now(): number;
}

/** A store with fixed prices that takes no money. It remembers a purchase, and lets it expire by the clock. */
export function createFakeStore(receipts: KeyValueStore, { fault, now }: Circumstances): BillingService {
  async function reach(): Promise<void> {
    if (fault() === 'offline') throw new Error('The fake store is offline.');
  }

  async function getEntitlement(): Promise<Entitlement> {
    await reach();
    const receipt: Entitlement = JSON.parse((await receipts.getItem(RECEIPT_KEY)) ?? '{}');
    return (receipt.expiresAt ?? 0) > now() ? receipt : NO_ENTITLEMENT;
  }

  async function transact(receipt?: Entitlement): Promise<BillingResult> {
    await reach();
    if (fault() === 'cancel') return { status: 'cancelled' };
    if (fault() === 'fail') return { status: 'failed' };
    if (receipt) await receipts.setItem(RECEIPT_KEY, JSON.stringify(receipt));
    return { status: 'success', entitlement: await getEntitlement() };
  }

  return {
    getEntitlement,
    async getProducts() {
      await reach();
      return [
        { id: 'monthly', price: '$1.49' },
        { id: 'yearly', price: '$9.99' },
      ];
    },
    purchase: (productId) =>
      transact({
        isPro: true,
        productId,
        expiresAt: addMonths(now(), productId === 'yearly' ? 12 : 1).getTime(),
      }),
    restore: () => transact(),
  };
}
