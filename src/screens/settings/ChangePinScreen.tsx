import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { changePin, confirmPin } from '../../commands/session/pins';
import { PinPad } from '../../components/fields/PinPad';
import type { ScreenProps } from '../../components/navigation/types';
import { useAccount, useWorkspace } from '../../store/hooks';
import { NewPinPad } from '../auth/NewPinPad';
import { PinLayout } from '../auth/PinLayout';
import { PinChangedScreen } from './PinChangedScreen';

export function ChangePinScreen({ navigation }: ScreenProps<'ChangePin'>): ReactNode {
  const { t } = useTranslation();
  const { displayName } = useAccount();
  const { services, getSession } = useWorkspace();
  const [currentPin, setCurrentPin] = useState<string | null>(null);
  const [isChanged, setIsChanged] = useState(false);
  if (isChanged) return <PinChangedScreen />;
  return (
    <PinLayout title={t('settings.changePin')} userName={displayName}>
      {currentPin === null ? (
        <PinPad
          title={t('auth.currentPinTitle')}
          message={t('auth.currentPinMessage')}
          onSubmit={async (pin) => {
            await confirmPin(services, getSession(), pin);
            setCurrentPin(pin);
          }}
          onForgotPin={() => navigation.replace('ResetPin')}
        />
      ) : (
        <NewPinPad
          onSubmit={async (newPin) => {
            await changePin(services, getSession(), { currentPin, newPin });
            setIsChanged(true);
          }}
        />
      )}
    </PinLayout>
  );
}
