import {
  getOfflineStatus,
  listNeededPacks,
} from '../../../src/Services/Plan/offline';
import {buildPlace} from '../../support/builders';

const basePack = {id: 'base', kind: 'base', isInstalled: true, state: 'ready'};
const missingPack = state => ({...basePack, isInstalled: false, state});

test('trip needs the base pack and the packs around its places', () => {
  const packs = [
    basePack,
    {id: 'kata', kind: 'area', bbox: [98.28, 7.8, 98.32, 7.83]},
    {id: 'town', kind: 'area', bbox: [98.36, 7.86, 98.4, 7.9]},
  ];

  expect(listNeededPacks(packs, [buildPlace()]).map(pack => pack.id)).toEqual([
    'base',
    'kata',
  ]);
});

test.each([
  ['everything is stored', {}, 'complete'],
  ['a road is missing', {roadsByKey: {}}, 'saving'],
  [
    'a road is missing without a signal',
    {roadsByKey: {}, isOnline: false},
    'incomplete',
  ],
  ['no base pack is listed yet', {packs: []}, 'saving'],
  ['a pack is downloading', {packs: [missingPack('downloading')]}, 'saving'],
  ['a pack has failed', {packs: [missingPack('failed')]}, 'incomplete'],
  ['a pack was deleted', {packs: [missingPack('none')]}, 'incomplete'],
])('offline state when %s', (_, overrides, expectedState) => {
  const files = {
    packs: [basePack],
    roadKeys: ['a'],
    roadsByKey: {a: {}},
    isOnline: true,
  };

  expect(getOfflineStatus({...files, ...overrides}).state).toBe(expectedState);
});
