import { useIsFocused } from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { colors } from '../../constants/theme';
import { useServices } from '../../store/hooks';
import { Button } from '../buttons/Button';
import { ErrorNotice } from '../feedback/ErrorNotice';
import { usePermission } from '../permissions/usePermission';
import { AppText } from '../text/AppText';
import { useScanHandler } from './useScanHandler';
import { Viewfinder } from './Viewfinder';

interface ScannerProps {
  hint: string;
  /** It refuses `text` by throwing or rejecting, and the scanner shows the reason. */
  onScan(text: string): unknown;
}

function CameraDenied(): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  return (
    <ScrollView contentContainerClassName="grow items-center justify-center gap-3 p-gutter">
      <CameraOff size={40} color={colors.active} />
      <AppText variant="heading" color="white" role="heading" className="text-center">
        {t('custody.scanner.deniedTitle')}
      </AppText>
      <AppText variant="detail" color="line" className="text-center">
        {t('custody.scanner.deniedMessage')}
      </AppText>
      <Button variant="active" label={t('common.openSettings')} onPress={system.openSettings} />
    </ScrollView>
  );
}

/** Fills the free height of its parent, and uses the camera only while the screen is focused. */
export function Scanner({ hint, onScan }: ScannerProps): ReactNode {
  const { camera } = useServices();
  const { status } = usePermission(camera, { promptsOnFocus: true });
  const isFocused = useIsFocused();
  const handler = useScanHandler(onScan);
  return (
    <View className="min-h-[220px] flex-1 overflow-hidden rounded-tile bg-panel">
      <View className="absolute inset-0">
        {status === 'granted' && isFocused && (
          <Viewfinder hint={hint} onFrame={handler.handleFrame} />
        )}
        {status !== 'granted' && status !== null && <CameraDenied />}
      </View>
      <View className="z-20 px-3 pt-3">
        <ErrorNotice source={handler} />
      </View>
    </View>
  );
}
