import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/cards/Card';
import { Chip, ChipRow } from '../../../components/cards/Chip';
import { Row } from '../../../components/cards/Row';
import { AppText } from '../../../components/text/AppText';
import type { LengthUnit } from '../../../domain/geometry';
import { describeLine, summarizeLocations } from '../../../domain/planning/descriptions';
import type { LineValues, PlanLine } from '../../../domain/planning/eventPlan';
import type { Location } from '../../../domain/records';

interface LineRowProps {
  values: LineValues;
  lengthUnit: LengthUnit;
  locationSummary?: string;
  onPress?(): void;
}

export function LineRow({ values, lengthUnit, locationSummary, onPress }: LineRowProps): ReactNode {
  const { t } = useTranslation();
  const isQc = values.qcType !== 'none';
  return (
    <Row
      title={values.analyses.join(', ')}
      detail={describeLine(values, lengthUnit)}
      onPress={onPress}
    >
      {values.instructions !== '' && <AppText variant="detail">{values.instructions}</AppText>}
      {isQc || locationSummary ? (
        <ChipRow className="mt-1.5">
          {isQc && (
            <Chip icon={ShieldCheck} tone="brand" label={t(`terms.qcType.${values.qcType}`)} />
          )}
          {locationSummary ? <Chip icon={MapPin} label={locationSummary} /> : null}
        </ChipRow>
      ) : null}
    </Row>
  );
}

interface LineCardProps extends Pick<LineRowProps, 'lengthUnit' | 'onPress'> {
  line: PlanLine;
  eventLocations: Location[];
}

export function LineCard({ line, eventLocations, ...rowProps }: LineCardProps): ReactNode {
  const summary = summarizeLocations(eventLocations, line.locationIds);
  return (
    <RowGroup>
      <LineRow {...rowProps} values={line.values} locationSummary={summary} />
    </RowGroup>
  );
}
