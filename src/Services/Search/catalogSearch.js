import {LANGUAGES, RESOURCES} from '../../Localization/resources';
import {buildSearchIndex} from './searchIndex';

const AREA_PRIORITY = 6;
const indexesByCatalog = new WeakMap();

const listNames = record =>
  [record.name, record.nameTh, ...(record.aliases ?? [])].filter(Boolean);

/** Labels of every language, so that a query works whichever keyboard is at hand. */
function listLabels(place) {
  return LANGUAGES.flatMap(language => {
    const labels = RESOURCES[language];
    return [
      labels.category[place.category],
      labels.categoryPlural[place.category],
      ...(place.cuisines ?? []).map(cuisine => labels.cuisine[cuisine]),
    ];
  });
}

/** @returns {import('./searchIndex').SearchDocument[]} */
export function listSearchDocuments(catalog) {
  const areaNamesById = new Map(
    catalog.areas.map(area => [area.id, [area.name, area.nameTh]]),
  );
  return [
    ...catalog.areas.map(area => ({
      type: 'area',
      record: area,
      names: listNames(area),
      keywords: [],
      priority: AREA_PRIORITY,
    })),
    ...catalog.places.map(place => ({
      type: 'place',
      record: place,
      names: listNames(place),
      keywords: [...listLabels(place), ...areaNamesById.get(place.areaId)],
      priority: place.priority ?? 0,
    })),
  ];
}

/** Returns a promise of the catalog's index, which is built once per catalog. */
export function getSearchIndex(catalog) {
  if (!indexesByCatalog.has(catalog)) {
    indexesByCatalog.set(
      catalog,
      buildSearchIndex(listSearchDocuments(catalog)),
    );
  }
  return indexesByCatalog.get(catalog);
}
