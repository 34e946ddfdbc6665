import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/buttons/Button';
import { RowGroup } from '../../../components/cards/Card';
import { CheckRow } from '../../../components/fields/CheckRow';
import { PickerSheet } from '../../../components/sheets/PickerSheet';
import { SectionTitle } from '../../../components/text/SectionTitle';
import type { SampleSources } from '../../../database/fieldworkLocations';
import { describeLine } from '../../../domain/planning/descriptions';
import { buildCatalogLine } from '../../../domain/planning/lineTemplates';
import { listAnalysisOptions } from '../../projects/eventEditor/pickerOptions';
import { CustomLineSheet } from './CustomLineSheet';
import type { LineSelection } from './useLineSelection';

interface LineChooserProps {
  sources: SampleSources;
  selection: LineSelection;
}

export function LineChooser({
  sources: { catalog, project },
  selection,
}: LineChooserProps): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'catalog' | 'custom' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <SectionTitle title={t('fieldwork.newSample.analyses')} />
      {selection.options.length > 0 && (
        <RowGroup>
          {selection.options.map(({ key, line, isSelected }) => (
            <CheckRow
              key={key}
              label={line.analyses.join(', ')}
              detail={describeLine(line, project.lengthUnit)}
              isChecked={isSelected}
              onChange={(isChecked) => selection.setSelected(key, isChecked)}
            />
          ))}
        </RowGroup>
      )}
      <View className="flex-row gap-2.5">
        {(['catalog', 'custom'] as const).map((sheet) => (
          <Button
            key={sheet}
            variant="secondary"
            label={t(`fieldwork.newSample.${sheet}`)}
            isWide
            onPress={() => setOpenSheet(sheet)}
          />
        ))}
      </View>
      {openSheet === 'catalog' && (
        <PickerSheet
          title={t('fieldwork.newSample.catalog')}
          options={listAnalysisOptions(catalog)}
          values={[]}
          onChange={([id]) =>
            selection.addLine(buildCatalogLine([catalog.find((entry) => entry.id === id)!]))
          }
          onClose={closeSheet}
        />
      )}
      {openSheet === 'custom' && <CustomLineSheet onAdd={selection.addLine} onClose={closeSheet} />}
    </>
  );
}
