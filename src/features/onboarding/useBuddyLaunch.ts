import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useEffect } from "react";

import { buddyStatusAtom } from "../../atoms/buddyPairing";

/** Opens Buddy above onboarding for someone who uses the app only as a buddy. */
export function useBuddyLaunch(): void {
  const navigation = useNavigation();
  const isBuddy = useAtomValue(buddyStatusAtom) === "buddy";
  useEffect(() => {
    if (isBuddy) navigation.navigate("Buddy");
  }, [isBuddy, navigation]);
}
