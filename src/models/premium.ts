export const PREMIUM_FEATURES = [
  "barcode",
  "buddy",
  "menuScan",
  "equipmentScan",
  "report",
] as const;
export type PremiumFeature = (typeof PREMIUM_FEATURES)[number];
