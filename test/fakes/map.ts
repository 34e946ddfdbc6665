import { type ElementType, useEffect } from 'react';
import { jsx } from 'react/jsx-runtime';

import type { Coordinates } from '../../src/domain/position';
import { createEmitter } from '../../src/services/createEmitter';
import type { MapViewProps } from '../../src/services/map/MapView';

/** Calls `jsx` directly: compiled JSX imports React Native, which headless tests cannot load. */
export function createFakeMapView() {
  const pressEmitter = createEmitter<Coordinates>();
  let latestProps: MapViewProps | null = null;

  function registerMap(props: MapViewProps) {
    latestProps = props;
    return pressEmitter.subscribe(props.onPress);
  }

  function MapView(props: MapViewProps) {
    useEffect(() => registerMap(props), [props]);
    return props.markers.map(({ id, element, onPress }) =>
      jsx('View' as ElementType, { onPress, children: element }, id),
    );
  }

  return Object.assign(MapView, { pressPosition: pressEmitter.emit, getProps: () => latestProps });
}
