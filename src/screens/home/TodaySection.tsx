import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Handshake from 'lucide-react-native/icons/handshake';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionTile } from '../../components/cards/ActionTile';
import { Notice } from '../../components/feedback/Notice';
import { useAppNavigation } from '../../components/navigation/useAppNavigation';
import { SectionTitle } from '../../components/text/SectionTitle';
import type { AgendaEntry } from '../../database/fieldworkAgenda';
import { PrinterBar } from '../printing/PrinterBar';
import { TodayCard } from './TodayCard';

export function TodaySection({ entries }: { entries: AgendaEntry[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const cards = entries.flatMap(({ progress, ...entry }) =>
    progress ? <TodayCard key={entry.event.id} {...entry} progress={progress} /> : [],
  );
  return (
    <>
      <SectionTitle title={t('home.section.today')} />
      {cards.length > 0 ? (
        cards
      ) : (
        <Notice
          icon={CalendarCheck}
          title={t('home.emptyTitle')}
          message={t('home.nothingToday')}
        />
      )}
      <PrinterBar />
      <View className="flex-row gap-3">
        <ActionTile
          icon={PackagePlus}
          label={t('coolers.pack')}
          onPress={() => navigation.navigate('NewCooler', {})}
        />
        <ActionTile
          icon={Handshake}
          label={t('home.handOver')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Coolers' })}
        />
      </View>
    </>
  );
}
