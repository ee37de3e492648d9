import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { currentDateAtom } from "../../../atoms/clock";
import { useFormatter } from "../../../atoms/i18n";
import { useWriteDatabase } from "../../../atoms/writeDatabase";
import { Card } from "../../../components/Card";
import { ConfirmSheet } from "../../../components/ConfirmSheet";
import { EditorScreen } from "../../../components/EditorScreen";
import { FieldError } from "../../../components/FieldError";
import { DateRow } from "../../../components/pickers/DateRow";
import { TimeField } from "../../../components/pickers/TimeField";
import { Row } from "../../../components/Row";
import {
  deleteSleepLog,
  saveSleepLog,
} from "../../../core/database/repositories/sleepRepository";
import {
  findLastOccurrence,
  getSleepMinutes,
  MAX_PLAUSIBLE_SLEEP_MIN,
} from "../../../domain/sleep/sleepLog";
import { addDaysToDate, toLocalDate } from "../../../domain/time/localDate";
import { toLocalTime, toTimestamp } from "../../../domain/time/localTime";
import type { RouteProps } from "../../../models/routes";
import { NightDial } from "../components/NightDial";
import { useNightError } from "../hooks/useNightError";

const MAX_DAYS_BACK = 365;

export function NightEditorScreen({
  route: { params: original },
}: RouteProps<"NightEditor">): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const writeDatabase = useWriteDatabase();
  const currentDate = useAtomValue(currentDateAtom);
  const [initialForm] = useState({
    wakeDate: toLocalDate(original.wakeAt),
    bedTime: toLocalTime(original.bedAt),
    wakeTime: toLocalTime(original.wakeAt),
  });
  const [form, setForm] = useState(initialForm);

  const [unconfirmedSave, setUnconfirmedSave] = useState<{
    close: () => void;
  } | null>(null);

  const { id, source } = original;
  const wakeAt = toTimestamp(form.wakeDate, form.wakeTime);
  const draft = {
    id,
    source,
    wakeAt,
    bedAt: findLastOccurrence(form.bedTime, wakeAt),
  };
  const duration = formatDuration(getSleepMinutes(draft));
  const errorMessage = useNightError(draft);

  function saveNight(close: () => void): void {
    setUnconfirmedSave(null);
    const isSaved = writeDatabase(
      (database) => saveSleepLog(database, { ...draft, needsReview: false }),
      { message: t("sleep.log.saved", { duration }) },
    );
    if (isSaved) close();
  }

  function deleteNight(logId: number, close: () => void): void {
    const isDeleted = writeDatabase(
      (database) => deleteSleepLog(database, logId),
      {
        message: t("sleep.log.deleted"),
        undo: (database) =>
          saveSleepLog(database, { needsReview: false, ...original }),
      },
    );
    if (isDeleted) close();
  }

  return (
    <EditorScreen
      title={t(id === undefined ? "sleep.log.add" : "sleep.log.edit")}
      hasChanges={form !== initialForm}
      isInvalid={errorMessage !== null}
      onSave={(close) =>
        getSleepMinutes(draft) > MAX_PLAUSIBLE_SLEEP_MIN
          ? setUnconfirmedSave({ close })
          : saveNight(close)
      }
      onDelete={
        id === undefined ? undefined : (close) => deleteNight(id, close)
      }
      testID="night-editor-screen"
    >
      <NightDial bedTime={form.bedTime} sleepMin={getSleepMinutes(draft)} />
      <Row>
        <TimeField
          label={t("sleep.log.bedTime")}
          time={form.bedTime}
          onChange={(bedTime) => setForm({ ...form, bedTime })}
          testID="bed-time"
        />
        <TimeField
          label={t("sleep.log.wakeTime")}
          time={form.wakeTime}
          onChange={(wakeTime) => setForm({ ...form, wakeTime })}
          testID="wake-time"
        />
      </Row>
      <FieldError message={errorMessage} />
      <Card isList>
        <DateRow
          category="sleep"
          title={t("sleep.log.wakeDate")}
          date={form.wakeDate}
          allowedRange={{
            startDate: addDaysToDate(initialForm.wakeDate, -MAX_DAYS_BACK),
            endDate: currentDate,
          }}
          onChange={(wakeDate) => setForm({ ...form, wakeDate })}
          testID="wake-date"
        />
      </Card>

      {unconfirmedSave && (
        <ConfirmSheet
          title={t("sleep.log.longTitle", { duration })}
          message={t("sleep.log.longMessage")}
          confirmLabel={t("sleep.log.longConfirm")}
          onConfirm={() => saveNight(unconfirmedSave.close)}
          onClose={() => setUnconfirmedSave(null)}
        />
      )}
    </EditorScreen>
  );
}
