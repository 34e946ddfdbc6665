import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type ImportOptions, omitColumns } from '../../commands/imports/locationFile';
import type { ImportPreview } from '../../commands/imports/previewLocations';
import { Button } from '../../components/buttons/Button';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { SelectField } from '../../components/fields/SelectField';
import { Sheet } from '../../components/sheets/Sheet';

const SEPARATORS = ['comma', 'semicolon', 'tab', 'pipe', 'space'] as const;

type Mapping = ImportPreview['mapping'];

interface ColumnsSheetProps {
  preview: ImportPreview;
  options: ImportOptions;
  onChange(options: ImportOptions): void;
  onClose(): void;
}

export function ColumnsSheet({
  preview,
  options,
  onChange,
  onClose,
}: ColumnsSheetProps): ReactNode {
  const { t } = useTranslation();
  const [mapping, setMapping] = useState(preview.mapping);
  const columnOptions = [
    ...preview.columns.map(({ header, example }, index) => ({
      value: String(index),
      label: header || t('imports.columnNumber', { number: index + 1 }),
      detail: example,
    })),
    { value: '-1', label: t('imports.noColumn') },
  ];

  function applyOptions(newOptions: ImportOptions): void {
    onClose();
    onChange(newOptions);
  }

  return (
    <Sheet
      title={t('imports.columns')}
      hasUnsavedEdits={mapping !== preview.mapping}
      onClose={onClose}
      footer={
        <Button
          label={t('imports.apply')}
          isWide
          onPress={() => applyOptions({ ...options, ...mapping })}
        />
      }
    >
      {preview.separator && (
        <ChoiceField
          label={t('imports.separator')}
          options={SEPARATORS.map((value) => ({ value, label: t(`imports.separators.${value}`) }))}
          value={preview.separator}
          onChange={(separator) => applyOptions({ ...omitColumns(options), separator })}
        />
      )}
      {(Object.keys(mapping) as (keyof Mapping)[]).map((field) => (
        <SelectField
          key={field}
          label={t(`imports.field.${field}`)}
          options={columnOptions}
          value={String(mapping[field])}
          onChange={(value) => setMapping({ ...mapping, [field]: Number(value) })}
        />
      ))}
    </Sheet>
  );
}
