import Clock from 'lucide-react-native/icons/clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Copy from 'lucide-react-native/icons/copy';
import FileDiff from 'lucide-react-native/icons/file-diff';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Split from 'lucide-react-native/icons/split';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/cards/Card';
import { Disc } from '../../../components/cards/Disc';
import { AppText } from '../../../components/text/AppText';
import type { NamedReviewItem } from '../../../database/reviews';
import { joinDetails } from '../../../domain/text';
import { explainReviewItem, formatReviewTime } from './explainReviewItem';

const KIND_STYLES = {
  item_refused: { icon: CloudAlert, tone: 'danger' },
  item_deferred: { icon: Hourglass, tone: 'warning' },
  item_id_reused: { icon: Copy, tone: 'warning' },
  clock_offset: { icon: Clock, tone: 'warning' },
  time_out_of_order: { icon: Clock, tone: 'warning' },
  plan_changed: { icon: FileDiff, tone: 'warning' },
  collected_twice: { icon: Copy, tone: 'warning' },
  duplicate_set_name: { icon: Copy, tone: 'warning' },
  custody_conflict: { icon: Split, tone: 'danger' },
  custody_gap: { icon: Unlink, tone: 'danger' },
  receipt_exception: { icon: FlaskConical, tone: 'danger' },
} as const;

interface ReviewCardProps {
  item: NamedReviewItem;
  /** A pressable card shortens the explanation. */
  onPress?(): void;
}

export function ReviewCard({ item, onPress }: ReviewCardProps): ReactNode {
  const { t } = useTranslation();
  const { icon, tone } = KIND_STYLES[item.kind];
  const locationName = 'locationName' in item.details && item.details.locationName;
  return (
    <Card onPress={onPress} className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <Disc icon={icon} tone={item.resolvedAt ? 'neutral' : tone} />
        <View className="flex-1">
          <AppText variant="strong">{t(`monitor.kind.${item.kind}.title`)}</AppText>
          <AppText variant="caption" color="muted">
            {joinDetails(locationName, item.project?.name, formatReviewTime(item, item.createdAt))}
          </AppText>
        </View>
      </View>
      <AppText variant={onPress ? 'detail' : 'body'} numberOfLines={onPress && 3}>
        {explainReviewItem(item)}
      </AppText>
    </Card>
  );
}
