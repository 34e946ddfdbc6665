import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '../../../components/buttons/Button';
import { Chip, ChipRow } from '../../../components/cards/Chip';
import { FormNumberField } from '../../../components/fields/FormFields';
import type { NumberFieldProps } from '../../../components/fields/NumberField';
import { Header } from '../../../components/navigation/Header';
import { Screen } from '../../../components/navigation/Screen';
import { useAppNavigation } from '../../../components/navigation/useAppNavigation';
import { GpsChip } from '../../../components/position/GpsChip';
import { usePosition } from '../../../components/position/usePosition';
import type { LocationReadings } from '../../../database/readings';
import type { ReadingDraft } from '../../../database/readingsDrafts';
import { parseDecimal } from '../../../domain/numbers';
import {
  formatReadingValue,
  getParameterDisplayUnit,
  getParameterLabel,
  PARAMETERS,
} from '../../../domain/readings/parameters';
import {
  findCapturedValue,
  listPurgeRowValues,
  purgeRowFormSchema,
} from '../../../domain/readings/purgeRowForm';
import {
  groupPurgeRows,
  PURGE_PARAMETERS,
  type PurgeParameter,
} from '../../../domain/readings/purgeRows';
import { formatTime } from '../../../domain/times';
import { useServices } from '../../../store/hooks';
import { useAsyncAction } from '../../../store/useAsyncAction';
import { DiscardDraftButton } from './DiscardDraftButton';
import { useDraftWriter } from './useDraftWriter';
import { useEntrySaver } from './useEntrySaver';
import { usePreviousEventHint } from './usePreviousEventHint';

/** Above it, a half-width field clips its value beside the unit. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.15;

interface PurgeRowFormProps {
  records: LocationReadings;
  /** A stored row, whose missing values the form adds. */
  purgeRowId: string | undefined;
  draftKey: string;
  draft: ReadingDraft;
}

export function PurgeRowForm({
  records,
  purgeRowId,
  draftKey,
  draft,
}: PurgeRowFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { lengthUnit, timeZone } = records.project;
  const position = usePosition();
  const hasTwoColumns = useWindowDimensions().fontScale <= MAX_TWO_COLUMN_FONT_SCALE;
  const getPreviousEventHint = usePreviousEventHint(records.visitKey);
  const [id] = useState(useServices().crypto.createUuid);
  // Snapshots, so that the save does not change the form while the screen closes.
  const [capture] = useState(draft.capture);
  const [rows] = useState(() => groupPurgeRows(records.readings));
  const storedRow = rows.find((row) => row.id === purgeRowId);
  const rowIndex = storedRow ? rows.indexOf(storedRow) : rows.length;
  const parameters = PURGE_PARAMETERS.filter((parameter) => !storedRow?.readings[parameter]);
  const capturedValues = capture?.values ?? [];

  const { control, handleSubmit, setFocus, subscribe } = useForm({
    resolver: standardSchemaResolver(purgeRowFormSchema),
    defaultValues: Object.fromEntries(parameters.map((key) => [key, draft.texts[key] ?? ''])),
  });
  useDraftWriter(subscribe, draftKey, capture);
  const texts = useWatch({ control });
  const [firstBlankParameter] = useState(() => parameters.find((parameter) => !texts[parameter]));

  const { submitEntry, dialog } = useEntrySaver(records, position, () => navigation.goBack());
  const save = useAsyncAction(() =>
    handleSubmit((numbers) => {
      const values = listPurgeRowValues(numbers, capturedValues, lengthUnit);
      const takenAt = values.some((value) => value.meterId) ? capture?.takenAt : undefined;
      return submitEntry({ id, purgeRowId: purgeRowId ?? id, values, takenAt, draftKey });
    })(),
  );

  function getHint(parameter: PurgeParameter): string | undefined {
    if (findCapturedValue(capturedValues, parameter, parseDecimal(texts[parameter] ?? '')))
      return t('readings.row.fromMeter');
    const reading = rows[rowIndex - 1]?.readings[parameter];
    if (!reading) return getPreviousEventHint(parameter);
    return t('readings.row.previousRow', { value: formatReadingValue(reading) });
  }

  // A half-width field has no room for both the unit and the ± key.
  function getLabelProps(parameter: PurgeParameter): NumberFieldProps {
    const label = getParameterLabel(parameter);
    const unit = getParameterDisplayUnit(parameter, lengthUnit);
    return PARAMETERS[parameter].plausibleRange[0] < 0
      ? { label: t('readings.row.labelWithUnit', { label, unit }) }
      : { label, unit, isUnsigned: true };
  }

  const header = (
    <Header
      title={t('readings.row.numberedTitle', { number: rowIndex + 1 })}
      subtitle={records.location.name}
      action={Object.values(texts).some(Boolean) && <DiscardDraftButton draftKey={draftKey} />}
    />
  );
  return (
    <Screen
      header={header}
      footer={
        <Button label={t('readings.row.save')} isWide isBusy={save.isRunning} onPress={save.run} />
      }
      actions={[save]}
    >
      <ChipRow className="justify-center">
        <GpsChip position={position} />
        {capture && (
          <Chip
            tone="active"
            icon={Bluetooth}
            label={t('readings.row.captured', { time: formatTime(capture.takenAt, timeZone) })}
          />
        )}
      </ChipRow>
      <View className="flex-row flex-wrap gap-x-2.5 gap-y-3">
        {parameters.map((parameter, index) => {
          const nextParameter = parameters[index + 1];
          return (
            <View key={parameter} className={hasTwoColumns ? 'w-[45%] grow' : 'w-full'}>
              <FormNumberField
                control={control}
                name={parameter}
                {...getLabelProps(parameter)}
                hint={getHint(parameter)}
                autoFocus={parameter === firstBlankParameter}
                returnKeyType={nextParameter ? 'next' : 'done'}
                submitBehavior="submit"
                onSubmitEditing={() => (nextParameter ? setFocus(nextParameter) : save.run())}
              />
            </View>
          );
        })}
      </View>
      {dialog}
    </Screen>
  );
}
