import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '../../components/buttons/Button';
import { describeError } from '../../components/feedback/describeError';
import { CodeInput, EMAIL_CODE_LENGTH } from '../../components/fields/CodeInput';
import { AppText } from '../../components/text/AppText';
import { colors } from '../../constants/theme';
import { startInterval } from '../../services/clock/Clock';
import { useServices } from '../../store/hooks';
import { useAsyncAction } from '../../store/useAsyncAction';
import { isUnreachable, useRetryOnReconnect } from './useRetryOnReconnect';

const RESEND_DELAY_SECONDS = 30;

interface CodeEntryProps {
  /** Called on the sixth digit. A rejection shows under the boxes. */
  onSubmit(code: string): Promise<unknown>;
  onResend(): Promise<unknown>;
}

/** Shows `children` once the resend delay has passed since mounting. */
function ResendCountdown({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const [seconds, setSeconds] = useState(RESEND_DELAY_SECONDS);
  const isElapsed = seconds <= 0;
  useEffect(() => {
    if (isElapsed) return;
    const deadlineMs = clock.getMonotonicMs() + RESEND_DELAY_SECONDS * 1000;
    return startInterval(
      clock,
      () => setSeconds(Math.round((deadlineMs - clock.getMonotonicMs()) / 1000)),
      1000,
    );
  }, [clock, isElapsed]);
  if (isElapsed) return children;
  return (
    <AppText variant="detail" color="muted" className="text-center">
      {t('auth.resendCountdown', { seconds })}
    </AppText>
  );
}

/** Takes the emailed code. Mount it once the first code has been sent. */
export function CodeEntry({ onSubmit, onResend }: CodeEntryProps): ReactNode {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [resendCount, setResendCount] = useState(0);
  const submit = useAsyncAction((enteredCode: string) =>
    onSubmit(enteredCode).catch((failure: unknown) => {
      // A full input takes no further digit or paste, so a refused code is cleared.
      if (!isUnreachable(failure)) setCode('');
      throw failure;
    }),
  );
  const resend = useAsyncAction(async () => {
    submit.clearError();
    await onResend();
    setCode('');
    setResendCount(resendCount + 1);
  });
  useRetryOnReconnect(submit.error, () => submit.run(code));
  const error = submit.error ?? resend.error;

  function changeCode(newCode: string): void {
    if (newCode === code || submit.isRunning) return;
    setCode(newCode);
    submit.clearError();
    resend.clearError();
    if (newCode.length === EMAIL_CODE_LENGTH) void submit.run(newCode);
  }

  return (
    <View className="gap-3">
      <CodeInput
        label={t('auth.code')}
        value={code}
        error={error ? describeError(error) : undefined}
        onChange={changeCode}
      />
      {submit.isRunning && <ActivityIndicator color={colors.brand} />}
      {isUnreachable(submit.error) && (
        <Button label={t('common.retry')} onPress={() => submit.run(code)} />
      )}
      <View className="min-h-control justify-center">
        <ResendCountdown key={resendCount}>
          <Button
            variant="link"
            label={t('auth.resend')}
            isBusy={resend.isRunning}
            onPress={resend.run}
          />
        </ResendCountdown>
      </View>
    </View>
  );
}
