import Droplets from 'lucide-react-native/icons/droplets';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import TestTubes from 'lucide-react-native/icons/test-tubes';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { type DataFileKind, shareDataFile } from '../../commands/exports/shareDataFile';
import { shareFieldReport } from '../../commands/exports/shareFieldReport';
import { Disc } from '../../components/cards/Disc';
import { RowCard } from '../../components/cards/Row';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { SelectField } from '../../components/fields/SelectField';
import { FallbackScreen } from '../../components/navigation/FallbackScreen';
import { Header } from '../../components/navigation/Header';
import { Screen } from '../../components/navigation/Screen';
import type { ScreenProps } from '../../components/navigation/types';
import { AppText } from '../../components/text/AppText';
import { SectionTitle } from '../../components/text/SectionTitle';
import { colors } from '../../constants/theme';
import { type ExportChoices, findExportChoices } from '../../database/exportChoices';
import { formatEventDates } from '../../domain/planning/descriptions';
import { useAppSelector, useWorkspace } from '../../store/hooks';
import { useAsyncAction } from '../../store/useAsyncAction';
import { useDatabaseQuery } from '../../store/useQuery';
import { NewEventButton } from '../projects/shared/NewEventButton';

type ExportKind = DataFileKind | 'report';

const FORMATS = [
  { kind: 'report', icon: FileText },
  { kind: 'workbook', icon: FileSpreadsheet },
  { kind: 'equis', icon: TestTubes },
  { kind: 'wqx', icon: Droplets },
] as const;

function ExportForm({ project, events, eventId }: ExportChoices & { eventId?: string }): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const isOnline = useAppSelector((state) => state.sync.isOnline);
  const [scopeId, setScopeId] = useState(eventId ?? project.id);
  const [activeKind, setActiveKind] = useState<ExportKind | null>(null);
  const scope = { project, event: events.find((event) => event.id === scopeId) ?? null };
  const share = useAsyncAction((kind: ExportKind) => {
    setActiveKind(kind);
    return kind === 'report'
      ? shareFieldReport(workspace, scope)
      : shareDataFile(workspace, scope, kind);
  });
  const header = <Header title={t('exports.title')} subtitle={project.name} />;
  if (events.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={Share}
          title={t('exports.emptyTitle')}
          message={t('exports.emptyMessage')}
        >
          <NewEventButton project={project} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen header={header} actions={[share]}>
      {!isOnline && <Notice tone="warning" message={t('exports.offline')} />}
      <SelectField
        label={t('exports.scope')}
        options={[
          { value: project.id, label: t('exports.wholeProject') },
          ...events.map((event) => ({
            value: event.id,
            label: event.name,
            detail: formatEventDates(event),
          })),
        ]}
        value={(scope.event ?? project).id}
        onChange={setScopeId}
      />
      <SectionTitle title={t('exports.format')} />
      {FORMATS.map(({ kind, icon }) => (
        <RowCard
          key={kind}
          title={t(`exports.kind.${kind}.title`)}
          detail={t(`exports.kind.${kind}.detail`)}
          leading={<Disc icon={icon} tone="brand" />}
          trailing={
            share.isRunning && kind === activeKind ? (
              <ActivityIndicator color={colors.brand} aria-label={t('exports.preparing')} />
            ) : (
              <Share size={20} color={colors.ink} />
            )
          }
          accessibilityLabel={t('exports.share', { title: t(`exports.kind.${kind}.title`) })}
          onPress={() => share.run(kind)}
        />
      ))}
      <AppText variant="detail" color="muted">
        {t('exports.note')}
      </AppText>
    </Screen>
  );
}

export function ExportScreen({ route }: ScreenProps<'Export'>): ReactNode {
  const { t } = useTranslation();
  const query = useDatabaseQuery(findExportChoices, route.params.projectId);
  if (!query.data) return <FallbackScreen title={t('exports.title')} query={query} />;
  return <ExportForm {...query.data} eventId={route.params.eventId} />;
}
