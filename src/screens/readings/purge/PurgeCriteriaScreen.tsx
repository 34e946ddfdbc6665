import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { updateProject } from '../../../commands/projects/updateProject';
import { Button } from '../../../components/buttons/Button';
import { FallbackScreen } from '../../../components/navigation/FallbackScreen';
import { Header } from '../../../components/navigation/Header';
import { Screen } from '../../../components/navigation/Screen';
import type { ScreenProps } from '../../../components/navigation/types';
import { useEditor } from '../../../components/navigation/useEditor';
import { AppText } from '../../../components/text/AppText';
import { findRecord } from '../../../database/records';
import {
  buildCriteriaForm,
  criteriaFormSchema,
  listUsedCriteria,
} from '../../../domain/readings/criteriaForm';
import { getParameterLabel, getParameterUnit } from '../../../domain/readings/parameters';
import { DEFAULT_PURGE_CRITERIA, getPurgeCriteria } from '../../../domain/readings/stabilization';
import type { Project } from '../../../domain/records';
import { useWorkspace } from '../../../store/hooks';
import { useDatabaseQuery } from '../../../store/useQuery';
import { CriterionCard } from './CriterionCard';

function CriteriaForm({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const defaultValues = buildCriteriaForm(getPurgeCriteria(project));
  const form = useForm({
    resolver: standardSchemaResolver(criteriaFormSchema),
    defaultValues,
  });
  const { save, dialog } = useEditor(form, {
    saveValues: (values) =>
      updateProject(workspace, { id: project.id, purgeCriteria: listUsedCriteria(values) }),
  });

  const footer = (
    <>
      <Button
        variant="secondary"
        label={t('readings.criteria.restore')}
        onPress={() =>
          form.reset(buildCriteriaForm(DEFAULT_PURGE_CRITERIA), { keepDefaultValues: true })
        }
      />
      <Button label={t('common.save')} isWide isBusy={save.isRunning} onPress={save.run} />
    </>
  );
  return (
    <Screen
      header={<Header title={t('readings.criteria.title')} subtitle={project.name} />}
      footer={footer}
      actions={[save]}
    >
      <AppText variant="detail" color="muted">
        {t('readings.criteria.introduction')}
      </AppText>
      {defaultValues.criteria.map(({ parameter }, index) => (
        <CriterionCard
          key={parameter}
          control={form.control}
          index={index}
          label={getParameterLabel(parameter)}
          unit={getParameterUnit(parameter, project.lengthUnit)}
        />
      ))}
      {dialog}
    </Screen>
  );
}

export function PurgeCriteriaScreen({ route }: ScreenProps<'PurgeCriteria'>): ReactNode {
  const { t } = useTranslation();
  const query = useDatabaseQuery(findRecord<'projects'>, 'projects', route.params.projectId);
  if (!query.data) return <FallbackScreen title={t('readings.criteria.title')} query={query} />;
  return <CriteriaForm project={query.data} />;
}
