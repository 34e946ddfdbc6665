import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createProject } from '../../../commands/projects/createProject';
import { updateProject } from '../../../commands/projects/updateProject';
import { Button } from '../../../components/buttons/Button';
import { FormTextField } from '../../../components/fields/FormFields';
import { LengthUnitField } from '../../../components/fields/LengthUnitField';
import { SelectField } from '../../../components/fields/SelectField';
import { FallbackScreen } from '../../../components/navigation/FallbackScreen';
import { Header } from '../../../components/navigation/Header';
import { Screen } from '../../../components/navigation/Screen';
import type { ScreenProps } from '../../../components/navigation/types';
import { useAppNavigation } from '../../../components/navigation/useAppNavigation';
import { useEditor } from '../../../components/navigation/useEditor';
import { findProjectEditorData } from '../../../database/projects';
import { saveChangedFields } from '../../../domain/changedFields';
import { projectSchema } from '../../../domain/planning/formSchemas';
import { getCanonicalTimeZone, listTimeZoneOptions } from '../../../domain/planning/timeZones';
import type { Lab, Project } from '../../../domain/records';
import { getDeviceTimeZone } from '../../../domain/times';
import { useWorkspace } from '../../../store/hooks';
import { useDatabaseQuery } from '../../../store/useQuery';
import { getDefaultLabId, LabField } from '../../team/LabField';

function ProjectForm({ project, labs }: { project: Project | null; labs: Lab[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const [original] = useState(project);
  const form = useForm({
    resolver: standardSchemaResolver(projectSchema),
    defaultValues: original ?? {
      name: '',
      client: '',
      siteAddress: '',
      poNumber: '',
      labId: null,
      timeZone: getCanonicalTimeZone(getDeviceTimeZone()),
      lengthUnit: 'ft',
    },
  });
  const { control } = form;
  const lab = useController({ control, name: 'labId' }).field;
  const timeZone = useController({ control, name: 'timeZone' }).field;
  const lengthUnit = useController({ control, name: 'lengthUnit' }).field;
  const labId = lab.value ?? getDefaultLabId(labs);

  const editor = useEditor(form, {
    async saveValues(formValues) {
      const values = { ...formValues, labId };
      if (!original) return createProject(workspace, values);
      await saveChangedFields(original, values, (changes) => updateProject(workspace, changes));
      return null;
    },
    leaveEditor: (created) =>
      created ? navigation.replace('Project', { projectId: created.id }) : navigation.goBack(),
  });

  return (
    <Screen
      header={<Header title={t(`projects.projectEditor.${original ? 'edit' : 'new'}Title`)} />}
      actions={[editor.save]}
      footer={
        <Button
          label={t('projects.projectEditor.save')}
          isWide
          isBusy={editor.save.isRunning}
          onPress={editor.save.run}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('projects.projectEditor.name')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="client"
        label={t('projects.projectEditor.client')}
        autoCapitalize="words"
        isOptional
      />
      <FormTextField
        control={control}
        name="siteAddress"
        label={t('projects.projectEditor.siteAddress')}
        autoCapitalize="words"
        isOptional
      />
      <LabField
        label={t('projects.projectEditor.lab')}
        labs={labs}
        value={labId}
        onChange={lab.onChange}
      />
      <FormTextField
        control={control}
        name="poNumber"
        label={t('projects.projectEditor.poNumber')}
        autoCorrect={false}
        isOptional
      />
      <SelectField
        label={t('projects.projectEditor.timeZone')}
        hint={t('projects.projectEditor.timeZoneHint')}
        options={listTimeZoneOptions(timeZone.value)}
        value={timeZone.value}
        onChange={timeZone.onChange}
      />
      <LengthUnitField
        label={t('projects.projectEditor.lengthUnit')}
        hint={original ? t('projects.projectEditor.lengthUnitHint') : undefined}
        value={lengthUnit.value}
        onChange={lengthUnit.onChange}
      />
      {editor.dialog}
    </Screen>
  );
}

export function ProjectEditorScreen({ route }: ScreenProps<'ProjectEditor'>): ReactNode {
  const { t } = useTranslation();
  const query = useDatabaseQuery(findProjectEditorData, route.params.projectId ?? null);
  return query.data ? (
    <ProjectForm {...query.data} />
  ) : (
    <FallbackScreen title={t('projects.project.title')} query={query} />
  );
}
