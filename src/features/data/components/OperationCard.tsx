import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "../../../components/AppText";
import { Callout } from "../../../components/Callout";
import { Card } from "../../../components/Card";
import { CategoryIcon } from "../../../components/CategoryIcon";
import type { IconName } from "../../../components/Icon";
import { Fill, Row } from "../../../components/Row";
import type { Category } from "../../../components/theme/tokens";
import { MAX_BACKUP_MEGABYTES } from "../../../core/transfer/backupFormat";
import type { DataFailure } from "../failures";

interface OperationCardProps {
  icon: IconName;
  category?: Category;
  title: string;
  description: string;
  failure: DataFailure | null;
  children: ReactNode;
}

export function OperationCard({
  icon,
  category,
  title,
  description,
  failure,
  children,
}: OperationCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Row>
        <CategoryIcon icon={icon} category={category} />
        <Fill>
          <AppText variant="titleMedium" role="heading">
            {title}
          </AppText>
        </Fill>
      </Row>
      {failure ? (
        <Callout
          severity="error"
          icon="alert-circle-outline"
          title={t(`data.failures.${failure.reason}.title`)}
          message={t(`data.failures.${failure.reason}.message`, {
            path: failure.path,
            megabytes: MAX_BACKUP_MEGABYTES,
          })}
          testID="data-failure"
        />
      ) : (
        <AppText isMuted>{description}</AppText>
      )}
      {children}
    </Card>
  );
}
