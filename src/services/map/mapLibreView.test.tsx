import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { createFakeFileStore } from '../../../test/fakes/files';
import { createMapLibreView } from './mapLibreView';

const mockJumpTo = jest.fn();

jest.mock('../../../assets/basemap/basemap.pmtiles', () => 'archive');
jest.mock('../../../assets/basemap/glyphs/NotoSansRegular/0-255.pbf', () => 'glyphs');
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: (name: string) => ({
      downloadAsync: async () => ({ localUri: `file:///assets/${name}` }),
    }),
  },
}));
jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: 'Map',
  GeoJSONSource: 'GeoJSONSource',
  Layer: 'Layer',
  Marker: 'Marker',
  Camera({ ref }: { ref: unknown }) {
    jest.requireActual('react').useImperativeHandle(ref, () => ({ jumpTo: mockJumpTo }));
    return null;
  },
}));

const CAMERA = { center: { lat: 44, lon: -85 }, zoom: 16 };

async function renderView({ hasGlyphAsset = true } = {}) {
  const files = createFakeFileStore();
  if (hasGlyphAsset) await files.writeFile('file:///assets/glyphs', new Uint8Array([1]));
  const MapView = createMapLibreView(files);
  const props = {
    camera: CAMERA,
    outline: [],
    dots: [],
    markers: [],
    onCameraChange: jest.fn(),
    onPress: jest.fn(),
  };
  render(<MapView {...props} />);
  const map = await waitFor(() => screen.UNSAFE_getByProps({ androidView: 'texture' }));
  fireEvent(map, 'didFinishLoadingStyle');
  mockJumpTo.mockClear();
  const setCamera = (camera: typeof CAMERA) =>
    screen.rerender(<MapView {...props} camera={camera} />);
  return { files, map, props, setCamera };
}

test('the style reads the archive and the glyphs from local files', async () => {
  const { files, map } = await renderView();
  expect(JSON.parse(map.props.mapStyle)).toMatchObject({
    glyphs: 'file:///cache/glyphs/{fontstack}/{range}.pbf',
    sources: { basemap: { url: 'pmtiles://file:///assets/archive' } },
  });
  expect(await files.hasFile('file:///cache/glyphs/NotoSansRegular/0-255.pbf')).toBe(true);
});

test('the map opens without tiles when its assets cannot be copied', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const { map } = await renderView({ hasGlyphAsset: false });
  expect(JSON.parse(map.props.mapStyle).layers).toEqual([]);
});

test('a press is converted from longitude-first order', async () => {
  const { map, props } = await renderView();
  fireEvent(map, 'press', { nativeEvent: { lngLat: [-85.5, 44.5] } });
  expect(props.onPress).toHaveBeenCalledWith({ lat: 44.5, lon: -85.5 });
});

test('a new camera moves the map', async () => {
  (await renderView()).setCamera({ ...CAMERA, zoom: 17 });
  expect(mockJumpTo).toHaveBeenCalledWith({ center: [-85, 44], zoom: 17 });
});

test('the camera that a gesture reported is not applied again', async () => {
  const { map, props, setCamera } = await renderView();
  fireEvent(map, 'regionDidChange', {
    nativeEvent: { center: [-84, 43], zoom: 9, userInteraction: true },
  });
  expect(props.onCameraChange).toHaveBeenCalledWith({ center: { lat: 43, lon: -84 }, zoom: 9 });
  setCamera(props.onCameraChange.mock.calls[0][0]);
  expect(mockJumpTo).not.toHaveBeenCalled();
});
