import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { sendCode } from '../../commands/session/emailCodes';
import { useServices } from '../../store/hooks';
import { CodeEntry } from './CodeEntry';
import { StepHeading } from './StepHeading';

interface CodeStepProps {
  email: string;
  onSubmit(code: string): Promise<unknown>;
}

export function CodeStep({ email, onSubmit }: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  return (
    <>
      <StepHeading
        icon={MailOpen}
        title={t('auth.codeTitle')}
        message={t('auth.codeMessage', { email })}
      />
      <CodeEntry onSubmit={onSubmit} onResend={() => sendCode(services, email)} />
    </>
  );
}
