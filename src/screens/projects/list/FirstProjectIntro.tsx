import FolderPlus from 'lucide-react-native/icons/folder-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Illustration } from '../../../components/feedback/Illustration';
import { AppText } from '../../../components/text/AppText';

/** A compact empty state, which leaves room for the checklist on a small phone. */
export function FirstProjectIntro(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1 gap-1">
        <AppText variant="title" role="heading">
          {t('projects.list.emptyTitle')}
        </AppText>
        <AppText variant="detail" color="muted">
          {t('projects.list.emptyMessage')}
        </AppText>
      </View>
      <Illustration icon={FolderPlus} scale={0.6} />
    </View>
  );
}
