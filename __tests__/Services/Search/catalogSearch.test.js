import {getSearchIndex} from '../../../src/Services/Search/catalogSearch';
import {searchDocuments} from '../../../src/Services/Search/searchQuery';
import {buildArea, buildCatalog, buildPlace} from '../../support/builders';

const CATALOG = buildCatalog({
  areas: [buildArea(), buildArea({id: 'south', name: 'South', nameTh: 'ใต้'})],
  places: [
    {name: 'Patong Beach', nameTh: 'หาดป่าตอง'},
    {name: 'Nai Harn Beach', nameTh: 'หาดในหาน'},
    {name: 'Nai Yang Beach'},
    {name: 'Wat Chalong', category: 'temple'},
    {name: 'Café del Mar', category: 'beach_club'},
    {
      name: 'Promthep Cape',
      aliases: ['Laem Phrom Thep'],
      category: 'viewpoint',
    },
    {name: 'Koh Hey', aliases: ['Coral Island'], category: 'island'},
    {name: 'Mom Tri’s Kitchen', category: 'restaurant', cuisines: ['vegan']},
    {name: 'The Roastery', category: 'cafe', areaId: 'kata'},
    {
      name: 'Patong',
      category: 'shop',
      isCurated: undefined,
      priority: undefined,
    },
  ].map(place => buildPlace({id: place.name, areaId: 'south', ...place})),
});

async function searchNames(query) {
  return searchDocuments(await getSearchIndex(CATALOG), query).map(
    ({record}) => record.name,
  );
}

test.each([
  ['ป่าตอง', 'Patong Beach'],
  ['ป่า ตอง', 'Patong Beach'],
  ['ปาตอง', 'Patong Beach'],
  ['หาดป่าตอว', 'Patong Beach'],
  ['naiharn', 'Nai Harn Beach'],
  ['nai han', 'Nai Harn Beach'],
  ['  NAI-HARN ', 'Nai Harn Beach'],
  ['chalorng', 'Wat Chalong'],
  ['chalnog', 'Wat Chalong'],
  ['cafe', 'Café del Mar'],
  ['pa tong', 'Patong Beach'],
  ['phromthep', 'Promthep Cape'],
  ['prom', 'Promthep Cape'],
  ['ko hey', 'Koh Hey'],
  ['coral', 'Koh Hey'],
  ["mom tri's", 'Mom Tri’s Kitchen'],
  ['vegan', 'Mom Tri’s Kitchen'],
  ['cafe kata', 'The Roastery'],
  ['คาเฟ่', 'The Roastery'],
  ['kata', 'Kata'],
])('"%s" finds %s first', async (query, expectedName) => {
  expect((await searchNames(query))[0]).toBe(expectedName);
});

test('directory entries follow curated places', async () => {
  expect(await searchNames('patong')).toEqual(['Patong Beach', 'Patong']);
});

test.each(['', '   ', '?!', 'zzzzzz', '__proto__'])(
  '"%s" finds nothing',
  async query => {
    expect(await searchNames(query)).toEqual([]);
  },
);
