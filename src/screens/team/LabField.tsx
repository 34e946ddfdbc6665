import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { FieldFrame } from '../../components/fields/FieldFrame';
import { SelectField } from '../../components/fields/SelectField';
import { useAppNavigation } from '../../components/navigation/useAppNavigation';
import type { Lab } from '../../domain/records';

interface LabFieldProps {
  label: string;
  labs: Lab[];
  value: string | null;
  onChange(labId: string): void;
}

export function getDefaultLabId(labs: Lab[]): string | null {
  return labs.length === 1 ? labs[0]!.id : null;
}

/** Chooses one of `labs`, or offers to add the first. */
export function LabField({ labs, ...fieldProps }: LabFieldProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (labs.length > 0) {
    const options = labs.map(({ id, name }) => ({ value: id, label: name }));
    return <SelectField {...fieldProps} options={options} />;
  }
  return (
    <FieldFrame label={fieldProps.label}>
      <Button
        variant="secondary"
        icon={Plus}
        label={t('team.addLab')}
        onPress={() => navigation.navigate('LabEditor', {})}
      />
    </FieldFrame>
  );
}
