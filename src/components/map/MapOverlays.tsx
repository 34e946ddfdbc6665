import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { colors } from '../../constants/theme';
import { formatDistance, type LengthUnit, roundScaleDistance } from '../../domain/geometry';
import { getMetersPerPixel, type MapCamera } from '../../domain/map/viewport';
import { AppText } from '../text/AppText';

const MAX_SCALE_WIDTH = 96;

interface MapLegendProps {
  camera: MapCamera;
  lengthUnit: LengthUnit;
}

/** The scale bar and the attribution. */
export function MapLegend({ camera, lengthUnit }: MapLegendProps): ReactNode {
  const { t } = useTranslation();
  const metersPerPixel = getMetersPerPixel(camera);
  const distanceM = roundScaleDistance(MAX_SCALE_WIDTH * metersPerPixel, lengthUnit);
  const distance = formatDistance(distanceM, lengthUnit);
  return (
    <View
      className="absolute inset-x-3 bottom-1.5 flex-row items-end justify-between gap-2"
      style={{ pointerEvents: 'none' }}
    >
      <View accessible role="img" aria-label={t('map.scale', { distance })} className="bg-white/70">
        <AppText variant="caption" allowFontScaling={false} className="-mb-1 pl-1.5">
          {distance}
        </AppText>
        <View
          className="h-1.5 border-x border-b border-ink"
          style={{ width: distanceM / metersPerPixel }}
        />
      </View>
      <AppText
        variant="caption"
        color="muted"
        allowFontScaling={false}
        className="shrink rounded bg-white/80 px-1"
        style={{ fontSize: 9, lineHeight: 12 }}
      >
        {t('map.attribution')}
      </AppText>
    </View>
  );
}

interface MapButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
}

export function MapButton({ icon: Icon, label, onPress }: MapButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="h-target w-target items-center justify-center active:opacity-60"
    >
      <View className="h-9 w-9 items-center justify-center rounded-full bg-white shadow">
        <Icon size={18} color={colors.ink} />
      </View>
    </Pressable>
  );
}
