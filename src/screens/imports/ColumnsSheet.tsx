import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportPreview } from '../../commands/imports/previewLocations';
import { Button } from '../../components/buttons/Button';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { SelectField } from '../../components/fields/SelectField';
import { Sheet } from '../../components/sheets/Sheet';

const SEPARATORS = ['comma', 'semicolon', 'tab', 'pipe', 'space'] as const;

type Mapping = ImportPreview['mapping'];

interface ColumnsSheetProps {
  preview: ImportPreview;
  onSeparatorChange(separator: (typeof SEPARATORS)[number]): void;
  onApply(mapping: Mapping): void;
  onClose(): void;
}

export function ColumnsSheet({
  preview,
  onSeparatorChange,
  onApply,
  onClose,
}: ColumnsSheetProps): ReactNode {
  const { t } = useTranslation();
  const [mapping, setMapping] = useState(preview.mapping);
  const options = [
    ...preview.columns.map(({ header, example }, index) => ({
      value: String(index),
      label: header || t('imports.columnNumber', { number: index + 1 }),
      detail: example,
    })),
    { value: '-1', label: t('imports.noColumn') },
  ];
  return (
    <Sheet
      title={t('imports.columns')}
      onClose={onClose}
      footer={<Button label={t('imports.apply')} isWide onPress={() => onApply(mapping)} />}
    >
      {preview.separator && (
        <ChoiceField
          label={t('imports.separator')}
          options={SEPARATORS.map((value) => ({ value, label: t(`imports.separators.${value}`) }))}
          value={preview.separator}
          onChange={onSeparatorChange}
        />
      )}
      {(Object.keys(mapping) as (keyof Mapping)[]).map((field) => (
        <SelectField
          key={field}
          label={t(`imports.field.${field}`)}
          options={options}
          value={String(mapping[field])}
          onChange={(value) => setMapping({ ...mapping, [field]: Number(value) })}
        />
      ))}
    </Sheet>
  );
}
