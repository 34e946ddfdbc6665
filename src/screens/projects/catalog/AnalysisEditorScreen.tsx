import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createAnalysis } from '../../../commands/catalog/createAnalysis';
import { updateAnalysis } from '../../../commands/catalog/updateAnalysis';
import { Button } from '../../../components/buttons/Button';
import { FormTextField } from '../../../components/fields/FormFields';
import { Header } from '../../../components/navigation/Header';
import { Screen } from '../../../components/navigation/Screen';
import type { ScreenProps } from '../../../components/navigation/types';
import { useEditor } from '../../../components/navigation/useEditor';
import { saveChangedFields } from '../../../domain/changedFields';
import { analysisSchema, formatBottleInput } from '../../../domain/planning/formSchemas';
import { buildCatalogLine, EMPTY_LINE } from '../../../domain/planning/lineTemplates';
import { useWorkspace } from '../../../store/hooks';
import { BottleFields } from '../shared/BottleFields';
import { DeleteButton } from '../shared/DeleteButton';

export function AnalysisEditorScreen({ route }: ScreenProps<'AnalysisEditor'>): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { analysis } = route.params;
  const form = useForm({
    resolver: standardSchemaResolver(analysisSchema),
    defaultValues: {
      name: analysis?.name ?? '',
      ...formatBottleInput(analysis ? buildCatalogLine([analysis]) : EMPTY_LINE),
    },
  });
  const editor = useEditor(form, {
    saveValues({ count, ...formValues }) {
      const values = { ...formValues, bottleCount: count };
      return analysis
        ? saveChangedFields(analysis, values, (changes) => updateAnalysis(workspace, changes))
        : createAnalysis(workspace, values);
    },
  });

  const deleteButton = analysis && (
    <DeleteButton
      label={t('projects.catalog.delete')}
      title={t('projects.catalog.deleteTitle', { name: analysis.name })}
      message={t('projects.catalog.deleteMessage')}
      onDelete={() =>
        updateAnalysis(workspace, { id: analysis.id, isDeleted: true }).then(editor.allowLeaving)
      }
    />
  );
  return (
    <Screen
      header={
        <Header
          title={t(`projects.catalog.${analysis ? 'edit' : 'new'}Title`)}
          action={deleteButton}
        />
      }
      actions={[editor.save]}
      footer={
        <Button
          label={t('projects.catalog.save')}
          isWide
          isBusy={editor.save.isRunning}
          onPress={editor.save.run}
        />
      }
    >
      <FormProvider {...form}>
        <FormTextField
          control={form.control}
          name="name"
          label={t('projects.catalog.name')}
          autoCorrect={false}
        />
        <BottleFields />
      </FormProvider>
      {editor.dialog}
    </Screen>
  );
}
