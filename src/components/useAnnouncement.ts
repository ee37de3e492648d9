import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Speaks each new `message` through the screen reader. The `alert` role alone is silent on a phone. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
