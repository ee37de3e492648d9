import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "../../../components/Icon";
import { Row } from "../../../components/Row";
import { SkyCard } from "../../../components/Sky";
import { SkyText } from "../../../components/SkyText";
import { radius, skyColors, spacing } from "../../../components/theme/tokens";

interface PairHeroProps {
  isPaired: boolean;
  title: string;
  message: string;
}

/** A sleeper and a ringing phone, joined by a line that is solid once they are paired. */
export function PairHero({
  isPaired,
  title,
  message,
}: PairHeroProps): ReactNode {
  const link = isPaired ? (
    <View style={styles.line} />
  ) : (
    <Row gap="sm">
      <View style={styles.dot} />
      <View style={styles.dot} />
      <View style={styles.dot} />
    </Row>
  );
  return (
    <SkyCard phase="dawn" style={styles.card}>
      <Row gap="sm" style={styles.illustration}>
        <Avatar icon="bed-outline" />
        {link}
        <Icon
          name={isPaired ? "check-circle" : "heart-outline"}
          size={28}
          color={skyColors.accent}
        />
        {link}
        <Avatar icon="bell-ring-outline" />
      </Row>
      <SkyText
        variant="titleLarge"

        isCentered
        role="heading"
      >
        {title}
      </SkyText>
      <SkyText isMuted isCentered>
        {message}
      </SkyText>
    </SkyCard>
  );
}

function Avatar({ icon }: { icon: IconName }): ReactNode {
  return (
    <View style={styles.avatar}>
      <Icon name={icon} size={28} color={skyColors.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.xl },
  illustration: { justifyContent: "center", marginBottom: spacing.md },
  avatar: {
    width: 60,
    height: 60,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: skyColors.surface,
  },
  line: {
    width: 28,
    height: 3,
    borderRadius: radius.pill,
    backgroundColor: skyColors.accent,
  },
  dot: {
    width: 4,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: skyColors.outline,
  },
});
