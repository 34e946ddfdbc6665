import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/cards/Card';
import { Row } from '../../../components/cards/Row';
import { EmptyListText } from '../../../components/feedback/EmptyListText';
import { Sheet } from '../../../components/sheets/Sheet';
import { AppText } from '../../../components/text/AppText';
import { buildBottleOrder, countLineBottles } from '../../../domain/planning/bottleOrder';
import type { PlanLine } from '../../../domain/planning/eventPlan';
import { joinDetails } from '../../../domain/text';

export function BottleOrderSheet({
  lines,
  onClose,
}: {
  lines: PlanLine[];
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const entries = buildBottleOrder(lines);
  const total = t('terms.bottleCount', { count: countLineBottles(lines) });
  return (
    <Sheet title={joinDetails(t('projects.event.bottleOrder'), total)} onClose={onClose}>
      {entries.length === 0 ? (
        <EmptyListText text={t('projects.event.noBottles')} />
      ) : (
        <RowGroup>
          {entries.map(({ bottleType, preservative, count }) => (
            <Row
              key={joinDetails(bottleType, preservative)}
              title={bottleType}
              detail={preservative || t('projects.event.noPreservative')}
              trailing={<AppText variant="title">{count}</AppText>}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
