import Ban from 'lucide-react-native/icons/ban';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import ChartLine from 'lucide-react-native/icons/chart-line';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '../../../components/cards/Chip';
import { Disc } from '../../../components/cards/Disc';
import { RowCard } from '../../../components/cards/Row';
import { VoidChip } from '../../../components/cards/VoidChip';
import { PositionLine } from '../../../components/position/PositionLine';
import { AppText } from '../../../components/text/AppText';
import type { LocationReadings } from '../../../database/readings';
import { describeMeasurement } from '../../../domain/readings/parameters';
import type { ReadingGroup } from '../../../domain/readings/readingGroups';
import { describeWaterElevation } from '../../../domain/readings/waterLevel';
import { formatDateTime } from '../../../domain/times';
import { ReadingSheet } from './ReadingSheet';

const ICONS = { manual: PencilLine, bluetooth: Bluetooth, purge: ChartLine };

interface ReadingCardProps {
  records: LocationReadings;
  group: ReadingGroup;
}

export function ReadingCard({ records, group: { id, readings } }: ReadingCardProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { location, project } = records;
  const [firstReading] = readings;
  const isPurgeRow = firstReading.purgeRowId !== null;
  const validReadings = readings.filter((reading) => !reading.voidReason);
  const isVoided = validReadings.length === 0;
  const summary = isPurgeRow
    ? t('readings.readingCount', { count: validReadings.length })
    : (describeWaterElevation(firstReading, location, project.lengthUnit) ?? firstReading.meterId);
  return (
    <>
      <RowCard
        title={isPurgeRow ? t('readings.row.title') : describeMeasurement(firstReading)}
        detail={formatDateTime(firstReading.takenAt, project.timeZone)}
        leading={
          <Disc
            icon={isVoided ? Ban : ICONS[isPurgeRow ? 'purge' : firstReading.source]}
            tone={isVoided ? 'danger' : 'brand'}
          />
        }
        onPress={() => setIsOpen(true)}
      >
        {summary && !isVoided ? <AppText variant="detail">{summary}</AppText> : null}
        <PositionLine position={firstReading} />
        {isVoided && (
          <ChipRow className="mt-2">
            <VoidChip reason={firstReading.voidReason} />
          </ChipRow>
        )}
      </RowCard>
      {isOpen && <ReadingSheet records={records} groupId={id} onClose={() => setIsOpen(false)} />}
    </>
  );
}
