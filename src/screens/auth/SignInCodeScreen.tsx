import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { verifyCode } from '../../commands/session/emailCodes';
import { Header } from '../../components/navigation/Header';
import { Screen } from '../../components/navigation/Screen';
import type { ScreenProps } from '../../components/navigation/types';
import { useServices } from '../../store/hooks';
import { CodeStep } from './CodeStep';
import { openNextStep } from './signInSteps';

export function SignInCodeScreen({ navigation, route }: ScreenProps<'SignInCode'>): ReactNode {
  const { email } = route.params;
  const { t } = useTranslation();
  const services = useServices();
  return (
    <Screen header={<Header title={t('auth.signIn')} />} hidesSyncBanner>
      <CodeStep
        email={email}
        onSubmit={async (code) => openNextStep(navigation, await verifyCode(services, email, code))}
      />
    </Screen>
  );
}
