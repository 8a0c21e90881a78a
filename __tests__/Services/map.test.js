import {
  getBoundsAround,
  getBoundsAtZoom,
  getZoom,
} from '../../src/Services/Map/bounds';
import {
  buildClusterIndex,
  listVisibleItems,
} from '../../src/Services/Map/clusters';
import {buildTileSource, findPackAt} from '../../src/Services/Map/tileSource';

const KATA = {lat: 7.82, lng: 98.3};
const AIRPORT = {lat: 8.11, lng: 98.31};
const BASE_PACK = {
  kind: 'base',
  maxZoom: 14,
  bbox: getBoundsAround(KATA, 90000),
  directory: 'packs/base',
};
const KATA_PACK = {
  kind: 'area',
  maxZoom: 16,
  bbox: getBoundsAround(KATA, 3000),
};

test('pins outside the bounds are not listed', () => {
  const index = buildClusterIndex([KATA, AIRPORT]);

  expect(listVisibleItems(index, getBoundsAround(KATA, 1000), 15)).toEqual([
    {pin: KATA},
  ]);
});

test('close pins form one cluster at a low zoom', () => {
  const index = buildClusterIndex([KATA, {...KATA, lat: 7.821}]);

  expect(
    listVisibleItems(index, getBoundsAround(KATA, 50000), 10),
  ).toMatchObject([{cluster: {count: 2}}]);
});

test('bounds built for a zoom have that zoom', () => {
  expect(getZoom(getBoundsAtZoom(KATA, 13, 390), 390)).toBeCloseTo(13);
});

test.each([
  ['base pack at its own zoom levels', KATA, 13, BASE_PACK],
  ['area pack when zoomed in on it', KATA, 16, KATA_PACK],
  ['base pack when zoomed in elsewhere', AIRPORT, 16, BASE_PACK],
])('offline map uses the %s', (_, center, zoom, expectedPack) => {
  expect(findPackAt([KATA_PACK, BASE_PACK], center, zoom)).toBe(expectedPack);
});

test('dark theme uses light tiles from a pack', () => {
  expect(
    buildTileSource({apiUrl: '', isDark: true, pack: BASE_PACK}).urlTemplate,
  ).toContain('/light/');
});

test('cluster is represented by its pin of the highest priority', () => {
  const highlight = {...KATA, priority: 5};
  const index = buildClusterIndex([KATA, highlight, {...KATA, priority: 2}]);

  const [{cluster}] = listVisibleItems(index, getBoundsAround(KATA, 50000), 10);

  expect(cluster.topPin).toBe(highlight);
});
