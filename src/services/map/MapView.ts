import type { ReactElement } from 'react';

import type { MapCamera } from '../../domain/map/viewport';
import type { Coordinates } from '../../domain/position';
import type { Project } from '../../domain/records';

interface MapMarker {
  id: string;
  position: Coordinates;
  /** It is centered on `position`. */
  element: ReactElement;
  onPress?(): void;
}

/** A north-up Web Mercator map that fills its parent. */
export interface MapViewProps {
  camera: MapCamera;
  outline: Project['siteOutline'];
  dots: { position: Coordinates; color: string }[];
  markers: MapMarker[];
  /** Reports the camera at the end of a gesture. */
  onCameraChange(camera: MapCamera): void;
  onPress(position: Coordinates): void;
}
