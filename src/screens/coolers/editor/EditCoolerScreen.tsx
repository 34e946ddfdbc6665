import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { updateCooler } from '../../../commands/coolers/updateCooler';
import type { ScreenProps } from '../../../components/navigation/types';
import { useWorkspace } from '../../../store/hooks';
import { CoolerForm } from './CoolerForm';

export function EditCoolerScreen({ route }: ScreenProps<'EditCooler'>): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { id, name, labId } = route.params.cooler;
  return (
    <CoolerForm
      title={t('coolers.edit')}
      submitLabel={t('common.save')}
      values={{ name, labId }}
      onSave={(values) => updateCooler(workspace, { ...values, id })}
    />
  );
}
