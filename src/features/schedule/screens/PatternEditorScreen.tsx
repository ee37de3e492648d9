import { useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { currentDateAtom } from "../../../atoms/clock";
import { EditorScreen } from "../../../components/EditorScreen";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { EMPTY_SCHEDULE } from "../../../domain/schedule/defaults";
import {
  assignPermanentIds,
  listPresetShiftIds,
  previewPattern,
} from "../../../domain/schedule/rotationPresets";
import type { ShiftPattern } from "../../../models/schedule";
import { editScheduleAtom, rosterAtom } from "../atoms";
import { PatternGrid } from "../components/PatternGrid";
import { RotationFields } from "../components/RotationFields";
import { ScheduleWarning } from "../components/ScheduleWarning";

const PATTERN_KINDS = ["weekly", "rotation"] as const;

export function PatternEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const currentDate = useAtomValue(currentDateAtom);
  const { schedule } = useAtomValue(rosterAtom).inputs;
  const editSchedule = useSetAtom(editScheduleAtom);
  const [kind, setKind] = useState(schedule.pattern.kind);
  // Each kind keeps its own draft, so that switching back loses nothing.
  const [patternByKind, setPatternByKind] = useState<
    Record<ShiftPattern["kind"], ShiftPattern>
  >({
    weekly: EMPTY_SCHEDULE.pattern,
    rotation: {
      kind: "rotation",
      startDate: currentDate,
      shiftIds: listPresetShiftIds("fourOnFourOff", schedule.shifts),
    },
    [kind]: schedule.pattern,
  });
  const pattern = patternByKind[kind];
  const draft = previewPattern(schedule, pattern);
  const changePattern = (changedPattern: ShiftPattern): void =>
    setPatternByKind({ ...patternByKind, [kind]: changedPattern });

  return (
    <EditorScreen
      title={t("schedule.pattern.title")}
      hasChanges={JSON.stringify(pattern) !== JSON.stringify(schedule.pattern)}
      onSave={(close) =>
        editSchedule({ schedule: assignPermanentIds(draft) }) && close()
      }
      testID="pattern-editor-screen"
    >
      <SegmentedControl
        label={t("schedule.pattern.title")}
        options={PATTERN_KINDS.map((value) => ({
          value,
          label: t(`schedule.pattern.kinds.${value}`),
        }))}
        value={kind}
        onChange={setKind}
        testID="pattern-kind"
      />
      {pattern.kind === "rotation" && (
        <RotationFields
          rotation={pattern}
          storedShifts={schedule.shifts}
          onChange={changePattern}
        />
      )}
      <PatternGrid
        schedule={draft}
        onChange={(shiftIds) => changePattern({ ...pattern, shiftIds })}
      />
      <ScheduleWarning schedule={draft} />
    </EditorScreen>
  );
}
