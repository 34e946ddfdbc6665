import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { printTestLabel } from '../../commands/printing/printTestLabel';
import { setDefaultPrinter } from '../../commands/printing/setDefaultPrinter';
import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { Card } from '../../components/cards/Card';
import { Chip, ChipRow } from '../../components/cards/Chip';
import { Disc } from '../../components/cards/Disc';
import { Row } from '../../components/cards/Row';
import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { Notice } from '../../components/feedback/Notice';
import type { SavedPrinter } from '../../domain/labels/printers';
import { joinDetails } from '../../domain/text';
import { useWorkspace } from '../../store/hooks';
import { useAsyncAction } from '../../store/useAsyncAction';
import { getStatusTone, usePrinterStatus } from './usePrinterStatus';

interface PrinterCardProps {
  printer: SavedPrinter;
  isDefault: boolean;
  onEdit(): void;
}

export function PrinterCard({ printer, isDefault, onEdit }: PrinterCardProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { name, host, port, labelSize, dpi } = printer;
  const [testResult, setTestResult] = useState<'printed' | 'sent' | null>(null);
  const select = useAsyncAction(() => setDefaultPrinter(workspace, printer.id));
  const test = useAsyncAction(async () => {
    setTestResult(null);
    setTestResult(await printTestLabel(workspace, printer));
  });
  const status = usePrinterStatus(printer, test.isRunning);
  return (
    <Card isHighlighted={isDefault} className="gap-3">
      <View className="-my-3">
        <Row
          title={name}
          detail={`${host}:${port}`}
          leading={
            <Disc icon={Printer} tone={isDefault ? 'brand' : 'neutral'} isSolid={isDefault} />
          }
          trailing={
            <IconButton
              icon={Pencil}
              label={t('printing.printer.edit', { name })}
              onPress={onEdit}
            />
          }
        />
      </View>
      <ChipRow>
        {isDefault && <Chip tone="brand" label={t('printing.printer.default')} />}
        <Chip tone={getStatusTone(status)} icon={Printer} label={t(`printing.status.${status}`)} />
        <Chip
          label={joinDetails(
            t(`printing.labelSize.${labelSize}`),
            t('printing.resolution', { dpi }),
          )}
        />
      </ChipRow>
      {testResult === 'printed' && (
        <Notice tone="success" message={t('printing.printer.testPrinted')} />
      )}
      {testResult === 'sent' && <Notice message={t('printing.printer.testSent')} />}
      <ErrorNotice source={test.error ? test : select} />
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          isWide
          variant="secondary"
          label={t('printing.printer.test')}
          accessibilityLabel={t('printing.printer.testNamed', { name })}
          isBusy={test.isRunning}
          onPress={test.run}
        />
        {!isDefault && (
          <Button
            isWide
            variant="secondary"
            label={t('printing.printer.select')}
            accessibilityLabel={t('printing.printer.selectNamed', { name })}
            onPress={select.run}
          />
        )}
      </View>
    </Card>
  );
}
