import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Droplet from 'lucide-react-native/icons/droplet';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/cards/Chip';
import { Disc } from '../../../components/cards/Disc';
import { RowCard } from '../../../components/cards/Row';
import { useAppNavigation } from '../../../components/navigation/useAppNavigation';
import { describeBottleCounts } from '../../../domain/fieldwork/descriptions';
import { joinDetails } from '../../../domain/text';
import type { WorkItem } from './workItems';

const STATUS_CHIPS = {
  in_progress: { tone: 'brand', icon: Droplet },
  done: { tone: 'success', icon: Check },
  not_sampled: { tone: 'warning', icon: Ban },
} as const;

interface WorkItemCardProps {
  eventId: string;
  item: WorkItem;
  distanceText?: string | null;
  isNext?: boolean;
}

export function WorkItemCard({
  eventId,
  item,
  distanceText,
  isNext,
}: WorkItemCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { location, status, qcType } = item;
  const title = location?.name ?? t('fieldwork.blanks.title');
  const detail = joinDetails(
    distanceText,
    status !== 'not_sampled' && describeBottleCounts(item),
    item.visit?.outcomeReason,
  );
  const qcLabel = t(
    qcType === 'field_duplicate' ? 'fieldwork.event.duplicate' : 'terms.qcType.ms_msd',
  );
  const chip =
    status === 'pending'
      ? location && qcType && { label: qcLabel }
      : { ...STATUS_CHIPS[status], label: t(`fieldwork.status.${status}`) };
  return (
    <RowCard
      isHighlighted={isNext}
      title={title}
      detail={detail}
      accessibilityLabel={`${title}, ${joinDetails(chip?.label, detail)}`}
      leading={
        <Disc
          icon={location ? undefined : FlaskConical}
          text={String(item.ordinal).padStart(2, '0')}
          tone={isNext ? 'brand' : 'neutral'}
          isSolid={isNext}
        />
      }
      trailing={chip && <Chip {...chip} />}
      onPress={() =>
        location
          ? navigation.navigate('LocationWork', { eventId, locationId: location.id })
          : navigation.navigate('Blanks', { eventId })
      }
    />
  );
}
