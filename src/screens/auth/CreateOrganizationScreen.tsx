import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createOrganization } from '../../commands/session/membership';
import type { ScreenProps } from '../../components/navigation/types';
import { useServices } from '../../store/hooks';
import { NameForm } from './NameForm';
import { openNextStep } from './signInSteps';

export function CreateOrganizationScreen({
  navigation,
  route,
}: ScreenProps<'CreateOrganization'>): ReactNode {
  const { session } = route.params;
  const { t } = useTranslation();
  const services = useServices();
  return (
    <NameForm
      subject="organization"
      submitLabel={t('auth.createOrganizationConfirm')}
      onSubmit={async (name) => {
        const account = await createOrganization(services, session, name);
        openNextStep(navigation, { ...session, account });
      }}
    />
  );
}
