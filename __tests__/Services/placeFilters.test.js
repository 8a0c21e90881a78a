import {EMPTY_FILTERS, filterPlaces} from '../../src/Services/placeFilters';
import {buildDailyHours, buildLocalTime, buildPlace} from '../support/builders';

const NOON = buildLocalTime('2027-01-13T12:00');

function filterIds(placeOverrides, filters) {
  const {matches, unconfirmed} = filterPlaces(
    placeOverrides.map(buildPlace),
    {...EMPTY_FILTERS, ...filters},
    NOON,
  );
  return {
    matches: matches.map(place => place.id),
    unconfirmed: unconfirmed.map(place => place.id),
  };
}

test('area and category must both match', () => {
  const places = [
    {id: 'kata-cafe', category: 'cafe'},
    {id: 'karon-cafe', category: 'cafe', areaId: 'karon'},
    {id: 'kata-beach'},
  ];

  expect(
    filterIds(places, {areaIds: ['kata'], categories: ['cafe']}).matches,
  ).toEqual(['kata-cafe']);
});

test('open now sets places with unknown hours apart', () => {
  const places = [
    {id: 'open', hours: buildDailyHours([9, 17])},
    {id: 'closed', hours: buildDailyHours([18, 22])},
    {id: 'unknown'},
  ];

  expect(filterIds(places, {isOpenNow: true})).toEqual({
    matches: ['open'],
    unconfirmed: ['unknown'],
  });
});

test('price filter sets places with an unknown price apart', () => {
  const places = [
    {id: 'cheap', priceLevel: 1},
    {id: 'expensive', priceLevel: 4},
    {id: 'unknown'},
  ];

  expect(filterIds(places, {priceLevels: [1, 2]})).toEqual({
    matches: ['cheap'],
    unconfirmed: ['unknown'],
  });
});

test('closed place with an unknown price is not unconfirmed', () => {
  const places = [{id: 'closed', hours: buildDailyHours([18, 22])}];

  expect(
    filterIds(places, {priceLevels: [1], isOpenNow: true}).unconfirmed,
  ).toEqual([]);
});

test('vegetarian includes vegan', () => {
  const places = [
    {id: 'vegan', cuisines: ['vegan']},
    {id: 'thai', cuisines: ['thai']},
  ];

  expect(filterIds(places, {cuisines: ['vegetarian']}).matches).toEqual([
    'vegan',
  ]);
});
