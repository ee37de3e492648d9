import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { createSettingsAtom } from "../../../atoms/database";
import { useWriteDatabase } from "../../../atoms/writeDatabase";
import type { IconName } from "../../../components/Icon";
import { SwitchRow } from "../../../components/SwitchRow";
import type { Category } from "../../../components/theme/tokens";
import { REMINDER_SETTINGS } from "../../../core/database/repositories/reminderSettings";
import { updateSettings } from "../../../core/database/repositories/settingsRepository";
import type { SwitchableReminderKind } from "../../../models/reminder";

const reminderSettingsAtom = createSettingsAtom(REMINDER_SETTINGS);

interface KindSwitchProps {
  kind: SwitchableReminderKind;
  icon: IconName;
  category: Category;
}

export function KindSwitch({ kind, ...iconProps }: KindSwitchProps): ReactNode {
  const { t } = useTranslation();
  const { disabledKinds } = useAtomValue(reminderSettingsAtom);
  const writeDatabase = useWriteDatabase();
  const otherKinds = disabledKinds.filter((candidate) => candidate !== kind);
  return (
    <SwitchRow
      {...iconProps}
      title={t(`reminders.kinds.${kind}`)}
      description={t(`reminders.settings.${kind}`)}
      isOn={!disabledKinds.includes(kind)}
      onChange={(isOn) =>
        writeDatabase((database) =>
          updateSettings(database, REMINDER_SETTINGS, {
            disabledKinds: isOn ? otherKinds : [...otherKinds, kind],
          }),
        )
      }
      testID={`reminder-${kind}`}
    />
  );
}
