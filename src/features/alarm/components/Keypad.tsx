import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "../../../components/Icon";
import { LeftToRight } from "../../../components/LeftToRight";
import { SkyText } from "../../../components/SkyText";
import {
  MIN_TOUCH_SIZE,
  radius,
  skyColors,
} from "../../../components/theme/tokens";
import { Touchable } from "../../../components/Touchable";
import { useIsShortWindow } from "../hooks/useIsShortWindow";

const DIGIT_ROWS = ["123", "456", "789"];

interface KeypadProps {
  onDigit: (digit: string) => void;
  onDelete: () => void;
  onSubmit: () => void;
}

export function Keypad({
  onDigit,
  onDelete,
  onSubmit,
}: KeypadProps): ReactNode {
  const { t } = useTranslation();
  const [height, gap] = useIsShortWindow() ? [MIN_TOUCH_SIZE, 6] : [64, 10];
  const keyStyle = [styles.key, { height }];
  const rowStyle = [styles.row, { gap }];

  function renderDigit(digit: string): ReactNode {
    return (
      <Touchable
        key={digit}
        onPress={() => onDigit(digit)}
        style={keyStyle}
        testID={`key-${digit}`}
      >
        <SkyText
          isCentered
          variant="headlineMedium"
          maxFontSizeMultiplier={1.2}
        >
          {digit}
        </SkyText>
      </Touchable>
    );
  }

  return (
    <LeftToRight style={{ gap }} testID="keypad">
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={rowStyle}>
          {[...digits].map(renderDigit)}
        </View>
      ))}
      <View style={rowStyle}>
        <Touchable
          aria-label={t("alarm.math.delete")}
          onPress={onDelete}
          style={keyStyle}
          testID="key-delete"
        >
          <Icon name="backspace-outline" color={skyColors.text} />
        </Touchable>
        {renderDigit("0")}
        <Touchable
          aria-label={t("alarm.math.submit")}
          onPress={onSubmit}
          style={[keyStyle, styles.submit]}
          testID="key-submit"
        >
          <Icon name="check" size={30} color={skyColors.onAccent} />
        </Touchable>
      </View>
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  key: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.card,
    backgroundColor: skyColors.surface,
  },
  submit: { backgroundColor: skyColors.accent },
});
