import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from './Chip';

export function VoidChip({ reason }: { reason: string }): ReactNode {
  const { t } = useTranslation();
  return <Chip tone="danger" icon={Ban} label={t('fieldwork.void.label', { reason })} />;
}
