import { NativeModules, Platform } from "react-native";

import type { BillingService } from "../../../../src/core/platform/BillingService";
import { silenceWarnings } from "../../../../test/silenceConsole";
import { parseTime } from "../../../../test/time";

const MONTHLY_ID = "app.bukoor.premium.monthly";
const YEARLY_ID = "app.bukoor.premium.yearly";

const PURCHASE = {
  productId: MONTHLY_ID,
  token: "token-1",
  isPending: false,
  isAcknowledged: true,
  purchasedAt: parseTime("2026-11-20T09:00"),
};

const nativeBilling = {
  queryProducts: jest.fn(),
  launchPurchase: jest.fn(),
  queryPurchases: jest.fn(),
  acknowledgePurchase: jest.fn(),
  syncPurchases: jest.fn(),
  onPurchasesChanged: jest.fn(),
};
NativeModules.NativeStoreBilling = nativeBilling;
const billing: BillingService =
  require("../../../../src/core/platform/device/deviceBilling").deviceBilling;

function setPurchases(...changes: object[]) {
  nativeBilling.queryPurchases.mockResolvedValue(
    changes.map((change) => ({ ...PURCHASE, ...change })),
  );
}

beforeEach(() => {
  Object.values(nativeBilling).forEach((method) => method.mockReset());
  nativeBilling.acknowledgePurchase.mockResolvedValue(undefined);
  jest.spyOn(Date, "now").mockReturnValue(parseTime("2027-01-11T12:00"));
});
afterEach(() => jest.restoreAllMocks());

test("products have the store's prices, yearly first", async () => {
  nativeBilling.queryProducts.mockResolvedValue([
    {
      productId: MONTHLY_ID,
      formattedPrice: "SAR 14.99",
      priceMicros: 14_990_000,
      currencyCode: "SAR",
    },
    {
      productId: YEARLY_ID,
      formattedPrice: "SAR 119.99",
      priceMicros: 119_990_000,
      currencyCode: "SAR",
    },
  ]);
  expect(await billing.getProducts()).toMatchObject([
    { plan: "yearly", formattedPrice: "SAR 119.99", price: 119.99 },
    { plan: "monthly", formattedPrice: "SAR 14.99", price: 14.99 },
  ]);
  expect(nativeBilling.queryProducts).toHaveBeenCalledWith([
    YEARLY_ID,
    MONTHLY_ID,
  ]);
});

describe("getEntitlement", () => {
  test("estimates the expiry that Play does not report", async () => {
    setPurchases({});
    expect(await billing.getEntitlement()).toEqual({
      productId: MONTHLY_ID,
      plan: "monthly",
      expiresAt: parseTime("2027-01-20T09:00"),
    });
  });

  test("rounds StoreKit's fractional expiry for the INTEGER column", async () => {
    setPurchases({ expiresAt: 1_800_000_000_000.25 });
    expect((await billing.getEntitlement())?.expiresAt).toBe(1_800_000_000_000);
  });

  test("chooses the subscription that ends last", async () => {
    setPurchases({}, { productId: YEARLY_ID }, {});
    expect((await billing.getEntitlement())?.plan).toBe("yearly");
  });

  test.each([{ isPending: true }, { productId: "unknown" }])(
    "neither grants nor acknowledges a purchase with %j",
    async (change) => {
      setPurchases({ ...change, isAcknowledged: false });
      expect(await billing.getEntitlement()).toBeNull();
      expect(nativeBilling.acknowledgePurchase).not.toHaveBeenCalled();
    },
  );

  test("acknowledges only the purchases that need it", async () => {
    setPurchases({}, { token: "token-2", isAcknowledged: false });
    await billing.getEntitlement();
    expect(nativeBilling.acknowledgePurchase.mock.calls).toEqual([["token-2"]]);
  });

  test("grants a purchase whose acknowledgement fails, and retries at the next check", async () => {
    silenceWarnings();
    nativeBilling.acknowledgePurchase.mockRejectedValue(
      new Error("STORE_ERROR"),
    );
    setPurchases({ isAcknowledged: false });
    expect(await billing.getEntitlement()).not.toBeNull();
    await billing.getEntitlement();
    expect(nativeBilling.acknowledgePurchase).toHaveBeenCalledTimes(2);
  });

  test("rejects when the store refuses", async () => {
    nativeBilling.queryPurchases.mockRejectedValue(new Error("STORE_ERROR"));
    await expect(billing.getEntitlement()).rejects.toThrow("STORE_ERROR");
  });
});

describe("purchase", () => {
  test("acknowledges and returns a completed purchase", async () => {
    nativeBilling.launchPurchase.mockResolvedValue("purchased");
    setPurchases({ isAcknowledged: false });
    expect(await billing.purchase(MONTHLY_ID)).toMatchObject({
      status: "purchased",
      entitlement: { plan: "monthly" },
    });
    expect(nativeBilling.acknowledgePurchase).toHaveBeenCalledWith("token-1");
  });

  test.each(["pending", "cancelled"])(
    "passes on the status %s",
    async (status) => {
      nativeBilling.launchPurchase.mockResolvedValue(status);
      expect(await billing.purchase(MONTHLY_ID)).toEqual({ status });
    },
  );

  test("is pending when the product is owned but unpaid", async () => {
    nativeBilling.launchPurchase.mockResolvedValue("purchased");
    setPurchases({ isPending: true });
    expect(await billing.purchase(MONTHLY_ID)).toEqual({ status: "pending" });
  });
});

test("restore reads the purchases after synchronizing them", async () => {
  setPurchases();
  nativeBilling.syncPurchases.mockImplementation(async () => setPurchases({}));
  expect(await billing.getEntitlement()).toBeNull();
  expect(await billing.restore()).not.toBeNull();
});

test("unsubscribing removes the native listener", () => {
  const remove = jest.fn();
  const listener = jest.fn();
  nativeBilling.onPurchasesChanged.mockReturnValue({ remove });
  billing.onEntitlementChange(listener)();
  expect(nativeBilling.onPurchasesChanged).toHaveBeenCalledWith(listener);
  expect(remove).toHaveBeenCalled();
});

test.each([
  ["ios", "https://apps.apple.com/account/subscriptions"],
  [
    "android",
    `https://play.google.com/store/account/subscriptions?sku=${YEARLY_ID}&package=app.bukoor`,
  ],
] as const)("the management page on %s is %s", (platform, expectedUrl) => {
  jest.replaceProperty(Platform, "OS", platform);
  expect(billing.getManagementUrl(YEARLY_ID)).toBe(expectedUrl);
});
