import { useSetAtom } from "jotai";
import { useState } from "react";

import {
  callStore,
  saveEntitlementAtom,
  type StoreFailure,
} from "../../../atoms/premium";
import { useServices } from "../../../atoms/services";
import { logError } from "../../../core/logError";

type PurchaseStatus = "idle" | "waiting" | "pending" | StoreFailure;

/** After `timeout`, the status still follows the store's late result. */
export function usePurchase(): [
  PurchaseStatus,
  (productId: string) => Promise<void>,
] {
  const services = useServices();
  const saveEntitlement = useSetAtom(saveEntitlementAtom);
  const [status, setStatus] = useState<PurchaseStatus>("idle");

  async function purchaseProduct(productId: string): Promise<void> {
    setStatus("waiting");
    const failure = await callStore(services, async (billing) => {
      try {
        const result = await billing.purchase(productId);
        if (result.status === "purchased") saveEntitlement(result.entitlement);
        setStatus(result.status === "pending" ? "pending" : "idle");
      } catch (error) {
        logError("Purchasing", error);
        setStatus("failed");
      }
    });
    if (failure) setStatus(failure);
  }

  return [status, purchaseProduct];
}
