import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormNumberField } from '../../../components/fields/FormFields';
import type { LengthUnit } from '../../../domain/geometry';
import type { TargetInput } from '../../../domain/planning/formSchemas';
import type { Location } from '../../../domain/records';
import { FieldPair } from '../shared/FieldPair';
import { useLocationsField } from './useLocationsField';

interface TargetFieldsProps {
  /** Null when the location is fixed. */
  locations: Location[] | null;
  lengthUnit: LengthUnit;
  hasDepth: boolean;
}

/** Where a planned sample is taken: its locations and its depth interval. */
export function TargetFields({ locations, lengthUnit, hasDepth }: TargetFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<TargetInput>();
  const { field, fieldState } = useController({ control, name: 'locationIds' });
  const depthTexts = useWatch({ control, name: ['depthTop', 'depthBottom'] });
  const locationsField = useLocationsField({
    label: t('projects.line.locations'),
    locations: locations ?? [],
    selectedIds: field.value,
    error: fieldState.error?.message,
    onChange: field.onChange,
  });
  return (
    <>
      {locations && locationsField.field}
      {locationsField.picker}
      {(hasDepth || depthTexts.some(Boolean)) && (
        <FieldPair>
          <FormNumberField
            control={control}
            name="depthTop"
            label={t('projects.line.depthTop')}
            unit={lengthUnit}
            isUnsigned
          />
          <FormNumberField
            control={control}
            name="depthBottom"
            label={t('projects.line.depthBottom')}
            unit={lengthUnit}
            isUnsigned
          />
        </FieldPair>
      )}
    </>
  );
}
