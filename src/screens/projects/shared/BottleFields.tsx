import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CheckRow } from '../../../components/fields/CheckRow';
import { ChoiceField } from '../../../components/fields/ChoiceField';
import { FormNumberField, FormTextField } from '../../../components/fields/FormFields';
import { parseDecimal } from '../../../domain/numbers';
import { describeHoldTime } from '../../../domain/planning/descriptions';
import type { BottleInput } from '../../../domain/planning/formSchemas';
import { FieldPair } from './FieldPair';

const MATRICES = ['water', 'soil', 'air', 'other'] as const;

/** The fields that a catalog entry and a planned sample share. */
export function BottleFields(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<BottleInput>();
  const matrix = useController({ control, name: 'matrix' }).field;
  const cooling = useController({ control, name: 'requiresCooling' }).field;
  const holdTimeHours = parseDecimal(useWatch({ control, name: 'holdTimeHours' }));
  return (
    <>
      <ChoiceField
        label={t('projects.line.matrix')}
        options={MATRICES.map((value) => ({ value, label: t(`terms.matrix.${value}`) }))}
        value={matrix.value}
        onChange={matrix.onChange}
      />
      <FormTextField control={control} name="bottleType" label={t('projects.line.bottleType')} />
      <FieldPair>
        <FormNumberField
          control={control}
          name="count"
          label={t('projects.line.count')}
          inputMode="numeric"
          isUnsigned
        />
        <FormNumberField
          control={control}
          name="holdTimeHours"
          label={t('projects.line.holdTime')}
          unit={t('projects.line.holdTimeUnit')}
          hint={holdTimeHours ? describeHoldTime(holdTimeHours) : undefined}
          isUnsigned
        />
      </FieldPair>
      <FormTextField
        control={control}
        name="preservative"
        label={t('projects.line.preservative')}
        autoCorrect={false}
        isOptional
      />
      <CheckRow
        label={t('projects.line.requiresCooling')}
        isChecked={cooling.value}
        onChange={cooling.onChange}
      />
    </>
  );
}
