import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '../buttons/Button';
import { Screen } from '../navigation/Screen';
import { EmptyState } from './EmptyState';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button label={t('common.restart')} isWide onPress={resetErrorBoundary} />}>
      <EmptyState
        icon={RotateCw}
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
      />
    </Screen>
  );
}
