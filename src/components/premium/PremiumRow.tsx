import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

import { isFeatureAvailable, isPremiumAtom } from "../../atoms/premium";
import { useServices } from "../../atoms/services";
import type { PremiumFeature } from "../../models/premium";
import { ListRow, type ListRowContent } from "../ListRow";
import { PREMIUM_FEATURE_STYLES } from "./premiumFeatureStyle";
import { PremiumTag } from "./PremiumTag";
import { usePremiumGate } from "./usePremiumGate";

interface PremiumRowProps extends ListRowContent {
  feature: PremiumFeature;
  /** Called at once for a subscriber, and otherwise after a purchase. */
  onOpen: () => void;
}

/** A list row that opens a premium feature, tagged while it leads to the paywall. */
export function PremiumRow({
  feature,
  onOpen,
  ...content
}: PremiumRowProps): ReactNode {
  const openPremiumFeature = usePremiumGate();
  const isAvailable = isFeatureAvailable(useServices(), feature);
  const isPremium = useAtomValue(isPremiumAtom);
  return (
    <ListRow
      {...PREMIUM_FEATURE_STYLES[feature]}
      {...content}
      trailing={isAvailable && !isPremium ? <PremiumTag /> : undefined}
      onPress={() => openPremiumFeature(feature, onOpen)}
    />
  );
}
