import { useMemo, useState } from 'react';

import {
  containsPoint,
  createProjection,
  fitCamera,
  type MapCamera,
  type Size,
} from '../../domain/map/viewport';
import type { Coordinates } from '../../domain/position';

interface MapCameraState {
  camera: MapCamera;
  isManual: boolean;
  /** Null returns to the view of the whole site. */
  setManualCamera(camera: MapCamera | null): void;
}

/** Fits the site until the user moves the map, and again when `pickedPosition` leaves the view. */
export function useMapCamera(
  sitePositions: readonly Coordinates[],
  pickedPosition: Coordinates | null,
  size: Size,
): MapCameraState {
  const [manualCamera, setManualCamera] = useState<MapCamera | null>(null);
  const {
    center: { lat, lon },
    zoom,
  } = useMemo(
    () => fitCamera(pickedPosition ? [pickedPosition, ...sitePositions] : sitePositions, size),
    [pickedPosition, sitePositions, size],
  );
  const fittedCamera = useMemo(() => ({ center: { lat, lon }, zoom }), [lat, lon, zoom]);

  const pickedKey = JSON.stringify(pickedPosition);
  const [previousPickedKey, setPreviousPickedKey] = useState(pickedKey);
  if (pickedKey !== previousPickedKey) {
    setPreviousPickedKey(pickedKey);
    if (manualCamera && pickedPosition) {
      const point = createProjection({ ...manualCamera, ...size })(pickedPosition);
      if (!containsPoint(size, point)) setManualCamera(null);
    }
  }

  return { camera: manualCamera ?? fittedCamera, isManual: manualCamera !== null, setManualCamera };
}
