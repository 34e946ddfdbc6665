import { joinDetails } from '../../../domain/text';
import { t } from '../../../i18n';
import type { MeterState } from '../../../services/meter/MeterLink';

export function describeMeterState({ status, meter }: MeterState): string {
  if (status === 'disconnected') return t('meters.bar.none');
  return joinDetails(t(`meters.status.${status}`), meter?.name);
}
