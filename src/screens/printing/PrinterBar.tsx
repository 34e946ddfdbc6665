import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeviceBar } from '../../components/cards/DeviceBar';
import { useAppNavigation } from '../../components/navigation/useAppNavigation';
import { findDefaultPrinter } from '../../database/printers';
import { joinDetails } from '../../domain/text';
import { useDatabaseQuery } from '../../store/useQuery';
import { getStatusTone, usePrinterStatus } from './usePrinterStatus';

const BAR_STATES = {
  neutral: { state: 'disconnected', title: 'checking' },
  success: { state: 'connected', title: 'ready' },
  warning: { state: 'unavailable', title: 'notReady' },
} as const;

export function PrinterBar(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: printer } = useDatabaseQuery(findDefaultPrinter);
  const status = usePrinterStatus(printer);
  const barProps = { icon: Printer, onPress: () => navigation.navigate('Printers') };
  if (printer === undefined) return null;
  if (printer === null) {
    return (
      <DeviceBar
        {...barProps}
        state="disconnected"
        title={t('printing.bar.none')}
        detail={t('printing.bar.noneDetail')}
      />
    );
  }
  const { state, title } = BAR_STATES[getStatusTone(status)];
  const labelStock = t('printing.labelStock', {
    size: t(`printing.labelSize.${printer.labelSize}`),
  });
  return (
    <DeviceBar
      {...barProps}
      state={state}
      title={t(`printing.bar.${status === 'unreported' ? 'connected' : title}`)}
      detail={joinDetails(
        printer.name,
        state === 'unavailable' ? t(`printing.status.${status}`) : labelStock,
      )}
    />
  );
}
