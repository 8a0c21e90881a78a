import {LANGUAGES, RESOURCES} from '../../Localization/resources';
import {withVenuePosition} from '../events';
import {deriveTrail} from '../Tracks/trails';
import {buildSearchIndex} from './searchIndex';

const AREA_PRIORITY = 6;
// The lowest curated priority, so that a venue ranks above its events and passes.
const LISTING_PRIORITY = 1;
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

function listListingDocuments({
  events = [],
  dayPasses = [],
  guides = [],
  trails = [],
}) {
  const listInAllLanguages = selectLabels =>
    LANGUAGES.flatMap(language => selectLabels(RESOURCES[language]));
  return [
    ...events
      .filter(event => event.dates.length > 0)
      .map(event => ({
        type: 'event',
        record: withVenuePosition(event),
        names: [event.title],
        keywords: [
          event.venue?.name ?? '',
          ...listInAllLanguages(({events: labels}) => [
            labels.title,
            labels.categories[event.category],
          ]),
        ],
      })),
    ...dayPasses.map(dayPass => ({
      type: 'daypass',
      record: dayPass,
      names: [dayPass.title],
      keywords: [
        dayPass.venue.name,
        ...listInAllLanguages(labels => labels.dayPasses.title),
      ],
    })),
    ...trails.map(trail => ({
      type: 'trail',
      record: deriveTrail(trail),
      names: listNames(trail),
      keywords: listInAllLanguages(({trails: labels}) => [
        labels.title,
        labels.activities[trail.activity],
      ]),
    })),
    ...guides.map(guide => ({
      type: 'guide',
      record: guide,
      names: [guide.title],
      keywords: [guide.summary],
    })),
  ].map(entry => ({...entry, priority: LISTING_PRIORITY}));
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
    ...listListingDocuments(catalog),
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
