import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { sendCode } from '../../commands/session/emailCodes';
import { BrandMark } from '../../components/brand/BrandMark';
import { Button } from '../../components/buttons/Button';
import { FormTextField } from '../../components/fields/FormFields';
import { Header } from '../../components/navigation/Header';
import { Screen } from '../../components/navigation/Screen';
import type { ScreenProps } from '../../components/navigation/types';
import { AppText } from '../../components/text/AppText';
import { useAppSelector, useServices } from '../../store/hooks';
import { useAsyncAction } from '../../store/useAsyncAction';
import { EMAIL_FIELD_PROPS, useEmailForm } from './emailForm';
import { StepHeading } from './StepHeading';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import { isUnreachable, useRetryOnReconnect } from './useRetryOnReconnect';
import { WelcomeIllustration } from './WelcomeIllustration';

function BrandHeader(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="min-h-header flex-row items-center justify-center gap-2.5">
      <BrandMark size={36} />
      <AppText variant="title" color="brand">
        {t('auth.appName')}
      </AppText>
    </View>
  );
}

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const isKeyboardVisible = useIsKeyboardVisible();
  // Not null when the token of a signed-in user has expired or was revoked.
  const account = useAppSelector((state) => state.session.account);
  const { control, handleSubmit } = useEmailForm(account?.email);
  const send = useAsyncAction(() =>
    handleSubmit(async ({ email }) => {
      await sendCode(services, email);
      navigation.navigate('SignInCode', { email });
    })(),
  );
  useRetryOnReconnect(send.error, send.run);
  return (
    <Screen
      header={account ? <Header title={t('auth.signIn')} /> : <BrandHeader />}
      hidesSyncBanner
      actions={[send]}
      footer={
        <Button
          label={t(isUnreachable(send.error) ? 'common.retry' : 'auth.sendCode')}
          isWide
          isBusy={send.isRunning}
          onPress={send.run}
        />
      }
    >
      {!isKeyboardVisible && <WelcomeIllustration />}
      <StepHeading
        title={t(account ? 'auth.signInAgainTitle' : 'auth.welcomeTitle')}
        message={t(account ? 'auth.signInAgainMessage' : 'auth.welcomeMessage')}
      />
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        control={control}
        name="email"
        label={t('auth.email')}
        hint={t('auth.emailHint')}
        placeholder={t('auth.emailPlaceholder')}
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={send.run}
      />
    </Screen>
  );
}
