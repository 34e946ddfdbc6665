import Package from 'lucide-react-native/icons/package';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { IconButton } from '../../../components/buttons/IconButton';
import { describeError } from '../../../components/feedback/describeError';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Notice } from '../../../components/feedback/Notice';
import { PillToggle } from '../../../components/fields/PillToggle';
import { FallbackScreen } from '../../../components/navigation/FallbackScreen';
import { Header } from '../../../components/navigation/Header';
import { ListScreen } from '../../../components/navigation/ListScreen';
import type { ScreenProps } from '../../../components/navigation/types';
import { AppText } from '../../../components/text/AppText';
import { findCustodyRecord } from '../../../database/coolerRecords';
import {
  type CustodyRecord,
  groupBottles,
  type SampleGroup,
} from '../../../domain/coolers/overview';
import { groupTimeline, type TimelineGroup } from '../../../domain/coolers/timelineGroups';
import { checkSeal } from '../../../domain/custody/checks';
import type { ScannedSeal } from '../../../domain/custody/qrCodes';
import { buildCustodyForm } from '../../../domain/documents/custodyForm';
import { sharePdf } from '../../../services/files/sharing';
import { useWorkspace } from '../../../store/hooks';
import { useAsyncAction } from '../../../store/useAsyncAction';
import { useDatabaseQuery } from '../../../store/useQuery';
import { SampleGroupCard } from '../../coolers/summary/SampleGroupCard';
import { BottleSummary } from './BottleSummary';
import { TimelineItem } from './TimelineItem';
import { VerificationSummary } from './VerificationSummary';

/** Returns why the scanned `seal` is not the cooler's valid seal, or null. */
function describeSealProblem(seal: ScannedSeal, { timeline }: CustodyRecord): string | null {
  try {
    checkSeal(seal, { coolerId: seal.coolerId, sealCode: null }, timeline);
    return null;
  } catch (error) {
    return describeError(error);
  }
}

export function CustodyScreen({ navigation, route }: ScreenProps<'Custody'>): ReactNode {
  const { t } = useTranslation();
  const { services, sync } = useWorkspace();
  const query = useDatabaseQuery(findCustodyRecord, route.params, services.crypto.hashText);
  const [view, setView] = useState<'timeline' | 'bottles'>('timeline');
  const [expandedIds, setExpandedIds] = useState<string[]>([]);
  const buildForm = (record: CustodyRecord): string =>
    buildCustodyForm(record, services.clock.getTime());
  const print = useAsyncAction((record: CustodyRecord) =>
    services.documentPrinter.printHtml(buildForm(record)),
  );
  const share = useAsyncAction((record: CustodyRecord) =>
    sharePdf(services, t('custody.form.fileName', { code: record.code }), buildForm(record)),
  );
  const record = query.data;
  if (!record) return <FallbackScreen title={t('custody.title')} query={query} />;
  const { overview, bottles, timeline, timeZone } = record;
  const items: (TimelineGroup | SampleGroup)[] =
    view === 'timeline' ? groupTimeline(timeline, timeZone, expandedIds) : groupBottles(bottles);
  const sealProblem = route.params.seal && describeSealProblem(route.params.seal, record);
  const emptyKey = timeline.length === 0 ? 'empty' : 'bottlesHidden';
  const coolerButton = overview && (
    <IconButton
      icon={Package}
      label={t('custody.showCooler')}
      onPress={() => navigation.navigate('Cooler', { coolerId: overview.id }, { pop: true })}
    />
  );
  const subtitle = (
    <AppText variant="codeSmall" color="muted">
      {record.code}
    </AppText>
  );
  return (
    <ListScreen
      header={<Header title={t('custody.title')} subtitle={subtitle} action={coolerButton} />}
      query={query}
      items={items}
      renderItem={(group, index) =>
        'events' in group ? (
          <TimelineItem
            group={group}
            record={record}
            isLast={index === items.length - 1}
            onExpand={() => setExpandedIds([...expandedIds, group.id])}
          />
        ) : (
          <SampleGroupCard group={group} timeZone={timeZone} showsHoldTime={!overview?.receipt} />
        )
      }
      emptyState={
        <EmptyState
          icon={Package}
          title={t(`custody.${emptyKey}Title`)}
          message={t(`custody.${emptyKey}Message`)}
        />
      }
      onRefresh={sync.syncNow}
      actions={[print, share]}
      footer={
        timeline.length > 0 && (
          <>
            <Button
              variant="secondary"
              icon={Printer}
              label={t('printing.print')}
              isWide
              isBusy={print.isRunning}
              onPress={() => print.run(record)}
            />
            <Button
              icon={Share}
              label={t('custody.exportPdf')}
              isWide
              isBusy={share.isRunning}
              onPress={() => share.run(record)}
            />
          </>
        )
      }
    >
      {sealProblem ? <Notice tone="danger" message={sealProblem} /> : null}
      {timeline.length > 0 && <VerificationSummary record={record} />}
      {record.subjectType === 'cooler' ? (
        <PillToggle
          options={[
            { value: 'timeline', label: t('custody.timeline') },
            {
              value: 'bottles',
              label: t('custody.bottles', { count: overview?.cooler.bottleCount }),
            },
          ]}
          value={view}
          onChange={(newView) => setView(newView)}
        />
      ) : (
        <BottleSummary record={record} />
      )}
    </ListScreen>
  );
}
