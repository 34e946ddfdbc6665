import { createElement, useEffect } from 'react';

import type { Coordinates } from '../../src/domain/position';
import { createEmitter } from '../../src/services/createEmitter';
import type { MapViewProps } from '../../src/services/map/MapView';

/** Renders host views by name, because headless tests cannot import React Native. */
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
      createElement('View', { key: id, onPress }, element),
    );
  }

  return Object.assign(MapView, { pressPosition: pressEmitter.emit, getProps: () => latestProps });
}
