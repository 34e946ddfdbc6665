import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { LowAccuracyLabel } from '../../../components/position/LowAccuracyLabel';
import { AppText } from '../../../components/text/AppText';
import type { LocationReadings } from '../../../database/readings';
import { formatDecimal } from '../../../domain/numbers';
import {
  describeMeasurement,
  formatReadingValue,
  getParameterDisplayUnit,
} from '../../../domain/readings/parameters';
import { PURGE_PARAMETERS, type PurgeRow } from '../../../domain/readings/purgeRows';
import { formatInZone, getZoneAbbreviation } from '../../../domain/times';
import { ReadingSheet } from '../list/ReadingSheet';

// The time column does not scroll with the others, so both need the same fixed row height.
const ROW_CLASSES = 'h-header flex-row items-center';
const BODY_ROW_CLASSES = `${ROW_CLASSES} border-t border-line active:bg-field`;
const CELL_TEXT_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.3,
};

function HeaderCell({ label, unit }: { label: string; unit: string }): ReactNode {
  return (
    <View className="w-16 items-center">
      <AppText variant="captionStrong" {...CELL_TEXT_PROPS}>
        {label}
      </AppText>
      {unit ? (
        <AppText variant="caption" color="muted" {...CELL_TEXT_PROPS}>
          {unit}
        </AppText>
      ) : null}
    </View>
  );
}

function ValueCells({ row }: { row: PurgeRow }): ReactNode {
  const { t } = useTranslation();
  const texts = [
    ...PURGE_PARAMETERS.map((key) => row.readings[key] && formatReadingValue(row.readings[key])),
    row.purgedLiters === null ? undefined : formatDecimal(row.purgedLiters, 1),
  ];
  return texts.map((text, index) => (
    <AppText key={index} variant="detail" className="w-16 text-center" {...CELL_TEXT_PROPS}>
      {text ?? t('readings.missingValue')}
    </AppText>
  ));
}

export function PurgeTable({
  records,
  rows,
}: {
  records: LocationReadings;
  rows: PurgeRow[];
}): ReactNode {
  const { t } = useTranslation();
  const [openRowId, setOpenRowId] = useState<string | null>(null);
  const { lengthUnit, timeZone } = records.project;
  const formatRowTime = (row: PurgeRow): string => formatInZone(row.takenAt, timeZone, 'HH:mm');
  return (
    <>
      <View className="flex-row overflow-hidden rounded-card border border-line">
        <View className="border-r border-line">
          <View className={`${ROW_CLASSES} justify-center bg-field`}>
            <HeaderCell
              label={t('readings.purge.time')}
              unit={getZoneAbbreviation(rows[0]!.takenAt, timeZone)}
            />
          </View>
          {rows.map((row) => (
            <Pressable
              key={row.id}
              role="button"
              aria-label={t('readings.purge.rowAt', { time: formatRowTime(row) })}
              onPress={() => setOpenRowId(row.id)}
              className={`${BODY_ROW_CLASSES} justify-center px-2`}
            >
              <View className="items-center">
                <AppText variant="label" {...CELL_TEXT_PROPS}>
                  {formatRowTime(row)}
                </AppText>
                {Object.values(row.readings).some((reading) => reading.isLowAccuracy) && (
                  <LowAccuracyLabel {...CELL_TEXT_PROPS} />
                )}
              </View>
            </Pressable>
          ))}
        </View>
        <ScrollView horizontal>
          <View>
            <View className={`${ROW_CLASSES} bg-field`}>
              {PURGE_PARAMETERS.map((key) => (
                <HeaderCell
                  key={key}
                  label={t(`readings.column.${key}`)}
                  unit={getParameterDisplayUnit(key, lengthUnit)}
                />
              ))}
              <HeaderCell label={t('readings.purge.volume')} unit={t('readings.purge.liters')} />
            </View>
            {rows.map((row) => (
              <Pressable
                key={row.id}
                role="button"
                aria-label={Object.values(row.readings).map(describeMeasurement).join(', ')}
                onPress={() => setOpenRowId(row.id)}
                className={BODY_ROW_CLASSES}
              >
                <ValueCells row={row} />
              </Pressable>
            ))}
          </View>
        </ScrollView>
      </View>
      <AppText variant="caption" color="muted" className="text-center">
        {t('readings.purge.tableHint')}
      </AppText>
      {openRowId && (
        <ReadingSheet records={records} groupId={openRowId} onClose={() => setOpenRowId(null)} />
      )}
    </>
  );
}
