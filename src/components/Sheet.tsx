import { useAtomValue } from "jotai";
import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from "react";
import { useTranslation } from "react-i18next";
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { isAppCoveredAtom } from "../atoms/overlay";
import { AppText } from "./AppText";
import { IconAction } from "./IconAction";
import { NoticeBar } from "./NoticeBar";
import { Fill, Row } from "./Row";
import { useAppTheme } from "./theme/themes";
import { radius, spacing } from "./theme/tokens";

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
  /** For `ListRow` children, which bring their own padding. */
  isList?: boolean;
  testID?: string;
}

/** Tells the enclosing sheet whether a nested one is mounted. */
const ParentSheetContext = createContext<((isMounted: boolean) => void) | null>(
  null,
);

/**
 * A modal bottom sheet, open for as long as it is mounted. iOS presents a
 * second sheet only if it is rendered among the first one's children. Never
 * unmount both at once: iOS would leave the first one frozen on screen.
 */
export function Sheet({
  title,
  onClose,
  children,
  footer,
  isList,
  testID,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();

  return (
    <SheetModal title={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.backdrop,
          { backgroundColor: colors.backdrop, paddingTop: insets.top },
        ]}
      >
        <Fill style={styles.outside}>
          <Pressable
            style={StyleSheet.absoluteFill}
            onPress={onClose}
            accessible={false}
            tabIndex={-1}
          />
          <NoticeBar />
        </Fill>
        <View
          style={[
            styles.sheet,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom },
          ]}
          onAccessibilityEscape={onClose}
          testID={testID}
        >
          <Row style={styles.header}>
            <Fill>
              <AppText
                variant="titleLarge"
                role="heading"
                maxFontSizeMultiplier={1.4}
              >
                {title}
              </AppText>
            </Fill>
            <IconAction
              icon="close"
              label={t("common.close")}
              onPress={onClose}
              testID="sheet-close"
            />
          </Row>
          <ScrollView
            contentContainerStyle={isList ? styles.list : styles.content}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </SheetModal>
  );
}

/** Hides while the app is covered. On iOS it waits for a nested sheet to be dismissed first. */
function SheetModal({ title, onClose, children }: SheetProps): ReactNode {
  const isAppCovered = useAtomValue(isAppCoveredAtom);
  const [hasNestedSheet, setHasNestedSheet] = useState(false);
  const reportToParent = useContext(ParentSheetContext);

  useEffect(() => {
    reportToParent?.(true);
    return () => reportToParent?.(false);
  }, [reportToParent]);

  return (
    <Modal
      visible={!isAppCovered || hasNestedSheet}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
      onDismiss={reportToParent ? onClose : undefined}
      aria-label={title}
    >
      <ParentSheetContext
        value={Platform.OS === "ios" ? setHasNestedSheet : null}
      >
        {children}
      </ParentSheetContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  outside: { minHeight: 64 },
  sheet: {
    flexShrink: 1,
    borderTopStartRadius: radius.hero,
    borderTopEndRadius: radius.hero,
  },
  header: {
    paddingStart: 20,
    paddingEnd: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: 20,
    paddingBottom: spacing.lg,
  },
  list: { paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
  footer: {
    gap: spacing.xs,
    paddingHorizontal: 20,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
