import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DayDial, type DialSegment } from "./DayDial";
import { Icon } from "./Icon";
import { skyColors } from "./theme/tokens";

const WAKE_MINUTE = 450;

const SEGMENTS: DialSegment[] = [
  { category: "sleep", startMinuteOfDay: 1350, durationMin: 540 },
  { category: "meal", startMinuteOfDay: 505, durationMin: 0 },
  { category: "work", startMinuteOfDay: 565, durationMin: 445 },
  { category: "gym", startMinuteOfDay: 1095, durationMin: 45 },
  { category: "meal", startMinuteOfDay: 1220, durationMin: 0 },
];

/** The dial and rising sun of the app icon, for use on a sky gradient. */
export function AppLogo({ size }: { size: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <DayDial
      segments={SEGMENTS}
      markerMinuteOfDay={WAKE_MINUTE}
      size={size}
      summary={t("common.appName")}
    >
      <Icon
        name="weather-sunset-up"
        size={Math.round(size / 3)}
        color={skyColors.accent}
      />
    </DayDial>
  );
}
