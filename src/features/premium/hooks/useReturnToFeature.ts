import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useStore } from "jotai";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { noticeAtom } from "../../../atoms/notice";
import { paywallContinuationAtom } from "../../../atoms/premium";

/** Closes the paywall once `isUnlocked`, and continues what the user was doing. */
export function useReturnToFeature(isUnlocked: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  // A late purchase must not close the terms that the user is reading.
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isUnlocked || !isFocused) return;
    const continuation = store.get(paywallContinuationAtom);
    store.set(noticeAtom, { message: t("premium.purchase.welcome") });
    navigation.goBack();
    continuation?.open();
  }, [isFocused, isUnlocked, navigation, store, t]);

  useEffect(() => () => store.set(paywallContinuationAtom, null), [store]);
}
