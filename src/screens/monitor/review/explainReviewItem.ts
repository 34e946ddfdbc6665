import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { describeErrorCode } from '../../../components/feedback/describeError';
import type { NamedReviewItem } from '../../../database/reviews';
import { formatDecimal } from '../../../domain/numbers';
import type { Schemas } from '../../../domain/records';
import { formatDateTime, getDeviceTimeZone } from '../../../domain/times';
import { t } from '../../../i18n';

type Sentences = (string | false | null)[];

export function formatReviewTime({ project }: NamedReviewItem, time: string): string {
  return formatDateTime(time, project?.timeZone ?? getDeviceTimeZone());
}

function getActionTitle(action: string | null): string {
  return t(`actions.${action}`, { defaultValue: t('monitor.review.someItem') });
}

function explainPlanChange(details: Schemas['PlanChangedDetails'], name: string): Sentences {
  const { bottleCount, readingCount, photoCount, visitCount } = details;
  const records = [
    bottleCount > 0 && t('terms.bottleCount', { count: bottleCount }),
    readingCount > 0 && t('readings.readingCount', { count: readingCount }),
    photoCount > 0 && t('monitor.review.photoCount', { count: photoCount }),
    visitCount > 0 && t('monitor.review.visitCount', { count: visitCount }),
  ];
  return [
    t(`monitor.kind.plan_changed.${details.cause}`, { name }),
    t('monitor.review.kept', { records: records.filter(Boolean).join(', ') }),
  ];
}

function explainGap(details: Schemas['CustodyGapDetails']): Sentences {
  const { receiverName: receiver, coolerName: cooler, custodianName: name } = details;
  return [
    t('monitor.kind.custody_gap.message', { receiver, cooler }),
    name && t('monitor.kind.custody_gap.custodian', { name }),
    !details.isSealScanned && t('monitor.kind.custody_gap.sealNotScanned'),
  ];
}

function explainReceipt(details: Schemas['ReceiptExceptionDetails']): Sentences {
  const { receiverName: receiver, coolerName: cooler, note } = details;
  const temperature = formatDecimal(details.temperatureC);
  const key = 'monitor.kind.receipt_exception';
  return [
    t(`${key}.message`, { receiver, cooler, temperature }),
    details.isTooWarm && t(`${key}.tooWarm`),
    !details.isIcePresent && t(`${key}.noIce`),
    !details.isSealIntact && t(`${key}.sealBroken`),
    ...details.rejectedSamples.map(({ code, reason }) => t(`${key}.${reason}`, { code })),
    note && t(`${key}.note`, { note }),
  ];
}

function listSentences(item: NamedReviewItem): Sentences {
  const name = item.userName ?? t('monitor.review.someone');
  const { kind, details } = item;
  switch (kind) {
    case 'item_refused':
      return [
        t(`monitor.kind.${kind}.message`, { name, item: getActionTitle(details.action) }),
        t(`monitor.kind.${kind}.reason`, { reason: describeErrorCode(details.errorCode) }),
      ];
    case 'item_deferred':
      return [t(`monitor.kind.${kind}.message`, { name, item: getActionTitle(details.action) })];
    case 'item_id_reused':
      return [t(`monitor.kind.${kind}.message`, { name })];
    case 'clock_offset': {
      const duration = formatDistanceStrict(0, details.offsetSeconds * 1000);
      const direction = details.offsetSeconds > 0 ? 'ahead' : 'behind';
      return [
        t(`monitor.kind.${kind}.${direction}`, { name, duration, device: details.deviceName }),
      ];
    }
    case 'time_out_of_order':
      return [
        t(`monitor.kind.${kind}.message`, {
          name: details.userName,
          cooler: details.coolerName,
          time: formatReviewTime(item, details.deviceTime),
          previousTime: formatReviewTime(item, details.previousTime),
        }),
      ];
    case 'plan_changed':
      return explainPlanChange(details, name);
    case 'collected_twice': {
      const names = details.collectorNames.join(', ');
      return [t(`monitor.kind.${kind}.message`, { names, analyses: details.analyses.join(', ') })];
    }
    case 'duplicate_set_name':
      return [
        t(`monitor.kind.${kind}.message`, {
          count: details.sampleSets.length,
          setName: details.name,
        }),
      ];
    case 'custody_conflict': {
      const values = { names: details.userNames.join(', '), codes: details.codes.join(', ') };
      return [
        t(`monitor.kind.${kind}.${details.cause}`, { ...values, cooler: details.coolerName }),
      ];
    }
    case 'custody_gap':
      return explainGap(details);
    case 'receipt_exception':
      return explainReceipt(details);
  }
}

/** Says what happened, in the words that a project manager reads. */
export function explainReviewItem(item: NamedReviewItem): string {
  return listSentences(item).filter(Boolean).join(' ');
}
