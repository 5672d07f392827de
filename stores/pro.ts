import { createStore, type StoreApi } from 'zustand/vanilla';
import { isLocked, type Wish } from '@/core/locks';
import type { CachedEntitlement, Entitlement, Plan } from '@/core/model';
import type { BillingResult, BillingService, Product } from '@/services/billing';
import type { NoticeKey } from '@/services/translation';
import type { NoticeStore } from './notices';

export type PaywallReason = Wish['kind'] | 'browse';

export interface ProState {
  readonly entitlement: CachedEntitlement;
  /** Set while the Paywall is open. `stopped` is the action that opened it. */
  readonly paywall: Readonly<{ reason: PaywallReason; stopped?: () => void }> | null;
  readonly busy: 'buy' | 'restore' | null;
}

export interface ProStore extends StoreApi<ProState> {
  /** Runs `action` now, or, if the wish is locked, once the Paywall closes on a subscriber. */
  allow(wish: Wish, action: () => void): void;
  openPaywall(): void;
  paywallClosed(): void;
  /** None when the store cannot be reached. */
  products(): Promise<readonly Product[]>;
  /** Asks the store. Without its answer the last known state stands, however old. */
  check(): Promise<void>;
  buy(plan: Plan): Promise<void>;
  restore(): Promise<void>;
}

interface Needs {
  /** Without one, the app behaves as it does when the store is unreachable. */
  readonly billing?: BillingService;
  readonly notices: NoticeStore;
  readonly now: () => number;
}

export function createProStore(entitlement: CachedEntitlement, { billing, notices, now }: Needs): ProStore {
  const store = createStore<ProState>(() => ({ entitlement, paywall: null, busy: null }));
  const { getState, setState } = store;

  async function ask<T>(question: (service: BillingService) => Promise<T>): Promise<T | undefined> {
    try {
      return billing && (await question(billing));
    } catch {
      return undefined;
    }
  }

  const accept = ({ isPro, productId, expiresAt }: Entitlement): void =>
    setState({ entitlement: { isPro, productId, expiresAt, lastCheckedAt: now() } });

  async function transact(
    busy: ProState['busy'],
    request: (service: BillingService) => Promise<BillingResult>,
    [granted, notGranted]: readonly [NoticeKey, NoticeKey],
  ): Promise<void> {
    if (getState().busy) return;
    setState({ busy });
    const result = (await ask(request)) ?? { status: 'failed' };
    if (result.status === 'success') {
      accept(result.entitlement);
      notices.tell(result.entitlement.isPro ? granted : notGranted);
    } else {
      notices.tell(result.status);
    }
    setState({ busy: null });
  }

  return {
    ...store,
    allow(wish, action) {
      if (isLocked(wish, getState().entitlement.isPro))
        setState({ paywall: { reason: wish.kind, stopped: action } });
      else action();
    },
    openPaywall: () => setState({ paywall: { reason: 'browse' } }),
    paywallClosed() {
      const stopped = getState().paywall?.stopped;
      setState({ paywall: null });
      if (getState().entitlement.isPro) stopped?.();
    },
    products: async () => (await ask((service) => service.getProducts())) ?? [],
    async check() {
      const known = getState().entitlement;
      const answer = await ask((service) => service.getEntitlement());
      // A slow answer must not undo a purchase that was made meanwhile.
      if (answer && getState().entitlement === known) accept(answer);
    },
    buy: (plan) => transact('buy', (service) => service.purchase(plan), ['purchased', 'failed']),
    restore: () => transact('restore', (service) => service.restore(), ['restored', 'nothingToRestore']),
  };
}
