import type { Entitlement, StoreProduct } from "../../models/premium";
import type { Unsubscribe } from "../Emitter";

export type PurchaseResult =
  | { status: "purchased"; entitlement: Entitlement }
  | { status: "pending" | "cancelled" };

/** The app store's billing. A call rejects if the store refuses, and has no timeout. */
export interface BillingService {
  /** In the order of `SUBSCRIPTION_PLANS`, without those that the store does not sell. */
  getProducts(): Promise<StoreProduct[]>;
  /** Settles when the store's purchase sheet closes. */
  purchase(productId: string): Promise<PurchaseResult>;
  /** May ask the user to sign in. */
  restore(): Promise<Entitlement | null>;
  /** Shows no UI. */
  getEntitlement(): Promise<Entitlement | null>;
  /** Reports a renewal, a refund or the approval of a pending purchase. */
  onEntitlementChange(listener: () => void): Unsubscribe;
  /** The store's page for cancelling the subscription. */
  getManagementUrl(productId: string): string;
}
