import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactNode } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/feedback/Notice';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { FormNumberField, FormTextField } from '../../components/fields/FormFields';
import { MultiSelectField } from '../../components/fields/SelectField';
import {
  type ReceiptInput,
  type ReceiptOutput,
  REJECTION_REASONS,
} from '../../domain/coolers/receiptForm';
import { parseDecimal } from '../../domain/numbers';
import { MAX_COOLER_TEMPERATURE_C } from '../../domain/packingCheck';

type ReceiptControl = Control<ReceiptInput, unknown, ReceiptOutput>;

interface BooleanFieldProps {
  control: ReceiptControl;
  name: 'isSealIntact' | 'isIcePresent' | 'areBottlesAcceptable';
  label: string;
  trueLabel: string;
  /** Without it, only `trueLabel` can be chosen. */
  falseLabel?: string;
  onTrue?(): void;
}

function BooleanField({
  control,
  name,
  label,
  trueLabel,
  falseLabel,
  onTrue,
}: BooleanFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const falseOptions = falseLabel ? [{ value: 'false', label: falseLabel }] : [];
  return (
    <ChoiceField
      label={label}
      options={[{ value: 'true', label: trueLabel }, ...falseOptions]}
      value={String(field.value)}
      onChange={(value) => {
        if (value === 'true') onTrue?.();
        field.onChange(value === 'true');
      }}
      error={fieldState.error?.message}
    />
  );
}

export function ConditionFields({
  control,
  bottleCodes,
}: {
  control: ReceiptControl;
  bottleCodes: string[];
}): ReactNode {
  const { t } = useTranslation();
  const [temperatureText, areBottlesAcceptable] = useWatch({
    control,
    name: ['temperatureC', 'areBottlesAcceptable'],
  });
  const { field, fieldState } = useController({ control, name: 'rejectedSamples' });
  const rejections = field.value;
  const reasonOptions = REJECTION_REASONS.map((value) => ({
    value,
    label: t(`lab.rejection.${value}`),
  }));

  function selectBottles(codes: string[]): void {
    field.onChange(
      codes.map((code) => rejections.find((entry) => entry.code === code) ?? { code, reason: '' }),
    );
  }

  function setReason(code: string, reason: string): void {
    field.onChange(rejections.map((entry) => (entry.code === code ? { code, reason } : entry)));
  }

  return (
    <>
      <BooleanField
        control={control}
        name="isSealIntact"
        label={t('lab.seal')}
        trueLabel={t('lab.sealIntact')}
        falseLabel={t('lab.sealNotIntact')}
      />
      <FormNumberField
        control={control}
        name="temperatureC"
        label={t('lab.temperature')}
        icon={Thermometer}
        unit={t('coolers.temperatureUnit')}
      />
      {(parseDecimal(temperatureText) ?? 0) > MAX_COOLER_TEMPERATURE_C && (
        <Notice tone="warning" message={t('lab.tooWarm', { limit: MAX_COOLER_TEMPERATURE_C })} />
      )}
      <BooleanField
        control={control}
        name="isIcePresent"
        label={t('lab.ice')}
        trueLabel={t('lab.icePresent')}
        falseLabel={t('lab.noIce')}
      />
      <BooleanField
        control={control}
        name="areBottlesAcceptable"
        label={t('lab.bottleCondition')}
        trueLabel={t(bottleCodes.length > 0 ? 'lab.allBottlesOk' : 'lab.okExceptAsNoted')}
        falseLabel={bottleCodes.length > 0 ? t('lab.reportProblem') : undefined}
        onTrue={() => selectBottles([])}
      />
      {areBottlesAcceptable === false && (
        <MultiSelectField
          label={t('lab.problemBottles')}
          options={bottleCodes.map((value) => ({ value, label: value }))}
          values={rejections.map((entry) => entry.code)}
          onChange={selectBottles}
          error={fieldState.error?.message}
        />
      )}
      {rejections.map(({ code, reason }) => (
        <ChoiceField
          key={code}
          label={code}
          options={reasonOptions}
          value={reason}
          onChange={(newReason) => setReason(code, newReason)}
          error={fieldState.invalid && reason === '' ? t('lab.chooseOne') : undefined}
        />
      ))}
      <FormTextField control={control} name="note" label={t('lab.notes')} isOptional multiline />
    </>
  );
}
