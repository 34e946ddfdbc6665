import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowGroup } from '../../../components/cards/Card';
import { AppText } from '../../../components/text/AppText';
import { formatDecimal } from '../../../domain/numbers';
import type { Schemas } from '../../../domain/records';
import { t } from '../../../i18n';

type Difference = Schemas['PlanDifference'];

const COLUMNS = ['planned', 'collected'] as const;

function formatValue(field: Difference['field'], value: Difference['planned']): string {
  if (typeof value === 'boolean') return t(value ? 'monitor.review.yes' : 'monitor.review.no');
  if (typeof value === 'number') return formatDecimal(value);
  if (!value?.length) return t('monitor.review.none');
  if (Array.isArray(value)) return value.join(', ');
  const isEnum = field === 'matrix' || field === 'qcType';
  return isEnum ? t(`terms.${field}.${value}`, { defaultValue: value }) : value;
}

interface DifferenceTableProps {
  differences: Difference[];
  lengthUnit: string | undefined;
}

/** The plan and the collected bottles side by side, in the fields that differ. */
export function DifferenceTable({ differences, lengthUnit }: DifferenceTableProps): ReactNode {
  if (differences.length === 0) return null;
  return (
    <RowGroup>
      <View aria-hidden className="flex-row gap-3 py-3">
        {COLUMNS.map((column) => (
          <AppText key={column} variant="label" color="brand" className="flex-1">
            {t(`monitor.review.${column}`)}
          </AppText>
        ))}
      </View>
      {differences.map((difference, index) => (
        <View key={index} className="py-3">
          <AppText variant="caption" color="muted">
            {t(`monitor.review.field.${difference.field}`, { unit: lengthUnit })}
          </AppText>
          <View className="flex-row gap-3">
            {COLUMNS.map((column) => {
              const text = formatValue(difference.field, difference[column]);
              return (
                <AppText
                  key={column}
                  variant="strong"
                  aria-label={`${t(`monitor.review.${column}`)}: ${text}`}
                  className="flex-1"
                >
                  {text}
                </AppText>
              );
            })}
          </View>
        </View>
      ))}
    </RowGroup>
  );
}
