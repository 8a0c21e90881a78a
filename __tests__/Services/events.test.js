import {
  EMPTY_EVENT_FILTERS,
  findAlcoholBan,
  findNextOccurrence,
  isInProgress,
  listAgenda,
  listHighlights,
} from '../../src/Services/events';
import {buildEventShareText} from '../../src/Services/eventText';
import {parseIsoDate} from '../../src/Services/localTime';
import {buildLocale, buildLocalTime} from '../support/builders';

const WEDNESDAY = buildLocalTime('2027-01-13T10:00');

function buildEvent(overrides) {
  return {
    id: 'market',
    title: 'Market',
    category: 'market',
    dayCount: 1,
    dates: ['2027-01-13'],
    ...overrides,
  };
}

function listDays(events, filters, now = WEDNESDAY) {
  return listAgenda(events, {...EMPTY_EVENT_FILTERS, ...filters}, now).map(
    ({firstDay}) => firstDay,
  );
}

const toDays = (...isoDates) => isoDates.map(parseIsoDate);

test('agenda lists each event once, earliest first', () => {
  const events = [
    buildEvent({dates: ['2027-01-20']}),
    buildEvent({dates: ['2027-01-14', '2027-01-15']}),
  ];

  expect(listDays(events)).toEqual(toDays('2027-01-14', '2027-01-20'));
});

test('occurrence leaves the agenda at its end time', () => {
  const event = buildEvent({
    dates: ['2027-01-13', '2027-01-20'],
    startMinute: 360,
    endMinute: 600,
  });

  expect(listDays([event])).toEqual(toDays('2027-01-20'));
});

test('party is still on after midnight', () => {
  const event = buildEvent({startMinute: 23 * 60, endMinute: 28 * 60});
  const now = buildLocalTime('2027-01-14T01:00');

  expect(isInProgress(findNextOccurrence(event, now), now)).toBe(true);
});

test('festival of several days is not on between its daily hours', () => {
  const event = buildEvent({
    dates: ['2027-01-12'],
    dayCount: 3,
    startMinute: 14 * 60,
    endMinute: 23 * 60,
  });

  expect(isInProgress(findNextOccurrence(event, WEDNESDAY), WEDNESDAY)).toBe(
    false,
  );
});

test('today includes a festival that began earlier', () => {
  const events = [
    buildEvent({dates: ['2027-01-11'], dayCount: 3}),
    buildEvent({dates: ['2027-01-14']}),
  ];

  expect(listDays(events, {period: 'today'})).toEqual(toDays('2027-01-11'));
});

test.each([
  ['2027-01-13T10:00', ['2027-01-16', '2027-01-17']],
  ['2027-01-17T10:00', ['2027-01-17']],
])('weekend at %s is %j', (dateTime, expectedDates) => {
  const dates = [15, 16, 17, 18, 23].map(day => `2027-01-${day}`);

  expect(
    listDays(
      [buildEvent({dates})],
      {period: 'weekend'},
      buildLocalTime(dateTime),
    ),
  ).toEqual(toDays(...expectedDates));
});

test('area filter keeps region-wide events', () => {
  const events = [
    buildEvent(),
    buildEvent({dates: ['2027-01-14'], venue: {areaId: 'patong'}}),
  ];

  expect(listDays(events, {areaId: 'kata'})).toEqual(toDays('2027-01-13'));
});

test('highlights leave out a daily market', () => {
  const event = buildEvent({weekdays: [0, 1, 2, 3, 4, 5, 6]});

  expect(listHighlights([event], WEDNESDAY)).toEqual([]);
});

test('alcohol ban is the first that has not passed', () => {
  const events = ['2027-01-12', '2027-05-20', '2027-02-21'].map(date =>
    buildEvent({dates: [date], hasAlcoholBan: true}),
  );

  expect(findAlcoholBan([buildEvent(), ...events], WEDNESDAY.day).event).toBe(
    events[2],
  );
});

test('shared text says that a date is calculated', () => {
  const event = buildEvent({isDateCalculated: true});
  const occurrence = findNextOccurrence(event, WEDNESDAY);

  expect(buildEventShareText(event, occurrence, buildLocale())).toContain(
    '13 Jan · Calculated date',
  );
});
