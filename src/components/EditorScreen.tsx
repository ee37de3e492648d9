import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { AppButton } from "./AppButton";
import { ConfirmSheet } from "./ConfirmSheet";
import { IconAction } from "./IconAction";
import { Screen } from "./Screen";

interface EditorScreenProps {
  title: string;
  actions?: ReactNode;
  hasChanges: boolean;
  /** Disables Save. The form must already show the reason. */
  isInvalid?: boolean;
  /** Calls `close` once the changes are stored. */
  onSave: (close: () => void) => void;
  /** Adds a delete action to the app bar. */
  onDelete?: (close: () => void) => void;
  children: ReactNode;
  testID: string;
}

/** A modal form with a Save button. It asks before it discards changes. */
export function EditorScreen({
  hasChanges,
  isInvalid,
  onSave,
  onDelete,
  children,
  ...screenProps
}: EditorScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [status, setStatus] = useState<"editing" | "confirming" | "closing">(
    "editing",
  );
  const close = (): void => setStatus("closing");

  usePreventRemove(hasChanges && status !== "closing", () =>
    setStatus("confirming"),
  );

  useEffect(() => {
    if (status === "closing") navigation.goBack();
  }, [navigation, status]);

  return (
    <Screen
      kind="editor"
      actions={
        onDelete && (
          <IconAction
            icon="trash-can-outline"
            label={t("common.delete")}
            onPress={() => onDelete(close)}
            testID="delete-button"
          />
        )
      }
      footer={
        <AppButton
          label={t("common.save")}
          isLarge
          disabled={isInvalid || status === "closing"}
          onPress={() => onSave(close)}
          testID="save-button"
        />
      }
      {...screenProps}
    >
      {children}
      {status === "confirming" && (
        <ConfirmSheet
          title={t("common.discard.title")}
          message={t("common.discard.message")}
          confirmLabel={t("common.discard.confirm")}
          cancelLabel={t("common.discard.cancel")}
          isDestructive
          onConfirm={close}
          onClose={() => setStatus("editing")}
        />
      )}
    </Screen>
  );
}
