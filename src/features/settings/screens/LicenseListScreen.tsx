import { FlashList } from "@shopify/flash-list";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "../../../components/AppText";
import { LeftToRight } from "../../../components/LeftToRight";
import { ListRow } from "../../../components/ListRow";
import { Screen } from "../../../components/Screen";
import { Sheet } from "../../../components/Sheet";
import licenses from "../licenses.json";

export function LicenseListScreen(): ReactNode {
  const { t } = useTranslation();
  const [shownPackage, setShownPackage] = useState<
    (typeof licenses.packages)[number] | null
  >(null);
  return (
    <Screen
      title={t("settings.about.licenses")}
      scrolls={false}
      testID="licenses-screen"
    >
      <FlashList
        data={licenses.packages}
        keyExtractor={({ name }) => name}
        // The mark keeps a leading "@" in position in a right-to-left layout.
        renderItem={({ item }) => (
          <ListRow
            title={`\u200e${item.name}`}
            description={item.license}
            onPress={() => setShownPackage(item)}
            testID={`license-${item.name}`}
          />
        )}
      />
      {shownPackage && (
        <Sheet
          title={`\u200e${shownPackage.name}`}
          onClose={() => setShownPackage(null)}
        >
          <LeftToRight>
            <AppText variant="bodySmall" style={styles.licenseText}>
              {shownPackage.paragraphIndexes
                .map((index) => licenses.paragraphs[index])
                .join("\n\n")}
            </AppText>
          </LeftToRight>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  licenseText: { writingDirection: "ltr" },
});
