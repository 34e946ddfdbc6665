import { useFocusEffect } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Table from 'lucide-react-native/icons/table';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { capturePurgeValues } from '../../../commands/readings/capturePurgeValues';
import { Button } from '../../../components/buttons/Button';
import { IconButton } from '../../../components/buttons/IconButton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Notice } from '../../../components/feedback/Notice';
import { FallbackScreen } from '../../../components/navigation/FallbackScreen';
import { Header } from '../../../components/navigation/Header';
import { Screen } from '../../../components/navigation/Screen';
import type { ScreenProps } from '../../../components/navigation/types';
import { SectionTitle } from '../../../components/text/SectionTitle';
import { hasPurgeDraft } from '../../../database/readingsDrafts';
import { isChannelStable } from '../../../domain/meters/channels';
import {
  describePurgeTotals,
  groupPurgeRows,
  isPurgeParameter,
} from '../../../domain/readings/purgeRows';
import { assessStabilization, getPurgeCriteria } from '../../../domain/readings/stabilization';
import { MANAGER_ROLES } from '../../../domain/roles';
import { joinDetails } from '../../../domain/text';
import { isMeterConnected } from '../../../services/meter/MeterLink';
import { useAccount, useWorkspace } from '../../../store/hooks';
import { useAsyncAction } from '../../../store/useAsyncAction';
import { useDatabaseQuery } from '../../../store/useQuery';
import { LiveReadout } from '../meter/LiveReadout';
import { useMeterState } from '../meter/useMeter';
import { MeterBar } from '../MeterBar';
import { useLocationReadings } from '../useLocationReadings';
import { NextRowChip } from './NextRowChip';
import { PurgeTable } from './PurgeTable';
import { PurgeTrends } from './PurgeTrends';

export function PurgeLogScreen({ navigation, route }: ScreenProps<'PurgeLog'>): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const isManager = MANAGER_ROLES.includes(useAccount().role);
  const query = useLocationReadings(route.params);
  const { data: hasDraft, refetch: refetchDraft } = useDatabaseQuery(hasPurgeDraft, route.params);
  const meterState = useMeterState();
  const [showsTable, setShowsTable] = useState(false);
  // Draft writes do not invalidate queries.
  useFocusEffect(useCallback(() => void refetchDraft(), [refetchDraft]));

  const openRowForm = (): void => navigation.navigate('PurgeRow', route.params);
  const capture = useAsyncAction(() =>
    capturePurgeValues(workspace, route.params).then(openRowForm),
  );

  const records = query.data;
  if (!records) return <FallbackScreen title={t('readings.purge.title')} query={query} />;
  const rows = groupPurgeRows(records.readings);
  const lastRow = rows.at(-1);
  const trends = assessStabilization(rows, getPurgeCriteria(records.project));
  const stableCount = trends.filter((trend) => trend.isStable).length;
  const isStable = stableCount === trends.length;
  const isConnected = isMeterConnected(meterState);
  const channels = meterState.channels.filter((channel) => isPurgeParameter(channel.parameter));

  const viewButton = lastRow && (
    <IconButton
      icon={showsTable ? ChartLine : Table}
      label={t(showsTable ? 'readings.purge.showTrends' : 'readings.purge.showTable')}
      onPress={() => setShowsTable(!showsTable)}
    />
  );
  const footer = (
    <>
      <Button
        variant={isConnected ? 'secondary' : 'primary'}
        label={t('readings.purge.typeValues')}
        isWide={!isConnected}
        onPress={openRowForm}
      />
      {isConnected && (
        <Button
          label={t('meters.capture')}
          isWide
          isDisabled={!channels.some(isChannelStable)}
          onPress={capture.run}
        />
      )}
    </>
  );
  const subtitle = joinDetails(records.location.name, lastRow && describePurgeTotals(lastRow));
  return (
    <Screen
      header={<Header title={t('readings.purge.title')} subtitle={subtitle} action={viewButton} />}
      footer={footer}
      actions={[capture]}
      onRefresh={workspace.sync.syncNow}
    >
      {isConnected ? (
        <LiveReadout state={meterState} channel={channels[0] ?? meterState.channels[0]} />
      ) : (
        !showsTable && <MeterBar {...records.visitKey} isPairingOnly />
      )}
      {hasDraft && (
        <Notice
          tone="warning"
          title={t('readings.purge.draftTitle')}
          trailing={<Button variant="link" label={t('common.continue')} onPress={openRowForm} />}
        />
      )}
      {lastRow ? (
        <>
          {isStable && <Notice tone="success" title={t('readings.purge.stableTitle')} />}
          <SectionTitle
            title={t('readings.purge.stableCount', { count: stableCount, total: trends.length })}
            trailing={!isStable && <NextRowChip lastRowTime={lastRow.takenAt} />}
          />
          {showsTable ? (
            <PurgeTable records={records} rows={rows} />
          ) : (
            <PurgeTrends records={records} trends={trends} />
          )}
        </>
      ) : (
        <EmptyState
          icon={ChartLine}
          title={t('readings.purge.emptyTitle')}
          message={t('readings.purge.emptyMessage')}
        />
      )}
      {isManager && (
        <Button
          variant="link"
          label={t('readings.criteria.edit')}
          onPress={() => navigation.navigate('PurgeCriteria', { projectId: records.project.id })}
        />
      )}
    </Screen>
  );
}
