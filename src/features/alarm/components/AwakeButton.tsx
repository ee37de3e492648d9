import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SkyText } from "../../../components/SkyText";
import { radius, skyColors } from "../../../components/theme/tokens";
import { Touchable } from "../../../components/Touchable";

interface AwakeButtonProps {
  onPress: () => void;
  testID: string;
}

/** Larger than any other button, for someone who has just woken. */
export function AwakeButton(props: AwakeButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable style={styles.button} {...props}>
      <SkyText isCentered variant="headlineSmall" color={skyColors.onAccent}>
        {t("alarm.awake")}
      </SkyText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 72,
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: skyColors.accent,
  },
});
