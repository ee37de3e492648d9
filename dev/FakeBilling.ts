import { Emitter } from "../src/core/Emitter";
import type {
  BillingService,
  PurchaseResult,
} from "../src/core/platform/BillingService";
import type { Clock } from "../src/core/platform/Clock";
import {
  estimateExpiry,
  findSubscriptionPlan,
  PRODUCT_ID_BY_PLAN,
} from "../src/domain/subscription/products";
import {
  type Entitlement,
  type StoreProduct,
  SUBSCRIPTION_PLANS,
  type SubscriptionPlan,
} from "../src/models/premium";
import type { Timestamp } from "../src/models/time";
import type { FakeEnvironment } from "./FakeEnvironment";
import type { StoredState } from "./FakeStorage";

/** `failure` and `hang` apply to every call; `cancel` and `pending` to a purchase. */
export const BILLING_OUTCOMES = [
  "success",
  "failure",
  "cancel",
  "hang",
  "pending",
] as const;
type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

const PRICE_BY_PLAN = { yearly: 29.99, monthly: 3.99 };

/** A store account. Its subscription renews until `endSubscription` is called. */
export class FakeBilling implements BillingService {
  readonly state: StoredState<{
    outcome: BillingOutcome;
    order: {
      plan: SubscriptionPlan;
      purchasedAt: Timestamp;
      isPending: boolean;
    } | null;
  }>;
  private readonly clock: Clock;
  private readonly changes = new Emitter();
  private readonly hangingCalls: (() => void)[] = [];

  readonly onEntitlementChange = this.changes.subscribe;

  constructor({ clock, storage }: FakeEnvironment) {
    this.clock = clock;
    this.state = storage.openState("billing", {
      outcome: "success",
      order: null,
    });
  }

  async getProducts(): Promise<StoreProduct[]> {
    await this.waitForOutcome();
    return SUBSCRIPTION_PLANS.map((plan) => ({
      productId: PRODUCT_ID_BY_PLAN[plan],
      plan,
      formattedPrice: `$${PRICE_BY_PLAN[plan]}`,
      price: PRICE_BY_PLAN[plan],
      currencyCode: "USD",
    }));
  }

  async purchase(productId: string): Promise<PurchaseResult> {
    const plan = findSubscriptionPlan(productId);
    if (!plan) throw new Error(`Unknown productId ${productId}`);
    const outcome = await this.waitForOutcome();
    if (outcome === "cancel") return { status: "cancelled" };
    const entitlement = this.createOrder(plan, outcome === "pending");
    return entitlement
      ? { status: "purchased", entitlement }
      : { status: "pending" };
  }

  restore(): Promise<Entitlement | null> {
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<Entitlement | null> {
    await this.waitForOutcome();
    return this.buildEntitlement();
  }

  getManagementUrl(productId: string): string {
    return `https://store.example/subscriptions/${productId}`;
  }

  /** Calls that hang then settle with the new `outcome`. */
  setOutcome(outcome: BillingOutcome): void {
    this.state.update({ outcome });
    for (const resumeCall of this.hangingCalls.splice(0)) resumeCall();
  }

  /** Subscribes without telling the app, as a purchase on another phone does. */
  createOrder(plan: SubscriptionPlan, isPending = false): Entitlement | null {
    this.state.update({
      order: { plan, purchasedAt: this.clock.getTime(), isPending },
    });
    return this.buildEntitlement();
  }

  approvePendingPurchase(): void {
    const { order } = this.state.get();
    if (order?.isPending) this.createOrder(order.plan);
    this.changes.emit();
  }

  endSubscription(): void {
    this.state.update({ order: null });
    this.changes.emit();
  }

  private buildEntitlement(): Entitlement | null {
    const { order } = this.state.get();
    if (!order || order.isPending) return null;
    const { plan, purchasedAt } = order;
    return {
      productId: PRODUCT_ID_BY_PLAN[plan],
      plan,
      expiresAt: estimateExpiry(plan, purchasedAt, this.clock.getTime()),
    };
  }

  private async waitForOutcome(): Promise<BillingOutcome> {
    while (this.state.get().outcome === "hang")
      await new Promise<void>((resolve) => this.hangingCalls.push(resolve));
    const { outcome } = this.state.get();
    if (outcome === "failure")
      throw new Error('Store call rejected: outcome is "failure"');
    return outcome;
  }
}
