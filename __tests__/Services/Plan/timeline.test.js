import {estimateCost} from '../../../src/Services/Plan/cost';
import {getRoadKey} from '../../../src/Services/Plan/legs';
import {describeReason} from '../../../src/Services/Plan/reasons';
import {buildTimeline} from '../../../src/Services/Plan/timeline';
import {
  buildArea,
  buildDailyHours,
  buildLocale,
  buildPlace,
} from '../../support/builders';
import {
  buildItinerary,
  buildPlanContext,
  buildStop,
  listSchedule,
} from '../../support/itineraries';

const beach = buildPlace({
  id: 'beach',
  monsoonExposure: 'exposed',
  bestTimes: ['sunset'],
});
// 5.5 km north of the beach.
const temple = buildPlace({
  id: 'temple',
  category: 'temple',
  lat: 7.87,
  hours: buildDailyHours([10, 17]),
  foreignerFeeThb: 100,
});
const bar = buildPlace({
  id: 'bar',
  category: 'bar',
  minimumAge: 20,
  hours: buildDailyHours([17, 26]),
});
const grill = buildPlace({
  id: 'grill',
  kind: 'eat',
  category: 'restaurant',
  priceLevel: 2,
});
const island = buildPlace({id: 'island', category: 'island', isBoatOnly: true});
const context = buildPlanContext([beach, temple, bar, grill, island]);
const AUGUST = {startDate: '2027-08-09', endDate: '2027-08-09'};

function listEntries(stops, itineraryOverrides, contextOverrides) {
  return buildTimeline(buildItinerary([stops], itineraryOverrides), 0, {
    ...context,
    ...contextOverrides,
  }).entries;
}

test('stop follows the previous one after its travel time', () => {
  const itinerary = buildItinerary([[buildStop('beach'), buildStop('temple')]]);

  expect(listSchedule(itinerary, context)).toEqual([
    '09:00 beach',
    '10:20 temple',
  ]);
});

test('stop waits for its place to open', () => {
  expect(
    listSchedule(buildItinerary([[buildStop('temple')]]), context),
  ).toEqual(['10:00 temple']);
});

test('leg without a known road is a marked estimate', () => {
  const [, {leg}] = listEntries([buildStop('beach'), buildStop('temple')]);

  expect(leg).toMatchObject({isEstimate: true, line: null});
});

test('road replaces the estimate', () => {
  const road = {
    durationS: 1800,
    distanceM: 9000,
    isEstimate: false,
    line: [beach, temple],
  };
  const roadsByKey = {[getRoadKey(beach, temple)]: road};

  const [, entry] = listEntries(
    [buildStop('beach'), buildStop('temple')],
    {},
    {roadsByKey},
  );

  expect(entry).toMatchObject({startMinute: 635, leg: {isEstimate: false}});
});

test('boat-only place gets no road leg', () => {
  const [, {leg}] = listEntries([buildStop('beach'), buildStop('island')]);

  expect(leg).toMatchObject({mode: 'boat', line: null});
});

test.each([
  ['closed', buildStop('temple', {startTime: '18:00'}), {}],
  ['closesEarly', buildStop('temple', {startTime: '16:30'}), {}],
  ['dark', buildStop('beach', {startTime: '20:00'}), {}],
  ['ripCurrents', buildStop('beach'), AUGUST],
  ['minimumAge', buildStop('bar'), {hasChildren: true}],
  ['hoursUnknown', buildStop('grill'), {}],
  ['withdrawn', buildStop('atlantis'), {}],
])('stop is flagged as %s', (expectedWarning, stop, overrides) => {
  expect(listEntries([stop], overrides)[0].warnings).toEqual([expectedWarning]);
});

test('visit that passes midnight within the hours is not flagged', () => {
  expect(
    listEntries([buildStop('bar', {startTime: '23:30'})])[0].warnings,
  ).toEqual([]);
});

test('stop pushed past midnight is flagged', () => {
  const stops = [buildStop('bar', {startTime: '23:30'}), buildStop('grill')];

  expect(listEntries(stops)[1].warnings).toContain('afterMidnight');
});

test('bar is flagged on the second day of an alcohol ban', () => {
  const events = [{hasAlcoholBan: true, dates: ['2027-01-10'], dayCount: 2}];

  expect(listEntries([buildStop('bar')], {}, {events})[0].warnings).toEqual([
    'alcoholBan',
  ]);
});

test('fixed time that cannot be reached is kept and flagged', () => {
  const fixedStop = buildStop('temple', {
    startTime: '10:05',
    isTimeFixed: true,
  });

  const [, entry] = listEntries([buildStop('beach'), fixedStop]);

  expect(entry).toMatchObject({startMinute: 605, warnings: ['late']});
});

test.each([
  [{slot: 'sunset'}, 'en', /^Timed for sunset at 18:2\d$/],
  [{slot: 'sunset'}, 'th', /^ทันพระอาทิตย์ตกเวลา 18:2\d$/],
  [{startTime: '10:00'}, 'en', /^You chose beaches$/],
])(
  'reason of a stop with %j in %s is true of its time',
  (overrides, language, expectedReason) => {
    const itinerary = buildItinerary([[buildStop('beach', overrides)]]);
    const timeline = buildTimeline(itinerary, 0, context);

    const reason = describeReason(timeline.entries[0], {
      timeline,
      itinerary,
      area: buildArea(),
      locale: buildLocale(language),
    });

    expect(reason).toMatch(expectedReason);
  },
);

test('cost sums known prices and counts the unpriced stops', () => {
  const entries = listEntries(
    ['beach', 'temple', 'grill'].map(id => buildStop(id)),
  );

  expect(estimateCost(entries)).toMatchObject({
    lowThb: 250,
    highThb: 450,
    unpricedCount: 1,
  });
});
