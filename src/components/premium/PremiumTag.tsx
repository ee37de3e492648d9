import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { isPremiumAtom } from "../../atoms/premium";
import { Tag } from "../Tag";

/** Marks the entry to a premium feature. Subscribers see nothing. */
export function PremiumTag(): ReactNode {
  const { t } = useTranslation();
  if (useAtomValue(isPremiumAtom)) return null;
  return (
    <Tag label={t("common.premium")} category="wake" testID="premium-tag" />
  );
}
