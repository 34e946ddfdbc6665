import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/feedback/Notice';
import { useAppNavigation } from '../../components/navigation/useAppNavigation';
import type { SavedPrinter } from '../../domain/labels/printers';
import { joinDetails } from '../../domain/text';
import { getStatusTone, usePrinterStatus } from './usePrinterStatus';

interface PrinterStripProps {
  printer: SavedPrinter;
  isPrinting: boolean;
}

export function PrinterStrip({ printer, isPrinting }: PrinterStripProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const status = usePrinterStatus(printer, isPrinting);
  return (
    <Notice
      tone={getStatusTone(status)}
      icon={Printer}
      title={printer.name}
      message={joinDetails(
        t(`printing.status.${status}`),
        t(`printing.labelSize.${printer.labelSize}`),
      )}
      trailing={
        <Button
          variant="link"
          label={t('common.change')}
          accessibilityLabel={t('printing.changePrinter')}
          isDisabled={isPrinting}
          onPress={() => navigation.navigate('Printers')}
        />
      }
    />
  );
}
