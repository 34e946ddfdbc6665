import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { addFieldLocation } from '../../../commands/fieldwork/addFieldLocation';
import { updateVisit } from '../../../commands/fieldwork/updateVisit';
import { Button } from '../../../components/buttons/Button';
import { ChipRow } from '../../../components/cards/Chip';
import { ChoiceField } from '../../../components/fields/ChoiceField';
import { FormTextField } from '../../../components/fields/FormFields';
import { SelectField } from '../../../components/fields/SelectField';
import { Header } from '../../../components/navigation/Header';
import { Screen } from '../../../components/navigation/Screen';
import type { ScreenProps } from '../../../components/navigation/types';
import { useEditor } from '../../../components/navigation/useEditor';
import { GpsChip } from '../../../components/position/GpsChip';
import { usePosition } from '../../../components/position/usePosition';
import { AppText } from '../../../components/text/AppText';
import { SectionTitle } from '../../../components/text/SectionTitle';
import { listUnplannedLocations } from '../../../database/fieldworkEvents';
import { createTextSchema } from '../../../domain/fieldSchemas';
import type { Location } from '../../../domain/records';
import { terms } from '../../../i18n/en/common';
import { useWorkspace } from '../../../store/hooks';
import { useAsyncAction } from '../../../store/useAsyncAction';
import { useDatabaseQuery } from '../../../store/useQuery';

const LOCATION_TYPES = Object.keys(terms.locationType) as Location['type'][];
const schema = z.object({ name: createTextSchema(), type: z.enum(LOCATION_TYPES) });

export function AddLocationScreen({ navigation, route }: ScreenProps<'AddLocation'>): ReactNode {
  const { t } = useTranslation();
  const { eventId } = route.params;
  const workspace = useWorkspace();
  const position = usePosition();
  const { data: siteLocations = [] } = useDatabaseQuery(listUnplannedLocations, eventId);
  const form = useForm({
    resolver: standardSchemaResolver(schema),
    defaultValues: { name: '', type: 'well' as const },
  });
  const { control } = form;
  const { field: typeField } = useController({ control, name: 'type' });

  const openLocation = (locationId: string): void =>
    navigation.replace('LocationWork', { eventId, locationId });
  const { save, allowLeaving, dialog } = useEditor(form, {
    saveValues(values) {
      const stamp = position.readStamp();
      const { lat, lon } = stamp.isLowAccuracy ? { lat: null, lon: null } : stamp;
      return addFieldLocation(workspace, eventId, { ...values, lat, lon });
    },
    leaveEditor: (location: Location) => openLocation(location.id),
  });
  const addExisting = useAsyncAction(async (locationId: string) => {
    await updateVisit(workspace, { eventId, locationId }, {});
    allowLeaving();
    openLocation(locationId);
  });

  return (
    <Screen
      header={<Header title={t('fieldwork.newLocation.title')} />}
      actions={[addExisting, save]}
      footer={
        <Button
          label={t('fieldwork.newLocation.confirm')}
          isWide
          isBusy={save.isRunning}
          onPress={save.run}
        />
      }
    >
      {siteLocations.length > 0 && (
        <>
          <SelectField
            label={t('fieldwork.newLocation.existing')}
            options={siteLocations.map(({ id, name }) => ({ value: id, label: name }))}
            value={null}
            onChange={addExisting.run}
          />
          <SectionTitle title={t('fieldwork.newLocation.orNew')} />
        </>
      )}
      <FormTextField
        control={control}
        name="name"
        label={t('fieldwork.newLocation.name')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ChoiceField
        label={t('fieldwork.newLocation.type')}
        options={LOCATION_TYPES.map((value) => ({
          value,
          label: t(`terms.locationType.${value}`),
        }))}
        value={typeField.value}
        onChange={typeField.onChange}
      />
      <ChipRow className="mt-2">
        <GpsChip position={position} />
      </ChipRow>
      <AppText variant="detail" color="muted">
        {t(
          `fieldwork.newLocation.${position.stamp.isLowAccuracy ? 'positionMissing' : 'positionHint'}`,
        )}
      </AppText>
      {dialog}
    </Screen>
  );
}
