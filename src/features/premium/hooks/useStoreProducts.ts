import { useCallback, useEffect, useState } from "react";

import { callStore, type StoreFailure } from "../../../atoms/premium";
import { useServices } from "../../../atoms/services";
import type { StoreProduct } from "../../../models/premium";

interface StoreProducts {
  /** Null until they have loaded. Never empty. */
  products: StoreProduct[] | null;
  failure: StoreFailure | null;
  loadProducts: () => Promise<void>;
}

export function useStoreProducts(): StoreProducts {
  const services = useServices();
  const [products, setProducts] = useState<StoreProduct[] | null>(null);
  const [failure, setFailure] = useState<StoreFailure | null>(null);

  const loadProducts = useCallback(async () => {
    setFailure(null);
    const result = await callStore(services, async (billing) => {
      const storeProducts = await billing.getProducts();
      if (storeProducts.length === 0) return "failed";
      setProducts(storeProducts);
      return null;
    });
    setFailure(result);
  }, [services]);

  useEffect(() => {
    loadProducts();
  }, [loadProducts]);

  useEffect(() => {
    if (failure === "offline")
      return services.network.onConnectivityChange(
        (isOnline) => isOnline && loadProducts(),
      );
  }, [failure, loadProducts, services]);

  return { products, failure, loadProducts };
}
