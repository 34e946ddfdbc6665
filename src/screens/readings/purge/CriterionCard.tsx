import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '../../../components/cards/Card';
import { CheckRow } from '../../../components/fields/CheckRow';
import { ChoiceField } from '../../../components/fields/ChoiceField';
import { FormNumberField } from '../../../components/fields/FormFields';
import type { CriteriaFormInput, CriteriaFormOutput } from '../../../domain/readings/criteriaForm';

interface CriterionCardProps {
  control: Control<CriteriaFormInput, unknown, CriteriaFormOutput>;
  index: number;
  label: string;
  unit: string;
}

export function CriterionCard({ control, index, label, unit }: CriterionCardProps): ReactNode {
  const { t } = useTranslation();
  const isUsed = useController({ control, name: `criteria.${index}.isUsed` }).field;
  const isPercent = useController({ control, name: `criteria.${index}.isPercent` }).field;
  return (
    <RowGroup>
      <CheckRow label={label} isChecked={isUsed.value} onChange={isUsed.onChange} />
      {isUsed.value && (
        <View className="gap-3 pb-4 pt-3">
          <View className="flex-row gap-2.5">
            <View className="flex-1">
              <FormNumberField
                control={control}
                name={`criteria.${index}.tolerance`}
                label={t('readings.criteria.tolerance')}
                aria-label={t('readings.criteria.toleranceFor', { label })}
                unit={isPercent.value ? '%' : unit}
                isUnsigned
              />
            </View>
            <View className="flex-1">
              <FormNumberField
                control={control}
                name={`criteria.${index}.stableBelow`}
                label={t('readings.criteria.stableBelow')}
                aria-label={t('readings.criteria.stableBelowFor', { label })}
                unit={unit}
                isUnsigned
              />
            </View>
          </View>
          <ChoiceField
            label={t('readings.criteria.toleranceUnit')}
            options={[
              { value: 'absolute', label: unit },
              { value: 'percent', label: t('readings.criteria.percent') },
            ]}
            value={isPercent.value ? 'percent' : 'absolute'}
            onChange={(value) => isPercent.onChange(value === 'percent')}
          />
        </View>
      )}
    </RowGroup>
  );
}
