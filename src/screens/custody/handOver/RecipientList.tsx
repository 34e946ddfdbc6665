import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Truck from 'lucide-react-native/icons/truck';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Disc } from '../../../components/cards/Disc';
import { RowCard } from '../../../components/cards/Row';
import { EmptyListText } from '../../../components/feedback/EmptyListText';
import { SearchField } from '../../../components/fields/SearchField';
import { Header } from '../../../components/navigation/Header';
import { ListScreen } from '../../../components/navigation/ListScreen';
import { useAppNavigation } from '../../../components/navigation/useAppNavigation';
import { SectionTitle } from '../../../components/text/SectionTitle';
import { listRecipients } from '../../../database/coolerLists';
import type { CoolerOverview } from '../../../domain/coolers/overview';
import { getInitials, matchesSearch } from '../../../domain/text';
import { useAccount, useWorkspace } from '../../../store/hooks';
import { useDatabaseQuery } from '../../../store/useQuery';

const MIN_SEARCHABLE_USER_COUNT = 7;

export type Recipient = ({ userId: string } | { labId: string }) & { name: string };

interface RecipientListProps {
  overview: CoolerOverview;
  onSelect(recipient: Recipient): void;
}

export function RecipientList({
  overview: { cooler, labName },
  onSelect,
}: RecipientListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const account = useAccount();
  const { sync } = useWorkspace();
  const query = useDatabaseQuery(listRecipients);
  const [searchText, setSearchText] = useState('');
  const users = query.data?.filter((user) => user.role !== 'lab' && user.id !== account.id);
  return (
    <ListScreen
      header={<Header title={t('custody.handOver.title')} subtitle={cooler.name} />}
      query={query}
      onRefresh={sync.syncNow}
      items={users?.filter((user) => matchesSearch(searchText, user.displayName))}
      renderItem={({ id, displayName, role }) => (
        <RowCard
          title={displayName}
          accessibilityLabel={displayName}
          detail={t(`terms.role.${role}`)}
          leading={<Disc text={getInitials(displayName)} />}
          onPress={() => onSelect({ userId: id, name: displayName })}
        />
      )}
      emptyState={
        <EmptyListText text={t(searchText ? 'common.noMatches' : 'custody.handOver.noPeople')} />
      }
    >
      <RowCard
        title={labName}
        accessibilityLabel={labName}
        detail={t('custody.handOver.labDetail')}
        leading={<Disc icon={FlaskConical} tone="brand" />}
        onPress={() => onSelect({ labId: cooler.labId, name: labName })}
      />
      <RowCard
        title={t('custody.shipping.title')}
        accessibilityLabel={t('custody.shipping.title')}
        detail={t('custody.handOver.carrierDetail')}
        leading={<Disc icon={Truck} tone="brand" />}
        onPress={() => navigation.replace('ShipCooler', { cooler, labName })}
      />
      <SectionTitle title={t('custody.handOver.people')} />
      {users && users.length >= MIN_SEARCHABLE_USER_COUNT && (
        <SearchField label={t('common.search')} onSearch={setSearchText} />
      )}
    </ListScreen>
  );
}
