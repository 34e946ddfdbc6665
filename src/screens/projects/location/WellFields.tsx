import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormNumberField } from '../../../components/fields/FormFields';
import { AppText } from '../../../components/text/AppText';
import { SectionTitle } from '../../../components/text/SectionTitle';
import type { LocationInput } from '../../../domain/planning/formSchemas';
import type { Project } from '../../../domain/records';
import { FieldPair } from '../shared/FieldPair';

type UnsignedFieldName = 'casingDiameter' | 'wellDepth' | 'screenTop' | 'screenBottom';

export function WellFields({ lengthUnit }: Pick<Project, 'lengthUnit'>): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<LocationInput>();
  const renderField = (name: UnsignedFieldName, unit: string = lengthUnit): ReactNode => (
    <FormNumberField
      control={control}
      name={name}
      label={t(`projects.locationEditor.${name}`)}
      unit={unit}
      isUnsigned
    />
  );
  return (
    <>
      <SectionTitle title={t('projects.locationEditor.well')} />
      <AppText variant="detail" color="muted" className="-mt-2">
        {t('projects.locationEditor.wellHint')}
      </AppText>
      <FormNumberField
        control={control}
        name="casingElevation"
        label={t('projects.locationEditor.casingElevation')}
        unit={lengthUnit}
      />
      <FieldPair>
        {renderField('casingDiameter', t(`projects.locationEditor.diameterUnits.${lengthUnit}`))}
        {renderField('wellDepth')}
      </FieldPair>
      <FieldPair>
        {renderField('screenTop')}
        {renderField('screenBottom')}
      </FieldPair>
    </>
  );
}
