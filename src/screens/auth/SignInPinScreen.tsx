import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmPin } from '../../commands/session/pins';
import { PinPad } from '../../components/fields/PinPad';
import type { ScreenProps } from '../../components/navigation/types';
import { useServices } from '../../store/hooks';
import { NewPinPad } from './NewPinPad';
import { PinLayout } from './PinLayout';
import { useSignInCompletion } from './signInSteps';

export function SignInPinScreen({ navigation, route }: ScreenProps<'SignInPin'>): ReactNode {
  const { session } = route.params;
  const { t } = useTranslation();
  const services = useServices();
  const completeSignIn = useSignInCompletion(session);

  function submitPin(pin: string): Promise<void> {
    return confirmPin(services, session, pin).then(completeSignIn);
  }

  return (
    <PinLayout title={t('auth.pin')} userName={session.account.displayName}>
      {session.account.hasPin ? (
        <PinPad
          title={t('auth.pinTitle')}
          message={t('auth.pinMessage')}
          onSubmit={submitPin}
          onForgotPin={() => navigation.navigate('SignInResetPin', { session })}
        />
      ) : (
        <NewPinPad onSubmit={submitPin} />
      )}
    </PinLayout>
  );
}
