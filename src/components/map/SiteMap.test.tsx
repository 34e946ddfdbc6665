import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';

import { createFakeMapView } from '../../../test/fakes/map';
import type { MapPin } from '../../domain/map/pinLayout';
import type { DeviceServices } from '../../services/DeviceServices';
import { ServicesContext } from '../../store/hooks';
import { SiteMap } from './SiteMap';

type Props = Partial<ComponentProps<typeof SiteMap>>;

const CENTER = { lat: 44.763, lon: -85.62 };
const PINS: MapPin[] = [
  { id: 'a', name: 'MW-1', ...CENTER, status: 'done' },
  { id: 'b', name: 'MW-2', lat: 44.7635, lon: -85.621, status: 'pending' },
];

function renderMap(props: Props = {}) {
  const MapView = createFakeMapView();
  const buildTree = (newProps: Props) => (
    <ServicesContext value={{ MapView } as unknown as DeviceServices}>
      <SiteMap pins={PINS} lengthUnit="ft" height={200} {...props} {...newProps} />
    </ServicesContext>
  );
  render(buildTree({}));
  return { MapView, updateProps: (newProps: Props) => screen.rerender(buildTree(newProps)) };
}

function buildGridPins(pinCount: number) {
  return Array.from({ length: pinCount }, (_, index) => ({
    id: String(index),
    name: `MW-${index}`,
    lat: CENTER.lat + Math.floor(index / 100) * 0.0002,
    lon: CENTER.lon + (index % 100) * 0.0002,
  }));
}

test('a pin states its name and status, and reports a press', () => {
  const onPinPress = jest.fn();
  renderMap({ onPinPress });
  fireEvent.press(screen.getByRole('button', { name: 'Pin MW-2, Pending' }));
  expect(onPinPress).toHaveBeenCalledWith('b');
});

test('case 17: a null position is neither drawn nor fitted', () => {
  const { MapView } = renderMap({
    pins: [...PINS, { id: 'c', name: 'Basement', lat: null, lon: null }],
  });
  expect(MapView.getProps()).toMatchObject({ dots: [], markers: [{ id: 'a' }, { id: 'b' }] });
  expect(MapView.getProps()!.camera.zoom).toBeGreaterThan(15);
});

test('the scale bar uses the project unit', () => {
  renderMap({ lengthUnit: 'm' });
  expect(screen.getByLabelText('Map scale, 20 m')).toBeVisible();
});

test.each([375, 10_000])('%d pins are drawn with a bounded number of views', (pinCount) => {
  const { markers, dots } = renderMap({ pins: buildGridPins(pinCount) }).MapView.getProps()!;
  expect(markers.length).toBeLessThanOrEqual(30);
  expect(dots.length).toBeGreaterThan(20);
  expect(dots.length).toBeLessThan(300);
});

test('a location in progress keeps its full pin on a crowded map', () => {
  renderMap({
    pins: [...buildGridPins(375), { id: 'x', name: 'Current', ...CENTER, status: 'in_progress' }],
  });
  expect(screen.getByText('Current')).toBeVisible();
});

test('a press on overlapping pins zooms in instead of opening one', () => {
  const onPinPress = jest.fn();
  const { MapView } = renderMap({ pins: buildGridPins(375), onPinPress });
  const { zoom } = MapView.getProps()!.camera;
  act(() => MapView.pressPosition(CENTER));
  expect(MapView.getProps()!.camera).toEqual({ center: CENTER, zoom: zoom + 2 });
  expect(onPinPress).not.toHaveBeenCalled();
});

test('picking a position does not move the map', () => {
  const onPick = jest.fn();
  const { MapView, updateProps } = renderMap({ onPick });
  const { camera } = MapView.getProps()!;
  const pickedPosition = { lat: 44.7629, lon: -85.6198 };
  act(() => MapView.pressPosition(pickedPosition));
  updateProps({ pickedPosition });
  expect(onPick).toHaveBeenCalledWith(pickedPosition);
  expect(MapView.getProps()!.camera).toEqual(camera);
});

test('a typed position outside the view moves the map to it', () => {
  const { MapView, updateProps } = renderMap({
    pins: [],
    pickedPosition: CENTER,
    onPick: jest.fn(),
  });
  fireEvent.press(screen.getByRole('button', { name: 'Zoom in' }));
  updateProps({ pickedPosition: { lat: 33.27, lon: -81.67 } });
  expect(MapView.getProps()!.camera.center.lat).toBeCloseTo(33.27, 3);
});

test('refreshed pins keep the zoom that the user chose', () => {
  const { MapView, updateProps } = renderMap();
  act(() => MapView.getProps()!.onCameraChange({ center: CENTER, zoom: 19 }));
  updateProps({ pins: buildGridPins(5) });
  expect(MapView.getProps()!.camera.zoom).toBe(19);
});
