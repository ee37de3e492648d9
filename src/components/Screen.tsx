import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { noticeAtom } from "../atoms/notice";
import { AppText } from "./AppText";
import { IconAction } from "./IconAction";
import { NoticeBar } from "./NoticeBar";
import { Fill, Row } from "./Row";
import { useAppTheme } from "./theme/themes";
import { spacing } from "./theme/tokens";

interface ScreenProps {
  /** A `tab` has the settings icon, a `detail` a back arrow, an `editor` a close icon. */
  kind?: "tab" | "detail" | "editor";
  /** A string, or an element that takes the title's position. */
  title: ReactNode;
  subtitle?: string;
  /** `IconAction` elements at the end of the app bar. */
  actions?: ReactNode;
  /** Defaults to leaving the route. */
  onBack?: () => void;
  /** The primary action. It stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** Floats over the end corner of the content, which gains room to clear it. */
  floatingAction?: ReactNode;
  /** Pass false when a child, such as a FlashList, scrolls and pads itself. */
  scrolls?: boolean;
  children: ReactNode;
  testID: string;
}

/** The frame of a route: safe areas, app bar, scrolling, keyboard and snackbar. */
export function Screen({
  kind = "detail",
  footer,
  floatingAction,
  scrolls = true,
  children,
  testID,
  ...appBarProps
}: ScreenProps): ReactNode {
  const { colors, dark } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const bottomInset = kind === "tab" ? 0 : insets.bottom;
  // With no footer, the content scrolls behind the home bar and ends above it.
  const overlap = footer ? 0 : bottomInset;

  return (
    <Fill
      style={{
        backgroundColor: colors.background,
        paddingTop: insets.top,
        paddingBottom: bottomInset,
      }}
      testID={testID}
    >
      {isFocused && (
        <StatusBar barStyle={dark ? "light-content" : "dark-content"} />
      )}
      <AppBar kind={kind} {...appBarProps} />
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <Fill>
          {scrolls ? (
            <ScrollView
              style={{ marginBottom: -overlap }}
              contentContainerStyle={[
                styles.content,
                { paddingBottom: spacing.lg + overlap },
                Boolean(floatingAction) && styles.clearsFloatingAction,
              ]}
              keyboardShouldPersistTaps="handled"
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {floatingAction && <FloatingSlot>{floatingAction}</FloatingSlot>}
          {isFocused && <NoticeBar />}
        </Fill>
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </Fill>
  );
}

function FloatingSlot({ children }: { children: ReactNode }): ReactNode {
  const hasNotice = useAtomValue(noticeAtom) !== null;
  return (
    <View style={[styles.floatingAction, hasNotice && styles.aboveNotice]}>
      {children}
    </View>
  );
}

type AppBarProps = Pick<
  ScreenProps,
  "kind" | "title" | "subtitle" | "actions" | "onBack"
>;

function AppBar({
  kind,
  title,
  subtitle,
  actions,
  onBack,
}: AppBarProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = onBack ?? (() => navigation.goBack());
  return (
    <Row gap="xs" style={styles.appBar}>
      {kind === "detail" && (
        <IconAction
          icon="arrow-left"
          label={t("common.back")}
          onPress={goBack}
          testID="back-button"
        />
      )}
      {kind === "editor" && (
        <IconAction
          icon="close"
          label={t("common.close")}
          onPress={goBack}
          testID="close-button"
        />
      )}
      <Fill style={kind === "tab" && styles.tabTitle}>
        {typeof title === "string" ? (
          <AppText
            variant="headlineSmall"
            role="heading"
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </AppText>
        ) : (
          title
        )}
        {subtitle !== undefined && (
          <AppText variant="bodySmall" isMuted maxFontSizeMultiplier={1.4}>
            {subtitle}
          </AppText>
        )}
      </Fill>
      {actions}
      {kind === "tab" && (
        <IconAction
          icon="cog-outline"
          label={t("common.settings")}
          onPress={() => navigation.navigate("Settings")}
          testID="settings-button"
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  appBar: {
    minHeight: 64,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  tabTitle: { paddingStart: spacing.md },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.xs,
  },
  clearsFloatingAction: { paddingBottom: 88 },
  floatingAction: { position: "absolute", end: spacing.lg, bottom: spacing.lg },
  aboveNotice: { bottom: 80 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
