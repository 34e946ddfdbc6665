import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Droplet from 'lucide-react-native/icons/droplet';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type ColorName, colors } from '../../constants/theme';
import {
  getNameWidth,
  type MapPin,
  NAME_HEIGHT,
  type NamePlacement,
  PIN_SIZE,
  type PinStatus,
} from '../../domain/map/pinLayout';
import { AppText } from '../text/AppText';

interface PinStyle {
  fill: ColorName;
  border: ColorName;
  /** The color of a dot, which is too small for a light fill. */
  dot: ColorName;
  icon?: LucideIcon;
}

const PIN_STYLES: Record<PinStatus | 'plain', PinStyle> = {
  plain: { fill: 'brand', border: 'white', dot: 'brand' },
  pending: { fill: 'white', border: 'muted', dot: 'outline' },
  in_progress: { fill: 'active', border: 'white', dot: 'ink', icon: Droplet },
  done: { fill: 'success', border: 'white', dot: 'success', icon: Check },
  not_sampled: { fill: 'warning', border: 'white', dot: 'warning', icon: Ban },
};
/** The padding opposite the name keeps the pin in the center of the view. */
const NAME_STYLES = {
  below: { paddingTop: NAME_HEIGHT },
  above: { paddingBottom: NAME_HEIGHT, flexDirection: 'column-reverse' },
} as const;
const PICKED_ICON_SIZE = 40;

export function getDotColor({ status }: MapPin): string {
  return colors[PIN_STYLES[status ?? 'plain'].dot];
}

interface PinMarkerProps {
  pin: MapPin;
  namePlacement: NamePlacement;
  /** The map reports touches; this handles a screen reader's activation. */
  onActivate?(): void;
}

export function PinMarker({
  pin: { name, status },
  namePlacement,
  onActivate,
}: PinMarkerProps): ReactNode {
  const { t } = useTranslation();
  const { fill, border, icon: Icon } = PIN_STYLES[status ?? 'plain'];
  const hasName = namePlacement !== 'hidden';
  return (
    <View
      accessible
      role={onActivate ? 'button' : 'img'}
      aria-label={
        status
          ? t('map.pinWithStatus', { name, status: t(`map.status.${status}`) })
          : t('map.pin', { name })
      }
      accessibilityActions={onActivate && [{ name: 'activate' }]}
      onAccessibilityAction={onActivate}
      className="items-center"
      style={hasName ? { width: getNameWidth(name), ...NAME_STYLES[namePlacement] } : undefined}
    >
      <View
        className="items-center justify-center rounded-full border-2 shadow"
        style={{
          width: PIN_SIZE,
          height: PIN_SIZE,
          backgroundColor: colors[fill],
          borderColor: colors[border],
        }}
      >
        {Icon && (
          <Icon size={13} strokeWidth={3} color={fill === 'active' ? colors.ink : colors.white} />
        )}
      </View>
      {hasName && (
        <AppText
          variant="captionStrong"
          numberOfLines={1}
          allowFontScaling={false}
          className="max-w-full rounded bg-white/70 px-0.5"
          style={{ lineHeight: NAME_HEIGHT }}
        >
          {name}
        </AppText>
      )}
    </View>
  );
}

export function OwnPositionMarker(): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('map.ownPosition')}
      className="h-10 w-10 items-center justify-center rounded-full bg-info/25"
    >
      <View className="h-4 w-4 rounded-full border-2 border-white bg-info" />
    </View>
  );
}

export function PickedMarker(): ReactNode {
  const { t } = useTranslation();
  // The padding puts the icon's tip, at 11/12 of its height, in the center of the view.
  const paddingBottom = (PICKED_ICON_SIZE * 5) / 6;
  return (
    <View accessible role="img" aria-label={t('map.pickedPosition')} style={{ paddingBottom }}>
      <MapPinIcon
        size={PICKED_ICON_SIZE}
        strokeWidth={1.5}
        color={colors.ink}
        fill={colors.active}
      />
    </View>
  );
}
