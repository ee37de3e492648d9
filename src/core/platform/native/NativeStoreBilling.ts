import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from "react-native";

export type NativeProduct = {
  productId: string;
  /** Android: `formattedPrice`. iOS: `displayPrice`. */
  formattedPrice: string;
  /** The recurring price multiplied by 1,000,000. */
  priceMicros: number;
  /** ISO 4217. */
  currencyCode: string;
};

export type NativePurchase = {
  /** Android: the first of `products`. */
  productId: string;
  /** Android: `purchaseToken`. iOS: the transaction's `id` in decimal. */
  token: string;
  /** Android: `purchaseState != PURCHASED`. iOS: always false. */
  isPending: boolean;
  /** Android: `isAcknowledged`. iOS: always true. */
  isAcknowledged: boolean;
  /** Epoch milliseconds. Android: `purchaseTime`. iOS: `purchaseDate`. */
  purchasedAt: number;
  /** Epoch milliseconds. Android: omitted. iOS: `expirationDate`, omitted if nil. */
  expiresAt?: number;
};

/**
 * Auto-renewing subscriptions: Play Billing (`ProductType.SUBS`) and StoreKit 2.
 *
 * Each method connects to the store if necessary and sets no timeout. Any store
 * failure rejects with the code "STORE_ERROR" and the store's debug message.
 *
 * Android always uses a product's base plan: the first entry of
 * `subscriptionOfferDetails` whose `offerId` is null, and its last pricing phase.
 * iOS ignores unverified transactions, and calls `finish()` on each verified one
 * that `purchase()` or `Transaction.updates` delivers.
 */
export interface Spec extends TurboModule {
  /** Omits the `productIds` that the store does not know. Any order. */
  queryProducts(productIds: string[]): Promise<NativeProduct[]>;
  /**
   * Queries the product, shows the store's purchase sheet, and settles when the
   * sheet closes. Resolves to "purchased", "pending" (deferred payment or Ask to
   * Buy) or "cancelled". Android's `ITEM_ALREADY_OWNED` is "purchased". Rejects
   * for an unknown product, an unverified transaction, no current activity, or
   * a call while another sheet is open. It does not acknowledge on Android.
   */
  launchPurchase(productId: string): Promise<string>;
  /**
   * Android: `queryPurchasesAsync`; a response other than OK rejects, and never
   * resolves to an empty array. iOS: `Transaction.currentEntitlements`, without
   * revoked or upgraded transactions. Shows no UI.
   */
  queryPurchases(): Promise<NativePurchase[]>;
  /** Android: `acknowledgePurchase`. iOS: resolves without effect. */
  acknowledgePurchase(token: string): Promise<void>;
  /**
   * iOS: `AppStore.sync()`, which may ask the user to sign in; a cancellation
   * resolves too. Android: resolves without effect.
   */
  syncPurchases(): Promise<void>;
  /**
   * Android: emitted for each `onPurchasesUpdated` with the response OK. iOS:
   * for each element of `Transaction.updates`, observed from module creation on.
   */
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("NativeStoreBilling");
