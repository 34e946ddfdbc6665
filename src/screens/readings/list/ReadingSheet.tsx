import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { voidReadings } from '../../../commands/readings/voidReadings';
import { Button } from '../../../components/buttons/Button';
import { RowGroup } from '../../../components/cards/Card';
import { ChipRow } from '../../../components/cards/Chip';
import { Row } from '../../../components/cards/Row';
import { VoidChip } from '../../../components/cards/VoidChip';
import { useAppNavigation } from '../../../components/navigation/useAppNavigation';
import { PositionLine } from '../../../components/position/PositionLine';
import { ReasonSheet } from '../../../components/sheets/ReasonSheet';
import { Sheet } from '../../../components/sheets/Sheet';
import type { LocationReadings } from '../../../database/readings';
import { findRecord } from '../../../database/records';
import { describeMeasurement, summarizeMeasurements } from '../../../domain/readings/parameters';
import { PURGE_PARAMETERS } from '../../../domain/readings/purgeRows';
import { getGroupId } from '../../../domain/readings/readingGroups';
import type { Reading } from '../../../domain/records';
import { joinDetails } from '../../../domain/text';
import { formatDateTime } from '../../../domain/times';
import { useWorkspace } from '../../../store/hooks';
import { useDatabaseQuery } from '../../../store/useQuery';

const VOID_SUGGESTIONS = ['typingError', 'wrongLocation', 'meterFault'] as const;

function VoidSheet({ readings, onClose }: { readings: Reading[]; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const readingIds = readings.map((reading) => reading.id);
  return (
    <ReasonSheet
      title={t('readings.void.actionFor', { summary: summarizeMeasurements(readings) })}
      message={t('readings.void.message')}
      suggestions={VOID_SUGGESTIONS.map((key) => t(`readings.void.${key}`))}
      confirmLabel={t('readings.void.confirm', { count: readings.length })}
      isDestructive
      onSubmit={(reason) => voidReadings(workspace, readingIds, reason)}
      onClose={onClose}
    />
  );
}

interface ReadingSheetProps {
  records: LocationReadings;
  groupId: string;
  onClose(): void;
}

/** Shows a reading or a purge row, and voids it. */
export function ReadingSheet({ records, groupId, onClose }: ReadingSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [readingsToVoid, setReadingsToVoid] = useState<Reading[] | null>(null);
  const readings = records.readings.filter((reading) => getGroupId(reading) === groupId);
  const validReadings = readings.filter((reading) => !reading.voidReason);
  const [firstReading] = readings;
  const author = useDatabaseQuery(findRecord<'users'>, 'users', firstReading?.takenBy ?? null).data;
  if (!firstReading) return null;
  if (readingsToVoid)
    return <VoidSheet readings={readingsToVoid} onClose={() => setReadingsToVoid(null)} />;

  const { purgeRowId } = firstReading;
  const formatTakenAt = ({ takenAt }: Reading): string =>
    formatDateTime(takenAt, records.project.timeZone);
  const footer = purgeRowId !== null && validReadings.length > 0 && (
    <>
      <Button
        variant="secondary"
        label={t('readings.void.row')}
        isWide
        onPress={() => setReadingsToVoid(validReadings)}
      />
      {validReadings.length < PURGE_PARAMETERS.length && (
        <Button
          label={t('readings.row.complete')}
          isWide
          onPress={() => {
            onClose();
            navigation.navigate('PurgeRow', { ...records.visitKey, purgeRowId });
          }}
        />
      )}
    </>
  );
  return (
    <Sheet
      title={t(purgeRowId ? 'readings.row.title' : 'readings.list.reading')}
      footer={footer}
      onClose={onClose}
    >
      <PositionLine
        timeText={joinDetails(author?.displayName, formatTakenAt(firstReading))}
        position={firstReading}
      />
      <RowGroup>
        {readings.map((reading) => (
          <Row
            key={reading.id}
            title={describeMeasurement(reading)}
            detail={reading.meterId ?? t('readings.list.typed')}
            trailing={
              !reading.voidReason && (
                <Button
                  variant="link"
                  label={t('readings.void.action')}
                  accessibilityLabel={t('readings.void.actionFor', {
                    summary: describeMeasurement(reading),
                  })}
                  onPress={() => setReadingsToVoid([reading])}
                />
              )
            }
          >
            {reading.voidReason ? (
              <ChipRow className="mt-2">
                <VoidChip reason={reading.voidReason} />
              </ChipRow>
            ) : null}
            {reading.takenAt !== firstReading.takenAt && (
              <PositionLine timeText={formatTakenAt(reading)} position={reading} />
            )}
          </Row>
        ))}
      </RowGroup>
    </Sheet>
  );
}
