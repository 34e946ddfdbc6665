import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/navigation/Screen';
import { useAppNavigation } from '../../components/navigation/useAppNavigation';

export function PinChangedScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen footer={<Button label={t('common.done')} isWide onPress={navigation.goBack} />}>
      <EmptyState
        icon={ShieldCheck}
        title={t('settings.pinChangedTitle')}
        message={t('settings.pinChangedMessage')}
      />
    </Screen>
  );
}
