import {listAlternatives} from '../../../src/Services/Plan/alternatives';
import {
  addStop,
  changeDates,
  countStopsBeyond,
  moveStopToDay,
  removeStop,
  reorderStop,
} from '../../../src/Services/Plan/edits';
import {buildTimeline} from '../../../src/Services/Plan/timeline';
import {findDatesError} from '../../../src/Services/Plan/tripDates';
import {buildDailyHours, buildPlace} from '../../support/builders';
import {
  buildItinerary,
  buildPlanContext,
  buildStop,
  listSchedule,
} from '../../support/itineraries';

const buildRestaurant = (id, overrides) =>
  buildPlace({
    id,
    kind: 'eat',
    category: 'restaurant',
    hours: buildDailyHours([11, 22]),
    ...overrides,
  });
const weekdayHours = {weekly: [...Array(5).fill([[540, 1020]]), [], []]};
const places = [
  buildPlace({id: 'beach'}),
  buildPlace({id: 'museum', category: 'museum', hours: weekdayHours}),
  buildPlace({id: 'bar', category: 'bar', hours: buildDailyHours([20, 24])}),
  buildRestaurant('grill'),
  buildRestaurant('far-kitchen', {lat: 7.85}),
  buildRestaurant('near-kitchen', {lat: 7.83}),
  buildRestaurant('lunch-only', {hours: buildDailyHours([11, 14])}),
  buildRestaurant('splurge', {priceLevel: 4}),
];
const context = buildPlanContext(places);
const beachStop = buildStop('beach', {startTime: '09:00'});
const museumStop = buildStop('museum', {startTime: '10:05'});
const dinnerStop = buildStop('grill', {startTime: '18:30', slot: 'dinner'});
const plannedDay = buildItinerary([[beachStop, museumStop, dinnerStop]]);
const locate = index => ({dayIndex: 0, index});

test('removal moves later stops up, and dinner stays in the evening', () => {
  expect(listSchedule(removeStop(plannedDay, locate(0)), context)).toEqual([
    '09:00 museum',
    '18:00 grill',
  ]);
});

test('time that the member fixed survives an edit', () => {
  const itinerary = buildItinerary([
    [beachStop, {...museumStop, isTimeFixed: true}],
  ]);

  expect(listSchedule(removeStop(itinerary, locate(0)), context)).toEqual([
    '10:05 museum',
  ]);
});

test('stop dragged behind dinner is flagged as closed', () => {
  const {entries} = buildTimeline(
    reorderStop(plannedDay, locate(1), 2),
    0,
    context,
  );

  expect(entries[2].warnings).toEqual(['closed']);
});

test('dinner dragged earlier no longer waits for the evening', () => {
  expect(listSchedule(reorderStop(plannedDay, locate(2), 1), context)).toEqual([
    '09:00 beach',
    '11:00 grill',
    '12:05 museum',
  ]);
});

test('added stop goes where it is open and delays no meal', () => {
  expect(
    listSchedule(addStop(plannedDay, 0, buildStop('bar'), context), context).at(
      -1,
    ),
  ).toBe('20:00 bar');
});

test('stop moves to another day', () => {
  const moved = moveStopToDay(
    buildItinerary([[beachStop], []]),
    locate(0),
    1,
    context,
  );

  expect(moved.days.map(day => day.stops.length)).toEqual([0, 1]);
});

test('alternatives are open then, within the budget and nearest first', () => {
  const alternatives = listAlternatives(plannedDay, locate(2), places, context);

  expect(alternatives.map(place => place.id)).toEqual([
    'near-kitchen',
    'far-kitchen',
  ]);
});

describe('five-day trip', () => {
  const itinerary = buildItinerary(Array(5).fill([museumStop]));

  test('keeps its stops when moved, and rechecks them', () => {
    const moved = changeDates(itinerary, {
      startDate: '2027-01-14',
      endDate: '2027-01-18',
    });

    const warnings = moved.days.map(
      (_, dayIndex) =>
        buildTimeline(moved, dayIndex, context).entries[0].warnings,
    );

    expect(warnings).toEqual([[], [], ['closedAllDay'], ['closedAllDay'], []]);
  });

  test('counts the stops that shortening to three days would remove', () => {
    expect(
      countStopsBeyond(itinerary, {
        startDate: '2027-01-14',
        endDate: '2027-01-16',
      }),
    ).toBe(2);
  });
});

test.each([
  ['2027-01-10', 'reversed'],
  ['2027-01-11', null],
  ['2027-01-24', null],
  ['2027-01-25', 'tooLong'],
])('trip from 2027-01-11 to %s has the error %s', (endDate, expectedError) => {
  expect(findDatesError({startDate: '2027-01-11', endDate})).toBe(
    expectedError,
  );
});
