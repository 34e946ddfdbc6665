import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/buttons/Button';
import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { Sheet } from '../../components/sheets/Sheet';
import { AppText } from '../../components/text/AppText';
import type { PrintableLabel } from '../../domain/labels/content';
import { joinDetails } from '../../domain/text';
import { useAsyncAction } from '../../store/useAsyncAction';

interface HandwritingSheetProps {
  labels: PrintableLabel[];
  onConfirm(writtenLabels: PrintableLabel[]): Promise<void>;
  onClose(): void;
}

/** Shows one code at a time in large type. Closing it early keeps the codes written so far. */
export function HandwritingSheet({ labels, onConfirm, onClose }: HandwritingSheetProps): ReactNode {
  const { t } = useTranslation();
  const [index, setIndex] = useState(0);
  const [writtenLabels, setWrittenLabels] = useState<PrintableLabel[]>([]);
  const confirm = useAsyncAction(onConfirm);
  const label = labels[index]!;

  function showNextLabel(newWrittenLabels: PrintableLabel[]): void {
    if (index === labels.length - 1) {
      void confirm.run(newWrittenLabels);
      return;
    }
    setWrittenLabels(newWrittenLabels);
    setIndex(index + 1);
  }

  return (
    <Sheet
      title={t(`printing.write.${label.kind}`)}
      onClose={confirm.error ? onClose : () => confirm.run(writtenLabels)}
      footer={
        <>
          {labels.length > 1 && (
            <Button
              variant="secondary"
              label={t('printing.write.skip')}
              onPress={() => showNextLabel(writtenLabels)}
            />
          )}
          <Button
            isWide
            icon={Check}
            label={t(
              index < labels.length - 1
                ? 'printing.write.confirmAndContinue'
                : 'printing.write.confirm',
            )}
            isBusy={confirm.isRunning}
            onPress={() => showNextLabel([...writtenLabels, label])}
          />
        </>
      }
    >
      <View className="gap-1 rounded-tile bg-panel p-4">
        <AppText
          variant="codeLarge"
          color="active"
          allowFontScaling={false}
          className="py-3 text-center"
          style={{ fontSize: 38, lineHeight: 48 }}
        >
          {label.code}
        </AppText>
        {label.rows.map((parts, rowIndex) => (
          <AppText key={rowIndex} color="white" className="text-center">
            {joinDetails(...parts)}
          </AppText>
        ))}
      </View>
      <AppText variant="detail" color="muted">
        {t(`printing.write.${label.kind}Hint`)}
      </AppText>
      <ErrorNotice source={confirm} />
    </Sheet>
  );
}
