import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../../components/cards/Chip';
import { HoldTimeChip } from '../../../components/cards/HoldTimeChip';
import { RowCard } from '../../../components/cards/Row';
import { describeBottleProblem, describeContainer } from '../../../domain/coolers/descriptions';
import type { CustodyRecord } from '../../../domain/coolers/overview';
import { getHoldDeadline } from '../../../domain/holdTimes';
import { joinDetails } from '../../../domain/text';

export function BottleSummary({
  record: { bottles, overview },
}: {
  record: CustodyRecord;
}): ReactNode {
  const { t } = useTranslation();
  const [bottle] = bottles;
  if (!bottle?.sample) return null;
  const problem = describeBottleProblem(bottle);
  const status = overview
    ? joinDetails(overview.cooler.name, t(`coolers.status.${overview.cooler.status}`))
    : t('custody.notPacked');
  return (
    <RowCard
      title={bottle.sampleSet?.name ?? bottle.code}
      isCode
      detail={describeContainer(bottle.sample)}
    >
      <ChipRow className="mt-2">
        <Chip tone={problem ? 'danger' : 'brand'} label={problem ?? status} />
        {!overview?.receipt && <HoldTimeChip deadline={getHoldDeadline(bottle.sample)} />}
      </ChipRow>
    </RowCard>
  );
}
