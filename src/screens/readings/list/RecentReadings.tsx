import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { useAppNavigation } from '../../../components/navigation/useAppNavigation';
import { SectionTitle } from '../../../components/text/SectionTitle';
import type { LocationReadings } from '../../../database/readings';
import { listReadingGroups } from '../../../domain/readings/readingGroups';
import { ReadingCard } from './ReadingCard';

const RECENT_GROUP_COUNT = 3;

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
