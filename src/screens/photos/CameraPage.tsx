import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/buttons/IconButton';
import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { GpsChip } from '../../components/position/GpsChip';
import type { Position } from '../../components/position/usePosition';
import { colors } from '../../constants/theme';
import type { PhotoViewHandle } from '../../services/camera/Camera';
import { useServices } from '../../store/hooks';
import { useAsyncAction } from '../../store/useAsyncAction';

interface CameraPageProps {
  position: Position;
  /** The file at `uri` is deleted afterwards. The page shows the error when it rejects. */
  onCapture(uri: string): Promise<void>;
  onClose(): void;
}

/** Covers the screen and uses the camera while mounted. */
export function CameraPage({ position, onCapture, onClose }: CameraPageProps): ReactNode {
  const { t } = useTranslation();
  const { camera, files } = useServices();
  const { top, bottom } = useSafeAreaInsets();
  const viewRef = useRef<PhotoViewHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const capture = useAsyncAction(async () => {
    const uri = await viewRef.current?.takePhoto();
    if (uri) await onCapture(uri).finally(() => files.deleteFile(uri));
  });
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <StatusBar style="light" />
      <View className="flex-1 bg-panel" style={{ paddingTop: top, paddingBottom: bottom }}>
        <View className="flex-row items-center justify-between px-4 py-3">
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          <GpsChip position={position} />
        </View>
        <View className="flex-1 justify-end bg-action p-gutter">
          <camera.PhotoView ref={viewRef} onReady={() => setIsReady(true)} />
          <ErrorNotice source={capture} />
        </View>
        <Pressable
          role="button"
          aria-label={t('photos.shutter')}
          disabled={!isReady}
          onPress={() => capture.run()}
          className={`my-6 self-center rounded-full border-4 border-white p-1 active:opacity-70 ${isReady ? '' : 'opacity-40'}`}
        >
          <View className="h-16 w-16 items-center justify-center rounded-full bg-white">
            {capture.isRunning && <ActivityIndicator color={colors.brand} />}
          </View>
        </Pressable>
      </View>
    </Modal>
  );
}
