import type { Coordinates } from '../../domain/position';
import type { MapViewProps } from './MapView';

export function getLngLat({ lat, lon }: Coordinates): [number, number] {
  return [lon, lat];
}

export function createOutlineFeatures(outline: MapViewProps['outline']): GeoJSON.FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: outline.map(({ isClosed, points }) => ({
      type: 'Feature',
      properties: { isClosed },
      geometry: isClosed
        ? { type: 'Polygon', coordinates: [[...points, ...points.slice(0, 1)].map(getLngLat)] }
        : { type: 'LineString', coordinates: points.map(getLngLat) },
    })),
  };
}

export function createDotFeatures(dots: MapViewProps['dots']): GeoJSON.FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: dots.map(({ position, color }) => ({
      type: 'Feature',
      properties: { color },
      geometry: { type: 'Point', coordinates: getLngLat(position) },
    })),
  };
}
