import { useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useFormatter } from "../../../atoms/i18n";
import { alreadyUpWakeIdAtom, useWakeDispatch } from "../../../atoms/wake";
import { IconAction } from "../../../components/IconAction";
import { Row } from "../../../components/Row";
import { SkyText } from "../../../components/SkyText";
import { MIN_TOUCH_SIZE, skyColors } from "../../../components/theme/tokens";
import type { Wake } from "../../../models/wake";
import { ArithmeticChallenge } from "../components/ArithmeticChallenge";

export function AlreadyUpStep({ wake }: { wake: Wake }): ReactNode {
  const { t } = useTranslation();
  const time = useFormatter().formatTime(wake.dueAt);
  const dispatch = useWakeDispatch(wake.id);
  const setAlreadyUpWakeId = useSetAtom(alreadyUpWakeIdAtom);

  function handleAnswer(isCorrect: boolean): void {
    if (!isCorrect) return;
    dispatch({ type: "upEarly" });
    setAlreadyUpWakeId(null);
  }

  return (
    <ArithmeticChallenge
      header={
        <Row gap="xs" style={styles.header}>
          <IconAction
            icon="close"
            label={t("common.close")}
            color={skyColors.text}
            onPress={() => setAlreadyUpWakeId(null)}
            testID="already-up-close"
          />
          <SkyText
            isCentered
            variant="headlineSmall"
            role="heading"
            style={styles.title}
          >
            {t("alarm.alreadyUp.title")}
          </SkyText>
        </Row>
      }
      message={`${t(`alarm.kinds.${wake.kind}`)} · ${time}`}
      prompt={t("alarm.alreadyUp.prompt")}
      onAnswer={handleAnswer}
      testID="already-up-screen"
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingEnd: MIN_TOUCH_SIZE },
  title: { flex: 1 },
});
