import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { sendCode } from '../../commands/session/emailCodes';
import { resetPin } from '../../commands/session/pins';
import { Header } from '../../components/navigation/Header';
import { Screen } from '../../components/navigation/Screen';
import { AppText } from '../../components/text/AppText';
import type { Session } from '../../domain/records';
import { useServices } from '../../store/hooks';
import { CodeStep } from './CodeStep';
import { NewPinPad } from './NewPinPad';
import { PinLayout } from './PinLayout';

interface ResetPinStepsProps {
  session: Session;
  onComplete(): unknown;
}

/** The code comes last, so that the server's refusal of it shows beside its input. */
export function ResetPinSteps({ session, onComplete }: ResetPinStepsProps): ReactNode {
  const { email, displayName } = session.account;
  const { t } = useTranslation();
  const services = useServices();
  const [newPin, setNewPin] = useState<string | null>(null);
  if (newPin === null) {
    return (
      <PinLayout title={t('auth.resetPin')} userName={displayName}>
        <NewPinPad onSubmit={(pin) => sendCode(services, email).then(() => setNewPin(pin))} />
        <AppText variant="detail" color="muted" className="mt-3 text-center">
          {t('auth.resetPinHint')}
        </AppText>
      </PinLayout>
    );
  }
  return (
    <Screen header={<Header title={t('auth.resetPin')} />} hidesSyncBanner>
      <CodeStep
        email={email}
        onSubmit={(code) => resetPin(services, session, { code, newPin }).then(onComplete)}
      />
    </Screen>
  );
}
