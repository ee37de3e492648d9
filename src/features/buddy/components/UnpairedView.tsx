import { useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { profileAtom } from "../../../atoms/profile";
import { AppButton } from "../../../components/AppButton";
import { Callout } from "../../../components/Callout";
import { Card } from "../../../components/Card";
import { ListRow } from "../../../components/ListRow";
import { PremiumTag } from "../../../components/premium/PremiumTag";
import { usePremiumGate } from "../../../components/premium/usePremiumGate";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { parsePairingCode } from "../../../domain/buddy/pairingCode";
import type { BuddyRole } from "../../../models/buddy";
import { createCodeAtom, joinPairAtom } from "../atoms";
import { useBuddyAction } from "../hooks/useBuddyAction";
import { BuddyFrame } from "./BuddyFrame";
import { CodeField } from "./CodeField";
import { IosDelayNote } from "./IosDelayNote";
import { PairHero } from "./PairHero";

const ROLES: BuddyRole[] = ["owner", "buddy"];

export function UnpairedView({ hasEnded }: { hasEnded: boolean }): ReactNode {
  const { t } = useTranslation();
  const hasProfile = useAtomValue(profileAtom) !== null;
  const openPremiumFeature = usePremiumGate();
  const createCode = useSetAtom(createCodeAtom);
  const joinPair = useSetAtom(joinPairAtom);
  const creation = useBuddyAction();
  const join = useBuddyAction();
  const [role, setRole] = useState<BuddyRole>(hasProfile ? "owner" : "buddy");
  const [codeText, setCodeText] = useState("");

  function submitCode(): void {
    const code = parsePairingCode(codeText);
    if (code) join.runAction(() => joinPair(code));
    else join.setErrorMessage(t("buddy.errors.invalidCode"));
  }

  const footer =
    role === "owner" ? (
      <AppButton
        label={t("buddy.owner.action")}
        isLarge
        isLoading={creation.isRunning}
        onPress={() =>
          openPremiumFeature("buddy", () => creation.runAction(createCode))
        }
        testID="create-code"
      />
    ) : (
      <AppButton
        label={t("buddy.buddy.action")}
        isLarge
        isLoading={join.isRunning}
        onPress={submitCode}
        testID="join-pair"
      />
    );

  return (
    <BuddyFrame
      footer={footer}
      errorMessage={role === "owner" ? creation.errorMessage : null}
    >
      {hasEnded && (
        <Callout
          severity="warning"
          icon="link-variant-off"
          message={t("buddy.ended")}
          testID="buddy-ended"
        />
      )}
      <SegmentedControl
        label={t("buddy.roleLabel")}
        options={ROLES.map((value) => ({
          value,
          label: t(`buddy.${value}.role`),
        }))}
        value={role}
        onChange={setRole}
        testID="buddy-role"
      />
      {role === "owner" ? (
        <OwnerIntroduction />
      ) : (
        <>
          <CodeField
            value={codeText}
            onChangeText={(text) => {
              setCodeText(parsePairingCode(text) ?? text);
              join.setErrorMessage(null);
            }}
            onSubmitEditing={submitCode}
            errorMessage={join.errorMessage}
          />
          <Card isList>
            <ListRow
              icon="bell-ring-outline"
              category="wake"
              {...t("buddy.buddy.alert", { returnObjects: true })}
            />
            <ListRow
              icon="gift-outline"
              category="gym"
              {...t("buddy.buddy.free", { returnObjects: true })}
            />
          </Card>
        </>
      )}
    </BuddyFrame>
  );
}

function OwnerIntroduction(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <PairHero
        isPaired={false}
        title={t("buddy.owner.title")}
        message={t("buddy.owner.message")}
      />
      <IosDelayNote />
      <Card isList>
        <ListRow
          icon="dialpad"
          category="wake"
          trailing={<PremiumTag />}
          {...t("buddy.owner.share", { returnObjects: true })}
        />
        <ListRow
          icon="account-heart-outline"
          category="gym"
          {...t("buddy.owner.join", { returnObjects: true })}
        />
        <ListRow
          icon="lock-outline"
          category="prayer"
          {...t("buddy.owner.privacy", { returnObjects: true })}
        />
      </Card>
    </>
  );
}
