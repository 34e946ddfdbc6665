import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { FallbackScreen } from '../../components/navigation/FallbackScreen';
import { Header } from '../../components/navigation/Header';
import { Screen } from '../../components/navigation/Screen';
import type { ScreenProps } from '../../components/navigation/types';
import { findDefaultPrinter, listPrinters } from '../../database/printers';
import { useDatabaseQuery } from '../../store/useQuery';
import { PrinterCard } from './PrinterCard';

export function PrintersScreen({ navigation }: ScreenProps<'Printers'>): ReactNode {
  const { t } = useTranslation();
  const query = useDatabaseQuery(listPrinters);
  const { data: defaultPrinter } = useDatabaseQuery(findDefaultPrinter);
  const title = t('printing.printersTitle');
  if (!query.data) return <FallbackScreen title={title} query={query} />;
  return (
    <Screen
      header={<Header title={title} />}
      footer={
        <Button
          isWide
          icon={Plus}
          label={t('printing.addPrinter')}
          onPress={() => navigation.navigate('PrinterEditor', {})}
        />
      }
    >
      {query.data.length === 0 && (
        <EmptyState
          icon={Printer}
          title={t('printing.emptyTitle')}
          message={t('printing.emptyMessage')}
        />
      )}
      {query.data.map((printer) => (
        <PrinterCard
          key={printer.id}
          printer={printer}
          isDefault={printer.id === defaultPrinter?.id}
          onEdit={() => navigation.navigate('PrinterEditor', { printer })}
        />
      ))}
    </Screen>
  );
}
