import type { Entitlement, Plan } from '@/core/model';

/** `price` is the store's own localised text, such as `9,99 €`. */
export type Product = Readonly<{ id: Plan; price: string }>;

export type BillingResult = Readonly<
  { status: 'success'; entitlement: Entitlement } | { status: 'cancelled' | 'failed' }
>;

/** What the app needs of an app store. Any call rejects when the store cannot be reached. See docs/billing.md. */
export interface BillingService {
  getProducts(): Promise<readonly Product[]>;
  purchase(productId: Plan): Promise<BillingResult>;
  restore(): Promise<BillingResult>;
  getEntitlement(): Promise<Entitlement>;
}
