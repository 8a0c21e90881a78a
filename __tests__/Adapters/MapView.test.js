import {act, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {Platform} from 'react-native';
import {MapView} from '../../src/Adapters/MapView';
import {buildTileSource} from '../../src/Services/Map/tileSource';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
  UrlTile: 'UrlTile',
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
}));
jest.mock('react-native-zip-archive', () => ({}));

const API_URL = 'https://longtail.example';
const PACK = {directory: 'packs/a', maxZoom: 14};
const MARKER = {
  id: 'pin',
  lat: 7.8,
  lng: 98.3,
  width: 48,
  height: 58,
  anchorY: 1,
  content: null,
};

function renderMap(
  {pack = null, isDark = false, ...props} = {},
  renderOptions,
) {
  const tiles = buildTileSource({apiUrl: API_URL, isDark, pack});
  render(
    <MapView
      initialBounds={[98, 7, 99, 9]}
      tiles={tiles}
      markers={[]}
      lines={[]}
      {...props}
    />,
    renderOptions,
  );
}

const getProps = type => screen.UNSAFE_getByType(type).props;

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('online layer has 512 px tiles and no cache directory', () => {
  renderMap({isDark: true});

  expect(getProps('UrlTile')).toMatchObject({
    urlTemplate: `${API_URL}/api/v1/tiles/dark/{z}/{x}/{y}.png`,
    tileSize: 512,
    maximumNativeZ: 17,
  });
  expect(getProps('UrlTile')).not.toHaveProperty('tileCachePath');
});

test('pack layer reads its directory in offline mode and upscales beyond its zoom', () => {
  renderMap({pack: PACK});

  expect(getProps('UrlTile')).toMatchObject({
    tileCachePath: '/documents/longtail/packs/a/tiles',
    offlineMode: true,
    maximumNativeZ: 14,
    tileSize: 512,
  });
});

test('Android hides its own base map', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  renderMap();

  expect(getProps('MapView').mapType).toBe('none');
});

test('iOS replaces Apple’s map content and names no provider', () => {
  renderMap();

  expect(getProps('UrlTile').shouldReplaceMapContent).toBe(true);
  expect(getProps('MapView').provider).toBeUndefined();
});

test('marker stops tracking view changes once it is drawn', () => {
  jest.useFakeTimers();
  renderMap({markers: [MARKER]});

  act(() => jest.runOnlyPendingTimers());

  expect(getProps('Marker').tracksViewChanges).toBe(false);
});

test('drop pin’s tip is at its coordinate on both platforms', () => {
  renderMap({markers: [MARKER]});

  expect(getProps('Marker')).toMatchObject({
    anchor: {x: 0.5, y: 1},
    centerOffset: {x: 0, y: -29},
  });
});

test.each([
  [true, 350],
  [false, 0],
])(
  'with isAnimated %s, the camera moves for %i ms',
  (isAnimated, expectedDurationMs) => {
    const ref = createRef();
    const animateToRegion = jest.fn();
    renderMap({ref, isAnimated}, {createNodeMock: () => ({animateToRegion})});

    ref.current.fitBounds([98, 7, 99, 9]);

    expect(animateToRegion.mock.lastCall[1]).toBe(expectedDurationMs);
  },
);

test('region change is reported as bounds', () => {
  const onBoundsChange = jest.fn();
  renderMap({onBoundsChange});

  getProps('MapView').onRegionChangeComplete(getProps('MapView').initialRegion);

  expect(onBoundsChange).toHaveBeenCalledWith([98, 7, 99, 9]);
});
