import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/feedback/Notice';
import { AppText } from '../../../components/text/AppText';
import type { CoolerDetails } from '../../../database/coolerPacking';
import { listSamples } from '../../../domain/coolers/overview';
import { listPackingWarnings } from '../../../domain/packingCheck';
import { useCurrentTime } from '../../../store/useCurrentTime';

interface PackingWarningsProps {
  details: CoolerDetails;
  temperatureC: number | null;
}

export function PackingWarnings({ details, temperatureC }: PackingWarningsProps): ReactNode {
  const { t } = useTranslation();
  const { bottles, unpackedBottles, printCountByCode } = details;
  const packedBottles = listSamples(bottles);
  const warnings = listPackingWarnings({
    packedBottles,
    sampleSets: bottles.flatMap((bottle) => bottle.sampleSet ?? []),
    unpackedSetNames: unpackedBottles.map(({ sampleSet, code }) => sampleSet?.name ?? code),
    unprintedCount: packedBottles.filter(({ code }) => !printCountByCode[code]).length,
    temperatureC,
    currentTime: useCurrentTime(),
  });
  if (warnings.length === 0) return null;
  return (
    <Notice tone="warning" title={t('coolers.check.title')}>
      {warnings.map((warning) => (
        <AppText key={warning} variant="detail" className="mt-1">
          {warning}
        </AppText>
      ))}
    </Notice>
  );
}
