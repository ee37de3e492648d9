import type { PremiumFeature } from "../../models/premium";
import type { IconName } from "../Icon";
import type { Category } from "../theme/tokens";

export const PREMIUM_FEATURE_STYLES: Record<
  PremiumFeature,
  { icon: IconName; category: Category }
> = {
  barcode: { icon: "barcode-scan", category: "wake" },
  buddy: { icon: "account-heart-outline", category: "gym" },
  menuScan: { icon: "silverware-fork-knife", category: "meal" },
  equipmentScan: { icon: "dumbbell", category: "work" },
  report: { icon: "chart-box-outline", category: "sleep" },
};
