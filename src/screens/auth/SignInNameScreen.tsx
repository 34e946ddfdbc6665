import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { updateDisplayName } from '../../commands/session/membership';
import type { ScreenProps } from '../../components/navigation/types';
import { useServices } from '../../store/hooks';
import { NameForm } from './NameForm';

export function SignInNameScreen({ navigation, route }: ScreenProps<'SignInName'>): ReactNode {
  const { session } = route.params;
  const { t } = useTranslation();
  const services = useServices();
  return (
    <NameForm
      subject="user"
      submitLabel={t('common.continue')}
      onSubmit={async (name) => {
        const account = await updateDisplayName(services, session, name);
        navigation.navigate('SignInPin', { session: { ...session, account } });
      }}
    />
  );
}
