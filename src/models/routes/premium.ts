import type { PremiumFeature } from "../premium";

export type PremiumRouteParams = {
  Paywall: { feature: PremiumFeature } | undefined;
  Buddy: undefined;
};
