import type { ReactNode } from "react";

import { AppText } from "./AppText";
import { useAppTheme } from "./theme/themes";
import { useAnnouncement } from "./useAnnouncement";

export function FieldError({
  message,
}: {
  message?: string | null;
}): ReactNode {
  const { colors } = useAppTheme();
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText variant="bodySmall" color={colors.error} role="alert">
      {message}
    </AppText>
  );
}
