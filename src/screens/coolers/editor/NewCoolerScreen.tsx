import Package from 'lucide-react-native/icons/package';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createCooler } from '../../../commands/coolers/createCooler';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { SelectField } from '../../../components/fields/SelectField';
import { FallbackScreen } from '../../../components/navigation/FallbackScreen';
import { Header } from '../../../components/navigation/Header';
import { Screen } from '../../../components/navigation/Screen';
import type { ScreenProps } from '../../../components/navigation/types';
import { SectionTitle } from '../../../components/text/SectionTitle';
import { listActiveCoolers } from '../../../database/coolerLists';
import { listPackableProjects } from '../../../database/coolerPacking';
import { useAccount, useWorkspace } from '../../../store/hooks';
import { useDatabaseQuery } from '../../../store/useQuery';
import { CoolerStatusCard } from '../list/CoolerCard';
import { CoolerForm } from './CoolerForm';

export function NewCoolerScreen({ navigation, route }: ScreenProps<'NewCooler'>): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const account = useAccount();
  const query = useDatabaseQuery(listPackableProjects);
  const activeCoolers = useDatabaseQuery(listActiveCoolers, null).data ?? [];
  const [projectId, setProjectId] = useState(route.params.projectId);
  const title = t('coolers.pack');
  if (!query.data) return <FallbackScreen title={title} query={query} />;
  const project = query.data.find(({ id }) => id === projectId) ?? query.data[0];
  if (!project) {
    return (
      <Screen header={<Header title={title} />}>
        <EmptyState
          icon={Package}
          title={t('coolers.noProjectTitle')}
          message={t('coolers.noProjectMessage')}
        />
      </Screen>
    );
  }
  const openCoolers = activeCoolers.filter(
    ({ cooler }) =>
      cooler.status === 'open' &&
      cooler.custodianId === account.id &&
      cooler.projectId === project.id,
  );
  const showCooler = ({ id }: { id: string }): void =>
    navigation.replace('Cooler', { coolerId: id });
  return (
    <CoolerForm
      title={title}
      submitLabel={t('coolers.startPacking')}
      values={{
        name: t('coolers.defaultName', { number: project.coolerCount + 1 }),
        labId: project.labId ?? '',
      }}
      onSave={(values) => createCooler(workspace, { ...values, projectId: project.id })}
      onSaved={showCooler}
    >
      {openCoolers.length > 0 && (
        <>
          <SectionTitle title={t('coolers.continuePacking')} />
          {openCoolers.map((overview) => (
            <CoolerStatusCard
              key={overview.id}
              overview={overview}
              title={overview.cooler.name}
              onPress={() => showCooler(overview)}
            />
          ))}
          <SectionTitle title={t('coolers.startAnother')} />
        </>
      )}
      <SelectField
        label={t('coolers.project')}
        options={query.data.map(({ id, name }) => ({ value: id, label: name }))}
        value={project.id}
        onChange={setProjectId}
      />
    </CoolerForm>
  );
}
