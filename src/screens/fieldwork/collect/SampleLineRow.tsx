import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/buttons/Button';
import { Chip } from '../../../components/cards/Chip';
import { Row } from '../../../components/cards/Row';
import { useAppNavigation } from '../../../components/navigation/useAppNavigation';
import { LowAccuracyLabel } from '../../../components/position/LowAccuracyLabel';
import { AppText } from '../../../components/text/AppText';
import type { CollectionLine } from '../../../domain/fieldwork/collection';
import { getLineName } from '../../../domain/fieldwork/descriptions';
import type { SampleRow } from '../../../domain/fieldwork/sampleGroups';
import { describeHoldTime } from '../../../domain/planning/descriptions';
import type { Project } from '../../../domain/records';
import { joinDetails } from '../../../domain/text';
import { formatTime } from '../../../domain/times';

/** Longer hold times do not affect the field day. */
const MAX_SHOWN_HOLD_HOURS = 72;

interface SampleLineRowProps {
  row: SampleRow;
  project: Project;
  onCollect: ((lines: CollectionLine[]) => void) | null;
}

export function SampleLineRow({ row, project, onCollect }: SampleLineRowProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { samples, count, holdTimeHours } = row;
  const [firstSample] = samples;
  const remainingCount = count - samples.length;

  function getRowAction(): { trailing: ReactNode; onPress?(): void } {
    if (remainingCount > 0 && onCollect) {
      return {
        trailing: (
          <Button
            label={t('fieldwork.collect.button')}
            accessibilityLabel={t('fieldwork.collect.line', {
              name: getLineName(row, project.lengthUnit),
            })}
            onPress={() => onCollect([{ ...row, count: remainingCount }])}
          />
        ),
      };
    }
    if (!firstSample)
      return { trailing: <Chip icon={Ban} label={t('fieldwork.collect.notCollected')} /> };
    const time = formatTime(firstSample.collectedAt, project.timeZone);
    return {
      trailing: (
        <View className="items-center gap-0.5">
          <Chip tone="success" icon={Check} label={t('fieldwork.set.status.collected')} />
          <AppText variant="caption" color="muted">
            {time}
          </AppText>
        </View>
      ),
      onPress: () => navigate('SampleSet', { sampleSetId: firstSample.sampleSetId }),
    };
  }

  return (
    <Row
      title={row.analyses.join(', ')}
      detail={joinDetails(
        count > 1 ? `${count} × ${row.bottleType}` : row.bottleType,
        row.preservative,
        holdTimeHours !== null &&
          holdTimeHours <= MAX_SHOWN_HOLD_HOURS &&
          describeHoldTime(holdTimeHours),
        row.plannedSampleId === null && t('fieldwork.collect.unplanned'),
      )}
      {...getRowAction()}
    >
      {firstSample && remainingCount !== 0 && (
        <AppText variant="captionStrong" color="brand">
          {t('fieldwork.bottleProgress', { collectedCount: samples.length, count })}
        </AppText>
      )}
      {samples.some((sample) => sample.isLowAccuracy) && <LowAccuracyLabel />}
    </Row>
  );
}
