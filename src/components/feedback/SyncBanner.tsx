import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { colors } from '../../constants/theme';
import { useAppSelector } from '../../store/hooks';
import { getSyncCondition } from '../../sync/syncStatus';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { AppText } from '../text/AppText';

const ICONS = {
  offline: CloudOff,
  retrying: CloudOff,
  expired: KeyRound,
  failed: TriangleAlert,
  syncing: RefreshCw,
};

interface SyncBannerProps {
  /** False hides a sync that is going well, which would shift the layout under the user's finger. */
  showsProgress: boolean;
}

export function SyncBanner({ showsProgress }: SyncBannerProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const condition = useAppSelector(({ sync }) => getSyncCondition(sync));
  const count = useAppSelector(({ sync }) => sync.pendingCount + sync.failedCount);
  if (condition === null || (condition === 'syncing' && !showsProgress)) return null;
  const Icon = ICONS[condition];
  const stateText = t(`sync.state.${condition}`);
  const countText = t('sync.itemCount', { count });
  // The other states have longer names, which would wrap on a small phone.
  const hasShortName = condition === 'offline' || condition === 'syncing';
  const detail = hasShortName ? countText : count > 0 && t('sync.shortItemCount', { count });
  return (
    <Pressable
      role="button"
      aria-label={`${stateText}, ${countText}`}
      hitSlop={6}
      onPress={() => navigation.navigate('Outbox')}
      className={`mx-gutter mb-1.5 min-h-9 flex-row items-center gap-2 rounded-full px-3.5 py-1 active:opacity-80 ${condition === 'failed' ? 'bg-danger' : 'bg-panel'}`}
    >
      <Icon size={18} color={colors.active} />
      <AppText variant="detail" color="white" className="flex-1">
        <AppText variant="label" color="white">
          {stateText}
        </AppText>
        {detail && ` · ${detail}`}
      </AppText>
      <ChevronRight size={18} color={colors.white} />
    </Pressable>
  );
}
