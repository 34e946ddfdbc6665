import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Gauge from 'lucide-react-native/icons/gauge';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Package from 'lucide-react-native/icons/package';
import TestTube from 'lucide-react-native/icons/test-tube';

import { describeMeasurement, summarizeMeasurements } from '../../domain/readings/parameters';
import type { Schemas } from '../../domain/records';
import { joinDetails } from '../../domain/text';
import { t } from '../../i18n';

export type FeedEntry = Schemas['FeedEntry'];

interface EntryDescription {
  icon: LucideIcon;
  title: string;
  detail: string;
}

const VISIT_ICONS = { open: NotebookPen, done: CircleCheck, not_sampled: CircleSlash };

function appendLocation(subject: string, location: string | null): string {
  return location === null ? subject : t('monitor.feed.atLocation', { subject, location });
}

function describeCollection(entry: Schemas['CollectionEntry']): EntryDescription {
  const { codes, locationName, userName, qcType, analyses, voidedCount } = entry;
  return {
    icon: TestTube,
    title: appendLocation(t('monitor.feed.collected', { count: codes.length }), locationName),
    detail: joinDetails(
      userName,
      qcType !== 'none' && t(`terms.qcType.${qcType}`),
      analyses.join(', '),
      voidedCount > 0 && t('monitor.feed.voided', { count: voidedCount }),
    ),
  };
}

function describeReadings(entry: Schemas['ReadingsEntry']): EntryDescription {
  const { measurements, purgeRowId, locationName, userName } = entry;
  const isPurgeRow = purgeRowId !== null;
  const subject = isPurgeRow ? t('monitor.feed.purgeRow') : summarizeMeasurements(measurements);
  return {
    icon: isPurgeRow ? ChartLine : Gauge,
    title: appendLocation(subject, locationName),
    detail: joinDetails(
      userName,
      measurements.some(({ source }) => source === 'bluetooth') && t('monitor.feed.bluetooth'),
      (isPurgeRow || measurements.length > 1) && measurements.map(describeMeasurement).join(', '),
    ),
  };
}

function describeCoolerEvent(entry: Schemas['CoolerEntry']): EntryDescription {
  const { type, coolerName, fromUserName: from, toUserName: to } = entry;
  return {
    icon: Package,
    title: t(`monitor.feed.cooler.${type}`, { cooler: coolerName }),
    detail: from && to ? t('monitor.feed.transfer', { from, to }) : (from ?? to ?? ''),
  };
}

export function describeEntry(entry: FeedEntry): EntryDescription {
  switch (entry.kind) {
    case 'collection':
      return describeCollection(entry);
    case 'readings':
      return describeReadings(entry);
    case 'cooler':
      return describeCoolerEvent(entry);
    case 'photo':
      return {
        icon: Camera,
        title: appendLocation(
          t('monitor.feed.photo'),
          entry.locationName ?? t('monitor.feed.site'),
        ),
        detail: joinDetails(entry.userName, entry.caption),
      };
    case 'visit':
      return {
        icon: VISIT_ICONS[entry.outcome],
        title: t(`monitor.feed.visit.${entry.outcome}`, { location: entry.locationName }),
        detail: joinDetails(entry.userName, entry.outcomeReason, entry.observations),
      };
  }
}
