import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '../../store/hooks';
import { IconButton } from '../buttons/IconButton';
import { AppText } from '../text/AppText';

const SCRIM_CLASSES = 'bg-action/50';
const CORNER_CLASSES = [
  '-left-1 -top-1 rounded-tl-lg border-l-[6px] border-t-[6px]',
  '-right-1 -top-1 rounded-tr-lg border-r-[6px] border-t-[6px]',
  '-bottom-1 -left-1 rounded-bl-lg border-b-[6px] border-l-[6px]',
  '-bottom-1 -right-1 rounded-br-lg border-b-[6px] border-r-[6px]',
];

interface ViewfinderProps {
  hint: string;
  onFrame(text: string): void;
}

export function Viewfinder({ hint, onFrame }: ViewfinderProps): ReactNode {
  const { t } = useTranslation();
  const { ScannerView } = useServices().camera;
  const [isTorchOn, setIsTorchOn] = useState(false);
  return (
    <>
      <ScannerView isTorchOn={isTorchOn} onScan={onFrame} />
      <View className={`min-h-4 grow ${SCRIM_CLASSES}`} />
      <View className="z-10 h-[220px] shrink flex-row">
        <View className={`flex-1 ${SCRIM_CLASSES}`} />
        <View className="z-10 w-[220px]">
          {CORNER_CLASSES.map((classes) => (
            <View key={classes} className={`absolute h-10 w-10 border-brand ${classes}`} />
          ))}
        </View>
        <View className={`flex-1 ${SCRIM_CLASSES}`} />
      </View>
      <View className={`grow justify-end p-3 ${SCRIM_CLASSES}`}>
        <View className="flex-row items-center gap-2">
          <View className="min-h-target flex-1 justify-center rounded-tile bg-white px-4 py-1">
            <AppText variant="label" className="text-center">
              {hint}
            </AppText>
          </View>
          <IconButton
            icon={isTorchOn ? FlashlightOff : Flashlight}
            label={t(isTorchOn ? 'custody.scanner.torchOff' : 'custody.scanner.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </View>
    </>
  );
}
