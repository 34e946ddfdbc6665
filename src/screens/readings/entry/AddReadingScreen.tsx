import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { ChipRow } from '../../../components/cards/Chip';
import { FormNumberField, FormTextField } from '../../../components/fields/FormFields';
import { SelectField } from '../../../components/fields/SelectField';
import { FallbackScreen } from '../../../components/navigation/FallbackScreen';
import { Header } from '../../../components/navigation/Header';
import { Screen } from '../../../components/navigation/Screen';
import type { ScreenProps } from '../../../components/navigation/types';
import { GpsChip } from '../../../components/position/GpsChip';
import { usePosition } from '../../../components/position/usePosition';
import type { Option } from '../../../components/sheets/PickerSheet';
import type { LocationReadings } from '../../../database/readings';
import {
  buildReadingDraftKey,
  readDraft,
  type ReadingDraft,
} from '../../../database/readingsDrafts';
import { parseDecimal } from '../../../domain/numbers';
import {
  getDisplayUnit,
  getParameterLabel,
  getParameterDisplayUnit,
  PARAMETER_KEYS,
} from '../../../domain/readings/parameters';
import {
  CUSTOM_PARAMETER,
  getInitialParameter,
  type ReadingFormInput,
  readingFormSchema,
  resolveParameter,
} from '../../../domain/readings/readingForm';
import { describeWaterElevation } from '../../../domain/readings/waterLevel';
import type { Reading } from '../../../domain/records';
import { joinDetails } from '../../../domain/text';
import { useAsyncAction } from '../../../store/useAsyncAction';
import { useDatabaseQuery } from '../../../store/useQuery';
import { RecentReadings } from '../list/RecentReadings';
import { SavedNotice } from '../list/SavedNotice';
import { useLocationReadings } from '../useLocationReadings';
import { useDraftWriter } from './useDraftWriter';
import { useEntrySaver } from './useEntrySaver';
import { usePreviousEventHint } from './usePreviousEventHint';

interface ReadingFormProps {
  records: LocationReadings;
  draftKey: string;
  draft: ReadingDraft;
}

function ReadingForm({ records, draftKey, draft }: ReadingFormProps): ReactNode {
  const { t } = useTranslation();
  const { location, project, visitKey } = records;
  const position = usePosition();
  const getPreviousEventHint = usePreviousEventHint(visitKey);
  const [savedReadings, setSavedReadings] = useState<Reading[]>([]);
  const emptyTexts = { customName: '', customUnit: '', value: '' };
  const { control, handleSubmit, setValue, subscribe } = useForm({
    resolver: standardSchemaResolver(readingFormSchema),
    defaultValues: { parameter: getInitialParameter(location), ...emptyTexts, ...draft.texts },
  });
  useDraftWriter(subscribe, draftKey);

  const { submitEntry, dialog } = useEntrySaver(records, position, (readings) => {
    setSavedReadings(readings);
    setValue('value', '');
  });
  const save = useAsyncAction(() => {
    setSavedReadings([]);
    return handleSubmit((output) => {
      const value = { ...resolveParameter(output, project.lengthUnit), value: output.value };
      return submitEntry({ values: [{ ...value, meterId: null }], draftKey });
    })();
  });

  const input = useWatch({ control }) as ReadingFormInput;
  const selection = resolveParameter(input, project.lengthUnit);
  const value = parseDecimal(input.value);
  const options: Option<ReadingFormInput['parameter']>[] = PARAMETER_KEYS.map((key) => ({
    value: key,
    label: getParameterLabel(key),
    detail: getParameterDisplayUnit(key, project.lengthUnit),
  }));
  return (
    <Screen
      header={<Header title={t('readings.add.title')} subtitle={location.name} />}
      footer={
        <Button label={t('readings.add.save')} isWide isBusy={save.isRunning} onPress={save.run} />
      }
      actions={[save]}
    >
      <ChipRow className="justify-center">
        <GpsChip position={position} />
      </ChipRow>
      <SelectField
        label={t('readings.add.parameter')}
        options={[...options, { value: CUSTOM_PARAMETER, label: t('readings.add.custom') }]}
        value={input.parameter}
        onChange={(parameter) => setValue('parameter', parameter)}
      />
      {input.parameter === CUSTOM_PARAMETER && (
        <>
          <FormTextField control={control} name="customName" label={t('readings.add.name')} />
          <FormTextField
            control={control}
            name="customUnit"
            label={t('readings.add.unit')}
            isOptional
            autoCapitalize="none"
            autoCorrect={false}
          />
        </>
      )}
      <FormNumberField
        control={control}
        name="value"
        label={t('readings.add.value')}
        unit={input.parameter === CUSTOM_PARAMETER ? undefined : getDisplayUnit(selection)}
        hint={joinDetails(
          getPreviousEventHint(selection.parameter),
          value !== null &&
            describeWaterElevation({ ...selection, value }, location, project.lengthUnit),
        )}
        onSubmitEditing={() => save.run()}
      />
      {input.value === '' && <SavedNotice readings={savedReadings} />}
      <RecentReadings records={records} />
      {dialog}
    </Screen>
  );
}

export function AddReadingScreen({ route }: ScreenProps<'AddReading'>): ReactNode {
  const { t } = useTranslation();
  const query = useLocationReadings(route.params);
  const draftKey = buildReadingDraftKey(route.params);
  const draftQuery = useDatabaseQuery(readDraft, draftKey);
  if (!query.data || !draftQuery.data)
    return (
      <FallbackScreen title={t('readings.add.title')} query={query.data ? draftQuery : query} />
    );
  return <ReadingForm records={query.data} draftKey={draftKey} draft={draftQuery.data} />;
}
