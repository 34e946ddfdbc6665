import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/buttons/IconButton';
import { RowGroup } from '../../../components/cards/Card';
import { Disc } from '../../../components/cards/Disc';
import { Row } from '../../../components/cards/Row';
import type { LengthUnit } from '../../../domain/geometry';
import type { EventPlan, PlanLine } from '../../../domain/planning/eventPlan';
import { listLinesAtLocation } from '../../../domain/planning/planLines';
import type { Location } from '../../../domain/records';
import { LineRow } from '../event/LineRow';

interface LocationPlanCardProps {
  /** Null for the event's blanks. */
  location: Location | null;
  plan: EventPlan;
  lengthUnit: LengthUnit;
  onAdd(): void;
  onEdit(line: PlanLine): void;
}

export function LocationPlanCard({
  location,
  plan,
  lengthUnit,
  onAdd,
  onEdit,
}: LocationPlanCardProps): ReactNode {
  const { t } = useTranslation();
  const lines = listLinesAtLocation(plan, location?.id ?? null);
  const count = lines.reduce((total, line) => total + line.values.count, 0);
  if (!location && count === 0) return null;
  return (
    <RowGroup>
      <Row
        leading={<Disc icon={location ? MapPin : ShieldCheck} tone="brand" isSolid size={40} />}
        title={location?.name ?? t('projects.plan.blanks')}
        detail={count > 0 ? t('terms.bottleCount', { count }) : t('projects.plan.readingsOnly')}
        trailing={
          location && (
            <IconButton
              icon={Plus}
              label={t('projects.plan.addAnalysesAt', { name: location.name })}
              onPress={onAdd}
            />
          )
        }
      />
      {lines.map((line, index) => (
        <LineRow
          key={index}
          values={line.values}
          lengthUnit={lengthUnit}
          onPress={() => onEdit(line)}
        />
      ))}
    </RowGroup>
  );
}
