import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Project } from '../../domain/records';
import { ChoiceField } from './ChoiceField';
import type { FieldProps } from './FieldFrame';

const LENGTH_UNITS = ['ft', 'm'] as const;

interface LengthUnitFieldProps extends FieldProps {
  value: Project['lengthUnit'] | null;
  onChange(value: Project['lengthUnit']): void;
}

export function LengthUnitField(props: LengthUnitFieldProps): ReactNode {
  const { t } = useTranslation();
  const options = LENGTH_UNITS.map((value) => ({ value, label: t(`terms.lengthUnit.${value}`) }));
  return <ChoiceField {...props} options={options} />;
}
