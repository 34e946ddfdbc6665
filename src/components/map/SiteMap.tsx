import Maximize from 'lucide-react-native/icons/maximize';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { LengthUnit } from '../../domain/geometry';
import { isLocatedPin, layOutPins, listTouchedPins, type MapPin } from '../../domain/map/pinLayout';
import { clampZoom, MAX_ZOOM } from '../../domain/map/viewport';
import type { Coordinates } from '../../domain/position';
import type { MapViewProps } from '../../services/map/MapView';
import { useServices } from '../../store/hooks';
import { MapButton, MapLegend } from './MapOverlays';
import { getDotColor, OwnPositionMarker, PickedMarker, PinMarker } from './markers';
import { useMapCamera } from './useMapCamera';

const NO_OUTLINE: MapViewProps['outline'] = [];
const INITIAL_WIDTH = 350;
const MIN_HEIGHT = 200;
const WINDOW_HEIGHT_FRACTION = 0.28;

interface SiteMapProps {
  /** A pin with a null position is not drawn. */
  pins: readonly MapPin[];
  lengthUnit: LengthUnit;
  outline?: MapViewProps['outline'];
  ownPosition?: Coordinates | null;
  pickedPosition?: Coordinates | null;
  height?: number;
  onPick?(position: Coordinates): void;
  onPinPress?(id: string): void;
}

export function SiteMap({
  pins,
  lengthUnit,
  outline = NO_OUTLINE,
  ownPosition = null,
  pickedPosition = null,
  height: fixedHeight,
  onPick,
  onPinPress,
}: SiteMapProps): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const windowHeight = useWindowDimensions().height;
  const height =
    fixedHeight ?? Math.max(Math.round(windowHeight * WINDOW_HEIGHT_FRACTION), MIN_HEIGHT);
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const size = useMemo(() => ({ width, height }), [width, height]);
  const locatedPins = useMemo(() => pins.filter(isLocatedPin), [pins]);
  const sitePositions = useMemo(
    () => [...locatedPins, ...outline.flatMap((path) => path.points)],
    [locatedPins, outline],
  );
  const isEmpty = sitePositions.length === 0 && pickedPosition === null;
  const { camera, isManual, setManualCamera } = useMapCamera(
    isEmpty && ownPosition ? [ownPosition] : sitePositions,
    pickedPosition,
    size,
  );
  const layout = useMemo(
    () => layOutPins(locatedPins, { ...camera, ...size }),
    [camera, locatedPins, size],
  );
  const dots = useMemo(
    () => layout.dots.map((pin) => ({ position: pin, color: getDotColor(pin) })),
    [layout],
  );

  const markers: MapViewProps['markers'] = layout.markers.map(({ pin, namePlacement }) => {
    const onPress = onPinPress && (() => onPinPress(pin.id));
    const element = <PinMarker pin={pin} namePlacement={namePlacement} onActivate={onPress} />;
    return { id: pin.id, position: pin, element, onPress };
  });
  if (ownPosition)
    markers.unshift({ id: 'own', position: ownPosition, element: <OwnPositionMarker /> });
  if (pickedPosition)
    markers.push({ id: 'picked', position: pickedPosition, element: <PickedMarker /> });

  function changeZoom(zoomDelta: number, center = camera.center): void {
    setManualCamera({ center, zoom: clampZoom(camera.zoom + zoomDelta) });
  }

  function handlePress(position: Coordinates): void {
    if (onPick) {
      setManualCamera(camera);
      onPick(position);
      return;
    }
    const [pin, otherPin] = listTouchedPins(locatedPins, { ...camera, ...size }, position);
    if (otherPin && camera.zoom < MAX_ZOOM) changeZoom(2, position);
    else if (pin) onPinPress?.(pin.id);
  }

  return (
    <View
      className="overflow-hidden rounded-card border border-line bg-field"
      style={{ height }}
      // A hidden screen reports a width of 0.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <MapView
        camera={camera}
        outline={outline}
        dots={dots}
        markers={markers}
        onCameraChange={setManualCamera}
        onPress={handlePress}
      />
      <MapLegend camera={camera} lengthUnit={lengthUnit} />
      {(isManual || onPick || dots.length > 0) && (
        <View className="absolute right-0 top-0">
          <MapButton icon={Plus} label={t('map.zoomIn')} onPress={() => changeZoom(1)} />
          <MapButton icon={Minus} label={t('map.zoomOut')} onPress={() => changeZoom(-1)} />
          {isManual && (
            <MapButton
              icon={Maximize}
              label={t('map.showSite')}
              onPress={() => setManualCamera(null)}
            />
          )}
        </View>
      )}
    </View>
  );
}
