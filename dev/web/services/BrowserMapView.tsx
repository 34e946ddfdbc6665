import { type PointerEvent, type ReactNode, useId, useRef, useState } from 'react';
import { View } from 'react-native';

import { colors } from '../../../src/constants/theme';
import {
  createProjection,
  type Point,
  unprojectPoint,
  type Viewport,
} from '../../../src/domain/map/viewport';
import type { MapViewProps } from '../../../src/services/map/MapView';
import { FakeTiles } from './FakeTiles';

const DRAG_THRESHOLD = 4;

function getPointerPoint(event: PointerEvent): Point {
  const { left, top } = event.currentTarget.getBoundingClientRect();
  return { x: event.clientX - left, y: event.clientY - top };
}

export function BrowserMapView({
  camera,
  outline,
  dots,
  markers,
  onCameraChange,
  onPress,
}: MapViewProps): ReactNode {
  const patternId = useId();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const gesture = useRef<{ start: Point; viewport: Viewport; isDrag: boolean } | null>(null);
  const viewport = { ...camera, width, height };
  const projectCoordinates = createProjection(viewport);

  function startGesture(event: PointerEvent): void {
    event.currentTarget.setPointerCapture(event.pointerId);
    gesture.current = { start: getPointerPoint(event), viewport, isDrag: false };
  }

  function updateGesture(event: PointerEvent): void {
    if (!gesture.current) return;
    const { x, y } = getPointerPoint(event);
    const [deltaX, deltaY] = [x - gesture.current.start.x, y - gesture.current.start.y];
    gesture.current.isDrag ||= Math.hypot(deltaX, deltaY) > DRAG_THRESHOLD;
    if (!gesture.current.isDrag) return;
    const centerPoint = { x: width / 2 - deltaX, y: height / 2 - deltaY };
    onCameraChange({
      center: unprojectPoint(gesture.current.viewport, centerPoint),
      zoom: camera.zoom,
    });
  }

  function endGesture(event: PointerEvent): void {
    if (gesture.current?.isDrag === false)
      onPress(unprojectPoint(viewport, getPointerPoint(event)));
    gesture.current = null;
  }

  return (
    <View style={{ flex: 1 }} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <svg
        data-testid="map"
        style={{
          position: 'absolute',
          width: '100%',
          height: '100%',
          touchAction: 'none',
          cursor: 'grab',
        }}
        onPointerDown={startGesture}
        onPointerMove={updateGesture}
        onPointerUp={endGesture}
      >
        <FakeTiles viewport={viewport} patternId={patternId} />
        {outline.map(({ isClosed, points }, index) => {
          const vertices = points.map(projectCoordinates).map(({ x, y }) => `${x} ${y}`);
          return (
            <path
              key={index}
              d={`M${vertices.join('L')}${isClosed ? 'Z' : ''}`}
              fill={isClosed ? colors.brand : 'none'}
              fillOpacity={0.05}
              stroke={colors.brand}
              strokeWidth={1.5}
              strokeDasharray="6 4"
            />
          );
        })}
        {dots.map(({ position, color }, index) => {
          const { x, y } = projectCoordinates(position);
          return <circle key={index} cx={x} cy={y} r={4.5} fill={color} stroke={colors.white} />;
        })}
      </svg>
      {markers.map((marker) => {
        const { x: left, y: top } = projectCoordinates(marker.position);
        const pointerEvents = marker.onPress ? 'auto' : 'none';
        return (
          <div
            key={marker.id}
            onClick={marker.onPress}
            style={{
              position: 'absolute',
              left,
              top,
              transform: 'translate(-50%, -50%)',
              pointerEvents,
            }}
          >
            {marker.element}
          </div>
        );
      })}
    </View>
  );
}
