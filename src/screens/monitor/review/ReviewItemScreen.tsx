import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { resolveReviewItem } from '../../../commands/reviews/resolveReviewItem';
import { Button } from '../../../components/buttons/Button';
import { Notice } from '../../../components/feedback/Notice';
import { FallbackScreen } from '../../../components/navigation/FallbackScreen';
import { Header } from '../../../components/navigation/Header';
import { Screen } from '../../../components/navigation/Screen';
import type { ScreenProps } from '../../../components/navigation/types';
import { ReasonSheet } from '../../../components/sheets/ReasonSheet';
import { findReviewItem, type NamedReviewItem } from '../../../database/reviews';
import { useWorkspace } from '../../../store/hooks';
import { useDatabaseQuery } from '../../../store/useQuery';
import { DifferenceTable } from './DifferenceTable';
import { formatReviewTime } from './explainReviewItem';
import { RelatedRecords } from './RelatedRecords';
import { ReviewCard } from './ReviewCard';

function StatusNotice({ item }: { item: NamedReviewItem }): ReactNode {
  const { t } = useTranslation();
  if (item.resolvedAt === null) {
    return (
      <Notice
        title={t('monitor.review.nextStep')}
        message={t(`monitor.kind.${item.kind}.advice`)}
      />
    );
  }
  const time = formatReviewTime(item, item.resolvedAt);
  return item.resolvedBy === null ? (
    <Notice
      tone="success"
      title={t('monitor.review.cleared')}
      message={t('monitor.review.clearedMessage', { time })}
    />
  ) : (
    <Notice
      tone="success"
      title={item.resolutionNote}
      message={t('monitor.review.resolvedBy', { name: item.resolverName, time })}
    />
  );
}

export function ReviewItemScreen({ route }: ScreenProps<'ReviewItem'>): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [isResolving, setIsResolving] = useState(false);
  const query = useDatabaseQuery(findReviewItem, route.params.reviewItemId);
  const item = query.data;
  if (!item) return <FallbackScreen title={t('monitor.review.title')} query={query} />;
  return (
    <Screen
      header={<Header title={t('monitor.review.title')} />}
      footer={
        item.resolvedAt === null && (
          <Button
            icon={Check}
            label={t('monitor.review.resolve')}
            isWide
            onPress={() => setIsResolving(true)}
          />
        )
      }
    >
      <ReviewCard item={item} />
      {item.kind === 'plan_changed' && (
        <DifferenceTable
          differences={item.details.differences}
          lengthUnit={item.project?.lengthUnit}
        />
      )}
      <StatusNotice item={item} />
      <RelatedRecords item={item} />
      {isResolving && (
        <ReasonSheet
          title={t(`monitor.kind.${item.kind}.title`)}
          message={t('monitor.review.resolveMessage')}
          fieldLabel={t('monitor.review.note')}
          confirmLabel={t('monitor.review.resolveConfirm')}
          onSubmit={(note) => resolveReviewItem(workspace, item.id, note)}
          onClose={() => setIsResolving(false)}
        />
      )}
    </Screen>
  );
}
