import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/buttons/Button';
import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { CheckRow } from '../../components/fields/CheckRow';
import { Sheet } from '../../components/sheets/Sheet';
import { AppText } from '../../components/text/AppText';
import type { PrintableLabel } from '../../domain/labels/content';
import { useAsyncAction } from '../../store/useAsyncAction';

interface ConfirmPrintSheetProps {
  labels: PrintableLabel[];
  onConfirm(printedLabels: PrintableLabel[]): Promise<void>;
  onClose(): void;
}

/** Asks which labels came out, when the printer or the system dialog does not report it. */
export function ConfirmPrintSheet({
  labels,
  onConfirm,
  onClose,
}: ConfirmPrintSheetProps): ReactNode {
  const { t } = useTranslation();
  const [checkedLabels, setCheckedLabels] = useState(labels);
  const confirm = useAsyncAction(() => onConfirm(checkedLabels));
  return (
    <Sheet
      title={t('printing.confirm.title', { count: labels.length })}
      onClose={onClose}
      footer={
        <>
          <Button variant="secondary" label={t('printing.confirm.none')} onPress={onClose} />
          <Button
            isWide
            label={t('printing.confirm.some', { count: checkedLabels.length })}
            isDisabled={checkedLabels.length === 0}
            isBusy={confirm.isRunning}
            onPress={confirm.run}
          />
        </>
      }
    >
      <AppText color="muted">{t('printing.confirm.message')}</AppText>
      <ErrorNotice source={confirm} />
      <View>
        {labels.map((label) => (
          <CheckRow
            key={label.code}
            isCode
            label={label.code}
            isChecked={checkedLabels.includes(label)}
            onChange={(isChecked) =>
              setCheckedLabels(
                isChecked
                  ? [...checkedLabels, label]
                  : checkedLabels.filter((other) => other !== label),
              )
            }
          />
        ))}
      </View>
    </Sheet>
  );
}
