import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  Layer,
  Map as MapLibreMap,
  Marker,
  type ViewStateChangeEvent,
} from '@maplibre/maplibre-react-native';
import { type ComponentType, memo, useEffect, useRef, useState } from 'react';

import { colors } from '../../constants/theme';
import { type MapCamera, MAX_ZOOM, MIN_ZOOM } from '../../domain/map/viewport';
import type { FileStore } from '../files/Files';
import { BLANK_STYLE, loadBasemapStyle } from './basemapStyle';
import { createDotFeatures, createOutlineFeatures, getLngLat } from './geoJson';
import type { MapViewProps } from './MapView';

const OutlineLayers = memo(function OutlineLayers({ outline }: Pick<MapViewProps, 'outline'>) {
  return (
    <GeoJSONSource id="outline" data={createOutlineFeatures(outline)}>
      <Layer
        id="outline-fill"
        type="fill"
        filter={['==', ['get', 'isClosed'], true]}
        paint={{ 'fill-color': colors.brand, 'fill-opacity': 0.05 }}
      />
      <Layer
        id="outline-line"
        type="line"
        paint={{ 'line-color': colors.brand, 'line-width': 1.5, 'line-dasharray': [4, 3] }}
      />
    </GeoJSONSource>
  );
});

const DotLayer = memo(function DotLayer({ dots }: Pick<MapViewProps, 'dots'>) {
  return (
    <GeoJSONSource id="dots" data={createDotFeatures(dots)}>
      <Layer
        id="dots"
        type="circle"
        paint={{
          'circle-color': ['get', 'color'],
          'circle-radius': 4,
          'circle-stroke-color': colors.white,
          'circle-stroke-width': 1,
        }}
      />
    </GeoJSONSource>
  );
});

export function createMapLibreView(files: FileStore): ComponentType<MapViewProps> {
  let stylePromise: Promise<string> | null = null;

  function getStyle(): Promise<string> {
    stylePromise ??= loadBasemapStyle(files).catch((error: unknown) => {
      console.warn('The basemap assets could not be loaded.', error);
      stylePromise = null;
      return BLANK_STYLE;
    });
    return stylePromise;
  }

  return function MapLibreView({ camera, outline, dots, markers, onCameraChange, onPress }) {
    const [style, setStyle] = useState<string | null>(null);
    const [isStyleLoaded, setIsStyleLoaded] = useState(false);
    const cameraRef = useRef<CameraRef>(null);
    const reportedCamera = useRef<MapCamera | null>(null);

    useEffect(() => void getStyle().then(setStyle), []);

    useEffect(() => {
      // Applying the camera that a gesture reported would interrupt the next gesture.
      if (!isStyleLoaded || camera === reportedCamera.current) return;
      cameraRef.current?.jumpTo({ center: getLngLat(camera.center), zoom: camera.zoom });
    }, [camera, isStyleLoaded]);

    function reportCamera({
      center: [lon, lat],
      zoom,
      userInteraction,
    }: ViewStateChangeEvent): void {
      if (!userInteraction) return;
      reportedCamera.current = { center: { lat, lon }, zoom };
      onCameraChange(reportedCamera.current);
    }

    if (style === null) return null;
    return (
      <MapLibreMap
        mapStyle={style}
        // A surface view ignores its parent's rounded corners and screen transitions.
        androidView="texture"
        attribution={false}
        logo={false}
        compass={false}
        touchRotate={false}
        touchPitch={false}
        onDidFinishLoadingStyle={() => setIsStyleLoaded(true)}
        onRegionDidChange={({ nativeEvent }) => reportCamera(nativeEvent)}
        onPress={({ nativeEvent: { lngLat } }) => onPress({ lat: lngLat[1], lon: lngLat[0] })}
      >
        <Camera
          ref={cameraRef}
          initialViewState={{ center: getLngLat(camera.center), zoom: camera.zoom }}
          minZoom={MIN_ZOOM}
          maxZoom={MAX_ZOOM}
        />
        <OutlineLayers outline={outline} />
        <DotLayer dots={dots} />
        {markers.map((marker) => (
          <Marker
            key={marker.id}
            id={marker.id}
            lngLat={getLngLat(marker.position)}
            onPress={(event) => {
              // The event bubbles to the map's onPress, which handles it for a passive marker.
              if (!marker.onPress) return;
              event.stopPropagation();
              marker.onPress();
            }}
          >
            {marker.element}
          </Marker>
        ))}
      </MapLibreMap>
    );
  };
}
