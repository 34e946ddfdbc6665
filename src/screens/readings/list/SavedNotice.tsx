import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/feedback/Notice';
import { summarizeMeasurements } from '../../../domain/readings/parameters';
import type { Reading } from '../../../domain/records';

export function SavedNotice({ readings }: { readings: Reading[] }): ReactNode {
  const { t } = useTranslation();
  if (readings.length === 0) return null;
  const summary = summarizeMeasurements(readings);
  return <Notice tone="success" title={t('readings.saved', { summary })} />;
}
