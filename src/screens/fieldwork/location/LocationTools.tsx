import Camera from 'lucide-react-native/icons/camera';
import ChartLine from 'lucide-react-native/icons/chart-line';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionTile } from '../../../components/cards/ActionTile';
import { useAppNavigation } from '../../../components/navigation/useAppNavigation';
import type { VisitKey } from '../../../database/readings';
import { MeterBar } from '../../readings/MeterBar';

interface LocationToolsProps {
  visitKey: VisitKey;
  photoCount: number;
}

export function LocationTools({ visitKey, photoCount }: LocationToolsProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <>
      <MeterBar {...visitKey} />
      <View className="flex-row gap-2">
        <ActionTile
          icon={PencilLine}
          label={t('readings.add.title')}
          onPress={() => navigate('AddReading', visitKey)}
        />
        <ActionTile
          icon={ChartLine}
          label={t('readings.purge.title')}
          onPress={() => navigate('PurgeLog', visitKey)}
        />
        <ActionTile
          icon={Camera}
          label={t('fieldwork.location.photos', { count: photoCount })}
          onPress={() => navigate('Photos', visitKey)}
        />
      </View>
    </>
  );
}
