import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { colors } from '../../constants/theme';
import { MAX_ACCURACY_M } from '../../domain/position';
import { Button } from '../buttons/Button';
import { PermissionPage } from '../permissions/PermissionPage';
import { Sheet } from '../sheets/Sheet';
import { AppText } from '../text/AppText';
import { GpsChip } from './GpsChip';
import type { Position } from './usePosition';

interface PositionPromptProps {
  position: Position;
  onAcceptLowAccuracy(): void;
  onClose(): void;
}

export function PositionPrompt({
  position,
  onAcceptLowAccuracy,
  onClose,
}: PositionPromptProps): ReactNode {
  const { t } = useTranslation();
  const lowAccuracyOption = {
    label: t('position.recordLowAccuracy'),
    onPress: onAcceptLowAccuracy,
  };
  if (position.permission === 'approximate') {
    return (
      <PermissionPage
        icon={MapPinOff}
        title={t('position.approximateTitle')}
        message={t('position.approximateMessage')}
        fallback={lowAccuracyOption}
        onClose={onClose}
      />
    );
  }
  if (position.permission !== 'granted') {
    return (
      <PermissionPage
        icon={MapPinOff}
        title={t('position.deniedTitle')}
        message={t('position.deniedMessage')}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={t('position.waitTitle')}
      onClose={onClose}
      footer={<Button variant="secondary" isWide {...lowAccuracyOption} />}
    >
      <View className="items-center gap-4 py-3">
        <ActivityIndicator size="large" color={colors.brand} />
        <GpsChip position={position} />
      </View>
      <AppText color="muted" className="text-center">
        {t('position.waitMessage', { meters: MAX_ACCURACY_M })}
      </AppText>
    </Sheet>
  );
}
