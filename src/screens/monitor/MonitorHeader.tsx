import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/buttons/IconButton';
import { Header } from '../../components/navigation/Header';
import { useAppNavigation } from '../../components/navigation/useAppNavigation';
import { AppText } from '../../components/text/AppText';
import type { MonitorSnapshot } from '../../database/monitor';
import type { Project } from '../../domain/records';
import type { QueryResult } from '../../store/useQuery';
import { describeAge, isRecent } from './describeAge';

interface MonitorHeaderProps {
  project: Project;
  query: QueryResult<MonitorSnapshot>;
  now: Date;
}

export function MonitorHeader({
  project,
  query: { data, error },
  now,
}: MonitorHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const isLive = data && !error && isRecent(data.fetchedAt, now);
  const subtitle = data && (
    <>
      <AppText variant="caption" color={isLive ? 'success' : 'warning'} aria-hidden>
        {'● '}
      </AppText>
      {t(isLive ? 'monitor.live' : 'monitor.notLive', { age: describeAge(data.fetchedAt, now) })}
    </>
  );
  const openExport = (): void =>
    navigate('Export', { projectId: project.id, eventId: data?.progress?.eventId });
  return (
    <Header
      title={project.name}
      subtitle={subtitle}
      action={<IconButton icon={Share} label={t('monitor.export')} onPress={openExport} />}
    />
  );
}
