import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { GOALS, type Lifestyle } from "../../models/profile";
import { Card } from "../Card";
import { RadioRow } from "../RadioRow";
import { SectionHeader } from "../SectionHeader";
import { SegmentedControl } from "../SegmentedControl";

const ACTIVITY_OPTIONS = [
  { activity: 1.2, name: "sedentary", icon: "sofa-outline" },
  { activity: 1.375, name: "light", icon: "walk" },
  { activity: 1.55, name: "moderate", icon: "run" },
  { activity: 1.725, name: "high", icon: "weight-lifter" },
] as const;

interface LifestyleFieldsProps {
  lifestyle: Lifestyle;
  onChange: (lifestyle: Lifestyle) => void;
}

export function LifestyleFields({
  lifestyle,
  onChange,
}: LifestyleFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Card isList role="radiogroup" aria-label={t("profile.activity.label")}>
        {ACTIVITY_OPTIONS.map(({ activity, name, icon }) => (
          <RadioRow
            key={name}
            icon={icon}
            category="gym"
            title={t(`profile.activity.${name}.title`)}
            description={t(`profile.activity.${name}.description`)}
            isSelected={lifestyle.activity === activity}
            onSelect={() => onChange({ ...lifestyle, activity })}
            testID={`activity-${name}`}
          />
        ))}
      </Card>
      <SectionHeader title={t("profile.goal.label")} />
      <SegmentedControl
        label={t("profile.goal.label")}
        options={GOALS.map((value) => ({
          value,
          label: t(`profile.goal.${value}`),
        }))}
        value={lifestyle.goal}
        onChange={(goal) => onChange({ ...lifestyle, goal })}
        testID="goal"
      />
    </>
  );
}
