import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/cards/Card';
import { Chip, ChipRow } from '../../../components/cards/Chip';
import { AppText } from '../../../components/text/AppText';
import type { LocationReadings } from '../../../database/readings';
import type { LengthUnit } from '../../../domain/geometry';
import { formatDecimal } from '../../../domain/numbers';
import {
  formatReadingValue,
  getParameterDisplayUnit,
  getParameterLabel,
} from '../../../domain/readings/parameters';
import { describeCriterion, type ParameterTrend } from '../../../domain/readings/stabilization';
import { computeDrawdown } from '../../../domain/readings/waterLevel';
import { StabilityValue } from '../StabilityValue';
import { Sparkline } from './Sparkline';

function TrendRow({
  trend,
  lengthUnit,
}: {
  trend: ParameterTrend;
  lengthUnit: LengthUnit;
}): ReactNode {
  const { parameter } = trend.criterion;
  const value = trend.values.at(-1);
  return (
    <View accessible className="min-h-header flex-row items-center gap-2 py-1.5">
      <View className="flex-1">
        <AppText variant="label" maxFontSizeMultiplier={1.2}>
          {getParameterLabel(parameter)}
        </AppText>
        <AppText variant="caption" color="muted" maxFontSizeMultiplier={1.2}>
          {describeCriterion(trend.criterion, lengthUnit)}
        </AppText>
      </View>
      <Sparkline trend={trend} />
      <StabilityValue
        text={value === undefined ? undefined : formatReadingValue({ parameter, value })}
        unit={getParameterDisplayUnit(parameter, lengthUnit)}
        isStable={trend.isStable}
      />
    </View>
  );
}

interface PurgeTrendsProps {
  records: LocationReadings;
  trends: ParameterTrend[];
}

export function PurgeTrends({ records, trends }: PurgeTrendsProps): ReactNode {
  const { t } = useTranslation();
  const { lengthUnit } = records.project;
  const drawdown = computeDrawdown(records.readings, lengthUnit);
  return (
    <>
      <Card>
        <View className="-my-2">
          {trends.map((trend) => (
            <TrendRow key={trend.criterion.parameter} trend={trend} lengthUnit={lengthUnit} />
          ))}
        </View>
      </Card>
      {drawdown !== null && (
        <ChipRow className="justify-center">
          <Chip
            label={t('readings.purge.drawdown', {
              drawdown: formatDecimal(drawdown, 2),
              unit: lengthUnit,
            })}
          />
        </ChipRow>
      )}
      <AppText variant="caption" color="muted" className="text-center">
        {t('readings.purge.rule')}
      </AppText>
    </>
  );
}
