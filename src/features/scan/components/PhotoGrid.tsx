import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";

import { CategoryIcon } from "../../../components/CategoryIcon";
import { useAppTheme } from "../../../components/theme/themes";
import {
  MIN_TOUCH_SIZE,
  radius,
  spacing,
} from "../../../components/theme/tokens";
import { Touchable } from "../../../components/Touchable";
import type { PhotoScan } from "../hooks/usePhotoScan";

/** Shows removable thumbnails, or one uncropped photo if the scan takes only one. */
export function PhotoGrid({ scan }: { scan: PhotoScan }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isSingle = scan.maxPhotoCount === 1;
  return (
    <View style={styles.grid}>
      {scan.photos.map((photo, index) => (
        <View
          key={index}
          style={[styles.cell, isSingle && styles.singleCell]}
          testID="scan-photo"
        >
          <Image
            source={{ uri: photo.dataUrl }}
            resizeMode={isSingle ? "contain" : "cover"}
            accessible
            aria-label={t("scan.photos.label", { number: index + 1 })}
            style={[styles.photo, { backgroundColor: colors.surfaceVariant }]}
          />
          {scan.state.status === "idle" && (
            <Touchable
              aria-label={t("scan.photos.remove", { number: index + 1 })}
              onPress={() => scan.removePhoto(photo)}
              style={styles.removeButton}
              testID={`remove-photo-${index}`}
            >
              <CategoryIcon icon="close" size={28} />
            </Touchable>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  cell: { width: "50%", aspectRatio: 1, padding: spacing.xs },
  singleCell: { width: "100%" },
  photo: { flex: 1, borderRadius: radius.card },
  removeButton: {
    position: "absolute",
    top: spacing.xs,
    end: spacing.xs,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
