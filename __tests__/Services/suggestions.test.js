import {findNearbyPlaces, suggestPlaces} from '../../src/Services/suggestions';
import {getSunTimes} from '../../src/Services/sun';
import {
  buildDailyHours,
  buildLocalTime,
  buildPlace,
  buildRegion,
  parseBangkokMs,
} from '../support/builders';

const KATA = {lat: 7.82, lng: 98.3};
const SUN_TIMES = {sunriseMinute: 404, sunsetMinute: 1107};

function suggestAt(time, placeOverrides) {
  const places = placeOverrides.map(overrides =>
    buildPlace({bestTimes: ['morning'], ...overrides}),
  );
  const suggestions = suggestPlaces(places, {
    localTime: buildLocalTime(`2027-01-13T${time}`),
    sunTimes: SUN_TIMES,
    position: KATA,
  });
  return {
    period: suggestions.period,
    ids: suggestions.places.map(place => place.id),
  };
}

test('place that does not suit the hour is not suggested', () => {
  expect(
    suggestAt('09:00', [{id: 'morning'}, {id: 'sunset', bestTimes: ['sunset']}])
      .ids,
  ).toEqual(['morning']);
});

test('place that closes within 45 minutes is not suggested', () => {
  expect(suggestAt('09:30', [{hours: buildDailyHours([6, 10])}]).ids).toEqual(
    [],
  );
});

test('venue with unknown hours is not suggested', () => {
  expect(suggestAt('09:00', [{category: 'cafe'}]).ids).toEqual([]);
});

test('nearer place of equal priority comes first', () => {
  expect(suggestAt('09:00', [{id: 'far', lat: 8.1}, {id: 'near'}]).ids).toEqual(
    ['near', 'far'],
  );
});

test('late at night the suggestions are for the morning', () => {
  expect(suggestAt('03:00', [{id: 'beach'}])).toEqual({
    period: 'morning',
    ids: ['beach'],
  });
});

test('nearby places exclude the origin and anything beyond 5 km', () => {
  const places = [
    {id: 'origin'},
    {id: 'near', lat: 7.83},
    {id: 'far', lat: 7.9},
  ].map(buildPlace);

  expect(findNearbyPlaces(places, places[0]).map(place => place.id)).toEqual([
    'near',
  ]);
});

test.each([
  ['2027-01-15T00:10', 18 * 60 + 27],
  ['2027-07-15T23:50', 18 * 60 + 49],
])(
  'sunset on %s is within two minutes of the almanac',
  (dateTime, expectedMinute) => {
    const {sunsetMinute} = getSunTimes(parseBangkokMs(dateTime), buildRegion());

    expect(Math.abs(sunsetMinute - expectedMinute)).toBeLessThanOrEqual(2);
  },
);
