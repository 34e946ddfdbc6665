import Activity from 'lucide-react-native/icons/activity';
import FileUp from 'lucide-react-native/icons/file-up';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionTile } from '../../../components/cards/ActionTile';
import { useAppNavigation } from '../../../components/navigation/useAppNavigation';
import type { Project } from '../../../domain/records';

export function ProjectTiles({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const params = { projectId: project.id };
  return (
    <View className="flex-row gap-2">
      <ActionTile
        icon={Activity}
        label={t('projects.project.monitor')}
        onPress={() => navigation.navigate('Monitor', params)}
      />
      {!project.archived && (
        <ActionTile
          icon={FileUp}
          label={t('projects.project.import')}
          onPress={() => navigation.navigate('ImportLocations', params)}
        />
      )}
      <ActionTile
        icon={Share}
        label={t('projects.project.export')}
        onPress={() => navigation.navigate('Export', params)}
      />
    </View>
  );
}
