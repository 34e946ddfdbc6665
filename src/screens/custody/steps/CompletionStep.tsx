import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/buttons/Button';
import { SuccessMark } from '../../../components/feedback/SuccessMark';
import { Screen } from '../../../components/navigation/Screen';
import { useAppNavigation } from '../../../components/navigation/useAppNavigation';
import { AppText } from '../../../components/text/AppText';
import { findCoolerState } from '../../../database/custodyCoolers';
import { useDatabaseQuery } from '../../../store/useQuery';

interface CompletionStepProps {
  title: string;
  message: string;
  coolerId: string;
}

export function CompletionStep({ title, message, coolerId }: CompletionStepProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  // A courier's phone loses a cooler as soon as someone else holds it.
  const isOnPhone = Boolean(useDatabaseQuery(findCoolerState, coolerId).data);
  return (
    <Screen footer={<Button label={t('common.done')} isWide onPress={navigation.popToTop} />}>
      <View className="grow items-center justify-center gap-2 px-4">
        <SuccessMark size={96} />
        <AppText variant="title" role="heading" className="text-center">
          {title}
        </AppText>
        <AppText color="muted" className="text-center">
          {message}
        </AppText>
        <View className="min-h-control">
          {isOnPhone && (
            <Button
              variant="link"
              label={t('custody.title')}
              onPress={() => navigation.navigate('Custody', { coolerId })}
            />
          )}
        </View>
      </View>
    </Screen>
  );
}
