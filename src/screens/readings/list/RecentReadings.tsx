import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { Notice } from '../../../components/feedback/Notice';
import { useAppNavigation } from '../../../components/navigation/useAppNavigation';
import { SectionTitle } from '../../../components/text/SectionTitle';
import type { LocationReadings } from '../../../database/readings';
import { summarizeMeasurements } from '../../../domain/readings/parameters';
import { listReadingGroups } from '../../../domain/readings/readingGroups';
import type { Reading } from '../../../domain/records';
import { ReadingCard } from './ReadingCard';

const RECENT_GROUP_COUNT = 3;

export function SavedNotice({ readings }: { readings: Reading[] }): ReactNode {
  const { t } = useTranslation();
  if (readings.length === 0) return null;
  const summary = summarizeMeasurements(readings);
  return <Notice tone="success" title={t('readings.saved', { summary })} />;
}

export function RecentReadings({ records }: { records: LocationReadings }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const groups = listReadingGroups(records.readings).slice(0, RECENT_GROUP_COUNT);
  if (groups.length === 0) return null;
  const openList = (): void => navigation.navigate('Readings', records.visitKey, { pop: true });
  return (
    <>
      <SectionTitle
        title={t('readings.list.recent')}
        trailing={<Button variant="link" label={t('readings.list.showAll')} onPress={openList} />}
      />
      {groups.map((group) => (
        <ReadingCard key={group.id} records={records} group={group} />
      ))}
    </>
  );
}
