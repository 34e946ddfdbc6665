import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { type ReactNode, useMemo, useState } from 'react';
import { FormProvider, useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createLocation } from '../../../commands/locations/createLocation';
import { deleteLocation } from '../../../commands/locations/deleteLocation';
import { updateLocation } from '../../../commands/locations/updateLocation';
import { Button } from '../../../components/buttons/Button';
import { FormTextField } from '../../../components/fields/FormFields';
import { SelectField } from '../../../components/fields/SelectField';
import { FallbackScreen } from '../../../components/navigation/FallbackScreen';
import { Header } from '../../../components/navigation/Header';
import { Screen } from '../../../components/navigation/Screen';
import type { ScreenProps } from '../../../components/navigation/types';
import { useEditor } from '../../../components/navigation/useEditor';
import { findSite, type Site } from '../../../database/projects';
import { saveChangedFields } from '../../../domain/changedFields';
import { formatLocationInput, locationSchema } from '../../../domain/planning/formSchemas';
import { deriveShortCode } from '../../../domain/planning/shortCodes';
import type { Location } from '../../../domain/records';
import { useWorkspace } from '../../../store/hooks';
import { useDatabaseQuery } from '../../../store/useQuery';
import { DeleteButton } from '../shared/DeleteButton';
import { PositionFields } from './PositionFields';
import { WellFields } from './WellFields';

const LOCATION_TYPES = ['well', 'soil_boring', 'surface_water', 'outfall', 'air', 'other'] as const;
const WELL_FIELD_NAMES = [
  'casingElevation',
  'casingDiameter',
  'wellDepth',
  'screenTop',
  'screenBottom',
];

function LocationForm({
  site,
  location,
}: {
  site: Site;
  location: Location | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { project } = site;
  const [original] = useState(location);
  const otherLocations = useMemo(
    () => site.locations.filter((other) => other.id !== original?.id),
    [original, site],
  );
  const form = useForm({
    resolver: standardSchemaResolver(locationSchema),
    defaultValues: formatLocationInput(original ?? {}),
  });
  const {
    control,
    formState: { errors },
  } = form;
  const typeField = useController({ control, name: 'type' }).field;
  const name = useWatch({ control, name: 'name' });
  const derivedCode = deriveShortCode(
    name,
    new Set(otherLocations.map((other) => other.shortCode)),
  );

  const editor = useEditor(form, {
    async saveValues(formValues) {
      const values = { ...formValues, shortCode: formValues.shortCode || derivedCode };
      await (original
        ? saveChangedFields(original, values, (changes) => updateLocation(workspace, changes))
        : createLocation(workspace, { ...values, projectId: project.id }));
    },
  });

  const deleteButton = original && (
    <DeleteButton
      label={t('projects.locationEditor.delete')}
      title={t('projects.locationEditor.deleteTitle', { name: original.name })}
      message={t('projects.locationEditor.deleteMessage')}
      onDelete={() => deleteLocation(workspace, original.id).then(editor.allowLeaving)}
    />
  );
  const showsWellFields =
    typeField.value === 'well' || WELL_FIELD_NAMES.some((fieldName) => fieldName in errors);
  return (
    <Screen
      header={
        <Header
          title={t(`projects.locationEditor.${original ? 'edit' : 'new'}Title`)}
          subtitle={project.name}
          action={deleteButton}
        />
      }
      actions={[editor.save]}
      footer={
        <Button
          label={t('projects.locationEditor.save')}
          isWide
          isBusy={editor.save.isRunning}
          onPress={editor.save.run}
        />
      }
    >
      <FormProvider {...form}>
        <FormTextField
          control={control}
          name="name"
          label={t('projects.locationEditor.name')}
          placeholder={t('projects.locationEditor.namePlaceholder')}
          autoCorrect={false}
        />
        <SelectField
          label={t('projects.locationEditor.type')}
          options={LOCATION_TYPES.map((value) => ({
            value,
            label: t(`terms.locationType.${value}`),
          }))}
          value={typeField.value}
          onChange={typeField.onChange}
        />
        <PositionFields project={project} locations={otherLocations} />
        <FormTextField
          control={control}
          name="shortCode"
          label={t('projects.locationEditor.shortCode')}
          hint={t('projects.locationEditor.shortCodeHint')}
          placeholder={name && derivedCode}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="notes"
          label={t('projects.locationEditor.notes')}
          placeholder={t('projects.locationEditor.notesPlaceholder')}
          multiline
          isOptional
        />
        {showsWellFields && <WellFields lengthUnit={project.lengthUnit} />}
      </FormProvider>
      {editor.dialog}
    </Screen>
  );
}

export function LocationEditorScreen({ route }: ScreenProps<'LocationEditor'>): ReactNode {
  const { t } = useTranslation();
  const { projectId, locationId } = route.params;
  const query = useDatabaseQuery(findSite, projectId);
  const location = query.data?.locations.find(({ id }) => id === locationId);
  if (query.data && (location || !locationId))
    return <LocationForm site={query.data} location={location} />;
  return (
    <FallbackScreen
      title={t('projects.locationEditor.title')}
      query={query.data ? { ...query, data: null } : query}
    />
  );
}
