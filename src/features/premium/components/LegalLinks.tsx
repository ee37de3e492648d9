import { useNavigation } from "@react-navigation/native";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppButton } from "../../../components/AppButton";
import { Row } from "../../../components/Row";
import { MIN_TOUCH_SIZE, spacing } from "../../../components/theme/tokens";

/** `children` are further `FooterLink` elements, shown first. */
export function LegalLinks({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="xs" wraps style={styles.links}>
      {children}
      <FooterLink
        label={t("premium.terms")}
        onPress={() => navigation.navigate("Terms")}
        testID="terms-link"
      />
      <FooterLink
        label={t("premium.privacy")}
        onPress={() => navigation.navigate("Privacy")}
        testID="privacy-link"
      />
    </Row>
  );
}

export function FooterLink(
  buttonProps: ComponentProps<typeof AppButton>,
): ReactNode {
  return <AppButton variant="text" style={styles.link} {...buttonProps} />;
}

const styles = StyleSheet.create({
  links: { justifyContent: "center" },
  link: { minWidth: MIN_TOUCH_SIZE, paddingHorizontal: spacing.sm },
});
