import { useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { resolveConditionAtom } from "../../../atoms/wake";
import { CONDITION_ICONS } from "../../../components/alarm/conditionIcons";
import { AppButton } from "../../../components/AppButton";
import { ListRow } from "../../../components/ListRow";
import type { AlarmCondition } from "../../../models/alarm";

export function ConditionRow({
  condition: { name, status },
}: {
  condition: AlarmCondition;
}): ReactNode {
  const { t } = useTranslation();
  const resolveCondition = useSetAtom(resolveConditionAtom);
  const isMet = status === "granted";
  return (
    <ListRow
      icon={isMet ? "check" : CONDITION_ICONS[name]}
      // The green and the red category.
      category={isMet ? "prayer" : "gym"}
      title={t(`alarm.conditions.${name}.title`)}
      description={t(`alarm.conditions.${name}.${isMet ? "met" : "problem"}`)}
      trailing={
        !isMet && (
          <AppButton
            label={t(`alarm.conditions.${name}.action`)}
            variant="danger"
            onPress={() => resolveCondition(name)}
            testID={`resolve-${name}`}
          />
        )
      }
      testID={`condition-${name}`}
    />
  );
}
