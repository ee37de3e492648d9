import { useNavigation } from "@react-navigation/native";
import { useStore } from "jotai";

import {
  isFeatureAvailable,
  isPremiumAtom,
  paywallContinuationAtom,
} from "../../atoms/premium";
import { useServices } from "../../atoms/services";
import type { PremiumFeature } from "../../models/premium";

/**
 * Returns a function that calls `open` for a subscriber, and otherwise shows the
 * paywall, which calls `open` after a purchase. A feature that this build lacks
 * is never sold: its screen opens, and `PremiumContent` says so.
 */
export function usePremiumGate(): (
  feature: PremiumFeature,
  open: () => void,
) => void {
  const navigation = useNavigation();
  const services = useServices();
  const store = useStore();
  return (feature, open) => {
    if (store.get(isPremiumAtom) || !isFeatureAvailable(services, feature)) {
      open();
      return;
    }
    store.set(paywallContinuationAtom, { open });
    navigation.navigate("Paywall", { feature });
  };
}
