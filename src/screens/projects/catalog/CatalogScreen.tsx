import BookOpenText from 'lucide-react-native/icons/book-open-text';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { RowCard } from '../../../components/cards/Row';
import { EmptyListText } from '../../../components/feedback/EmptyListText';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Notice } from '../../../components/feedback/Notice';
import { SearchField } from '../../../components/fields/SearchField';
import { Header } from '../../../components/navigation/Header';
import { ListScreen } from '../../../components/navigation/ListScreen';
import type { ScreenProps } from '../../../components/navigation/types';
import { listCatalog } from '../../../database/catalog';
import { describeAnalysis } from '../../../domain/planning/descriptions';
import { matchesSearch } from '../../../domain/text';
import { useDatabaseQuery } from '../../../store/useQuery';

export function CatalogScreen({ navigation }: ScreenProps<'Catalog'>): ReactNode {
  const { t } = useTranslation();
  const query = useDatabaseQuery(listCatalog);
  const [searchText, setSearchText] = useState('');
  return (
    <ListScreen
      header={<Header title={t('projects.catalog.title')} />}
      query={query}
      items={query.data?.filter((analysis) =>
        matchesSearch(searchText, analysis.name, describeAnalysis(analysis)),
      )}
      renderItem={(analysis) => (
        <RowCard
          title={analysis.name}
          detail={describeAnalysis(analysis)}
          onPress={() => navigation.navigate('AnalysisEditor', { analysis })}
        />
      )}
      emptyState={
        query.data?.length ? (
          <EmptyListText text={t('common.noMatches')} />
        ) : (
          <EmptyState
            icon={BookOpenText}
            title={t('projects.catalog.emptyTitle')}
            message={t('projects.catalog.emptyMessage')}
          />
        )
      }
      footer={
        <Button
          icon={Plus}
          isWide
          label={t('projects.catalog.newTitle')}
          onPress={() => navigation.navigate('AnalysisEditor', {})}
        />
      }
    >
      <Notice message={t('projects.catalog.confirmDefaults')} />
      <SearchField label={t('projects.catalog.search')} onSearch={setSearchText} />
    </ListScreen>
  );
}
