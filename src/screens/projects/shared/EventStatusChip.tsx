import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/cards/Chip';
import type { SamplingEvent } from '../../../domain/records';

const STATUS_STYLES = {
  draft: { tone: 'neutral', icon: Pencil },
  published: { tone: 'brand', icon: Send },
  in_progress: { tone: 'active', icon: Play },
  completed: { tone: 'success', icon: Check },
  cancelled: { tone: 'danger', icon: Ban },
} as const;

export function EventStatusChip({ status }: Pick<SamplingEvent, 'status'>): ReactNode {
  const { t } = useTranslation();
  return <Chip label={t(`terms.eventStatus.${status}`)} {...STATUS_STYLES[status]} />;
}
