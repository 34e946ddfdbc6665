import Columns3 from 'lucide-react-native/icons/columns-3';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type ImportOptions, omitColumns } from '../../commands/imports/locationFile';
import type { ImportPreview } from '../../commands/imports/previewLocations';
import { Disc } from '../../components/cards/Disc';
import { RowCard } from '../../components/cards/Row';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { LengthUnitField } from '../../components/fields/LengthUnitField';
import type { Project } from '../../domain/records';
import { joinDetails } from '../../domain/text';

interface FileOptionsProps {
  project: Project;
  preview: ImportPreview;
  options: ImportOptions;
  onChange(options: ImportOptions): void;
  onEditColumns(): void;
}

/** What the server detected in the file, with the controls that correct it. */
export function FileOptions({
  project,
  preview,
  options,
  onChange,
  onEditColumns,
}: FileOptionsProps): ReactNode {
  const { t } = useTranslation();
  const { mapping, separator, columns, problems, sheetNames } = preview;
  const needsColumns = problems.some(({ code }) => code === 'missing_columns');
  const needsUnit = problems.some(({ code }) => code === 'ambiguous_unit');
  const headers = Object.values(mapping)
    .filter((index) => index >= 0)
    .map((index) => columns[index]?.header || t('imports.columnNumber', { number: index + 1 }));
  const summary = joinDetails(
    separator && t('imports.separatedBy', { separator: t(`imports.separators.${separator}`) }),
    headers.join(', '),
  );

  return (
    <>
      {sheetNames.length > 1 && (
        <ChoiceField
          label={t('imports.sheet')}
          options={sheetNames.map((label, index) => ({ value: String(index), label }))}
          value={String(preview.sheetIndex)}
          onChange={(value) => onChange({ ...omitColumns(options), sheetIndex: Number(value) })}
        />
      )}
      <RowCard
        title={t('imports.columns')}
        detail={needsColumns ? t('imports.chooseColumns') : summary}
        leading={<Disc icon={Columns3} tone="brand" />}
        isHighlighted={needsColumns}
        accessibilityLabel={t('imports.changeColumns')}
        onPress={onEditColumns}
      />
      {(preview.hasUnlabeledLengths || needsUnit || options.lengthUnit) && (
        <LengthUnitField
          label={t('imports.lengthUnit')}
          hint={mapping.casingDiameter >= 0 ? t('imports.unitHint') : undefined}
          value={options.lengthUnit ?? (needsUnit ? null : project.lengthUnit)}
          onChange={(lengthUnit) => onChange({ ...options, lengthUnit })}
        />
      )}
    </>
  );
}
