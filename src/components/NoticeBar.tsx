import { useAtom } from "jotai";
import { type ReactNode, useEffect } from "react";
import { Platform, StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";

import { noticeAtom } from "../atoms/notice";
import { useServices } from "../atoms/services";
import { SECOND_MS } from "../domain/time/units";
import { radius } from "./theme/tokens";
import { useAnnouncement } from "./useAnnouncement";

const NOTICE_DURATION_MS = 7 * SECOND_MS;

/** Shows `noticeAtom` at the bottom of its parent. */
export function NoticeBar(): ReactNode {
  const { clock } = useServices();
  const [notice, setNotice] = useAtom(noticeAtom);
  // Snackbar is a live region, which only Android supports.
  useAnnouncement(Platform.OS === "ios" ? notice?.message : null);

  // Snackbar's own timer does not restart when one notice replaces another.
  useEffect(() => {
    if (notice)
      return clock.startTimer(NOTICE_DURATION_MS, () => setNotice(null));
  }, [clock, notice, setNotice]);

  if (!notice) return null;
  return (
    <Snackbar
      visible
      duration={Infinity}
      onDismiss={() =>
        setNotice((current) => (current === notice ? null : current))
      }
      action={notice.action && { ...notice.action, testID: "notice-action" }}
      style={styles.snackbar}
      wrapperStyle={styles.wrapper}
      testID="notice"
    >
      {notice.message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  snackbar: { borderRadius: radius.chip },
  wrapper: { paddingBottom: 0 },
});
