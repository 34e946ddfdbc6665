import Inbox from 'lucide-react-native/icons/inbox';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/feedback/EmptyState';
import { PillToggle } from '../../../components/fields/PillToggle';
import { Header } from '../../../components/navigation/Header';
import { ListScreen } from '../../../components/navigation/ListScreen';
import { TabHeader } from '../../../components/navigation/TabHeader';
import type { ScreenProps } from '../../../components/navigation/types';
import { useAppNavigation } from '../../../components/navigation/useAppNavigation';
import {
  countOpenReviewItems,
  listReviewItems,
  type ReviewFilter,
} from '../../../database/reviews';
import { useWorkspace } from '../../../store/hooks';
import { useDatabaseQuery } from '../../../store/useQuery';
import { ReviewCard } from './ReviewCard';

const PAGE_SIZE = 50;
const EMPTY_TEXTS = { open: 'allClear', resolved: 'noneResolved' } as const;

function ReviewList({
  header,
  projectId,
}: {
  header: ReactNode;
  projectId: string | null;
}): ReactNode {
  const { t } = useTranslation();
  const { sync } = useWorkspace();
  const { navigate } = useAppNavigation();
  const [state, setState] = useState<ReviewFilter['state']>('open');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useDatabaseQuery(listReviewItems, { projectId, state, limit });
  const count = useDatabaseQuery(countOpenReviewItems, projectId).data ?? 0;
  return (
    <ListScreen
      header={header}
      query={query}
      items={query.data}
      renderItem={(item) => (
        <ReviewCard item={item} onPress={() => navigate('ReviewItem', { reviewItemId: item.id })} />
      )}
      emptyState={
        <EmptyState
          icon={Inbox}
          title={t(`monitor.review.${EMPTY_TEXTS[state]}Title`)}
          message={t(`monitor.review.${EMPTY_TEXTS[state]}Message`)}
        />
      }
      onEndReached={() => query.data?.length === limit && setLimit(limit + PAGE_SIZE)}
      onRefresh={sync.syncNow}
    >
      <PillToggle<ReviewFilter['state']>
        options={[
          { value: 'open', label: t('monitor.review.open', { count }) },
          { value: 'resolved', label: t('monitor.review.resolved') },
        ]}
        value={state}
        onChange={setState}
      />
    </ListScreen>
  );
}

export function ReviewTab(): ReactNode {
  const { t } = useTranslation();
  const header = (
    <TabHeader title={t('monitor.review.title')} subtitle={t('monitor.review.allProjects')} />
  );
  return <ReviewList header={header} projectId={null} />;
}

export function ProjectReviewsScreen({ route }: ScreenProps<'ProjectReviews'>): ReactNode {
  const { t } = useTranslation();
  const header = (
    <Header title={t('monitor.review.title')} subtitle={t('monitor.review.thisProject')} />
  );
  return <ReviewList header={header} projectId={route.params.projectId} />;
}
