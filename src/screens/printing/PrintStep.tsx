import FileText from 'lucide-react-native/icons/file-text';
import PenLine from 'lucide-react-native/icons/pen-line';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { RowGroup } from '../../components/cards/Card';
import { Disc } from '../../components/cards/Disc';
import { Row } from '../../components/cards/Row';
import { Screen } from '../../components/navigation/Screen';
import { useAppNavigation } from '../../components/navigation/useAppNavigation';
import { findDefaultPrinter } from '../../database/printers';
import type { PrintableLabel } from '../../domain/labels/content';
import { useDatabaseQuery } from '../../store/useQuery';
import { ConfirmPrintSheet } from './ConfirmPrintSheet';
import { HandwritingSheet } from './HandwritingSheet';
import { LabelPager } from './LabelPager';
import { PrinterStrip } from './PrinterStrip';
import { usePrintStep } from './usePrintStep';

const BUTTON_KEYS = {
  bottle: { print: 'printing.printLabels', reprint: 'printing.reprintLabels' },
  seal: { print: 'printing.printSeal', reprint: 'printing.reprintSeal' },
} as const;

interface PrintStepProps {
  header: ReactNode;
  kind: PrintableLabel['kind'];
  labels: PrintableLabel[];
  /** A `RecordSummary`. */
  children: ReactNode;
}

export function PrintStep({ header, kind, labels, children }: PrintStepProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: printer } = useDatabaseQuery(findDefaultPrinter);
  const { pendingLabels, print, confirmation, confirmLabels, cancelConfirmation } =
    usePrintStep(labels);
  const isReprint = pendingLabels.every((label) => label.printCount > 0);
  const ConfirmationSheet =
    confirmation?.method === 'handwritten' ? HandwritingSheet : ConfirmPrintSheet;

  const footer = (
    <>
      <Button
        variant="secondary"
        label={t(isReprint ? 'common.done' : 'common.notNow')}
        onPress={navigation.goBack}
      />
      {printer === null && (
        <Button
          isWide
          icon={Printer}
          label={t('printing.addPrinter')}
          onPress={() => navigation.navigate('PrinterEditor', {})}
        />
      )}
      {printer && (
        <Button
          isWide
          icon={Printer}
          label={t(BUTTON_KEYS[kind][isReprint ? 'reprint' : 'print'], {
            count: pendingLabels.length,
          })}
          isBusy={print.isRunning}
          onPress={() => print.run(printer, pendingLabels)}
        />
      )}
    </>
  );

  return (
    <Screen header={header} footer={footer} actions={[print]}>
      {children}
      <LabelPager labels={labels} onSelectOne={(label) => print.run(printer ?? 'sheet', [label])} />
      {printer && <PrinterStrip printer={printer} isPrinting={print.isRunning} />}
      <RowGroup>
        <Row
          title={t(`printing.write.${kind}`)}
          detail={printer ? undefined : t('printing.write.detail')}
          accessibilityLabel={t(`printing.write.${kind}`)}
          leading={<Disc icon={PenLine} tone="brand" size={36} />}
          onPress={() => print.run('handwritten', pendingLabels)}
        />
        <Row
          title={t('printing.sheet')}
          detail={printer ? undefined : t('printing.sheetDetail')}
          accessibilityLabel={t('printing.sheet')}
          leading={<Disc icon={FileText} tone="brand" size={36} />}
          onPress={() => print.run('sheet', pendingLabels)}
        />
      </RowGroup>
      {confirmation && (
        <ConfirmationSheet
          labels={confirmation.labels}
          onConfirm={confirmLabels}
          onClose={cancelConfirmation}
        />
      )}
    </Screen>
  );
}
