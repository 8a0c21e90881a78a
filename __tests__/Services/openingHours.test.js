import {toLocalTime} from '../../src/Services/localTime';
import {getIntervals, getOpenStatus} from '../../src/Services/openingHours';
import {
  describeOpenStatus,
  formatIntervals,
} from '../../src/Services/openingHoursText';
import {
  TIME_ZONE,
  buildDailyHours,
  buildLocalTime,
  buildLocale,
  buildPlace,
} from '../support/builders';

const MONDAY = '2027-01-11';
const SUNDAY = '2027-01-10';
const NINE_TO_FIVE = buildDailyHours([9, 17]);

function describeAt(dateTime, overrides, language) {
  const time = buildLocalTime(dateTime);
  return describeOpenStatus(
    getOpenStatus(buildPlace(overrides), time),
    time,
    buildLocale(language),
  );
}

test('Sunday hours that pass midnight are open early on a closed Monday', () => {
  const hours = {weekly: [[], [], [], [], [], [], [[1080, 1560]]]};

  expect(describeAt(`${MONDAY}T01:00`, {hours}).summary).toBe(
    'Open until 02:00',
  );
});

test('between split hours the place is closed until the second range', () => {
  const hours = buildDailyHours([11, 14], [17, 22]);

  expect(describeAt(`${MONDAY}T15:00`, {hours})).toMatchObject({
    label: 'Closed',
    detail: 'Opens 17:00',
  });
});

test('split hours list both ranges', () => {
  const place = buildPlace({hours: buildDailyHours([11, 14], [17, 22])});

  const intervals = getIntervals(place, buildLocalTime(`${MONDAY}T15:00`).day);

  expect(formatIntervals(intervals, buildLocale())).toBe(
    '11:00–14:00, 17:00–22:00',
  );
});

test('on its day off the place opens on Monday at 08:00', () => {
  const hours = {weekly: [...Array(6).fill([[480, 1200]]), []]};

  expect(describeAt(`${SUNDAY}T12:00`, {hours})).toMatchObject({
    label: 'Closed',
    detail: 'Opens Monday 08:00',
  });
});

test('during a dated closure the place opens on the first weekday after it', () => {
  const hours = {
    weekly: [...Array(5).fill([[540, 1200]]), [], []],
    closures: [{startDate: '2027-01-07', endDate: '2027-02-26'}],
  };

  expect(describeAt('2027-01-13T12:00', {hours}).detail).toBe(
    'Opens 1 March, 09:00',
  );
});

test('status follows the time in Bangkok and not the time zone of the phone', () => {
  const time = toLocalTime(Date.parse('2027-01-13T11:00:00Z'), TIME_ZONE);

  expect(getOpenStatus(buildPlace({hours: NINE_TO_FIVE}), time).state).toBe(
    'closed',
  );
});

test('missing hours are neither open nor closed', () => {
  expect(describeAt(`${MONDAY}T12:00`, {})).toMatchObject({
    label: 'Hours unknown',
    tone: 'neutral',
  });
});

test.each([
  ['08:59', 'Closed until 09:00'],
  ['09:00', 'Open until 17:00'],
  ['16:40', 'Closes in 20 min'],
  ['17:00', 'Closed until 09:00 tomorrow'],
])('at %s hours of 09:00 to 17:00 read "%s"', (time, expectedSummary) => {
  expect(describeAt(`${MONDAY}T${time}`, {hours: NINE_TO_FIVE}).summary).toBe(
    expectedSummary,
  );
});

test('adjoining whole days are open 24 hours and never about to close', () => {
  expect(
    describeAt(`${MONDAY}T23:50`, {hours: buildDailyHours([0, 24])}).summary,
  ).toBe('Open 24 hours');
});

test('outside its season the place opens on the first day of the next one', () => {
  const place = {hours: NINE_TO_FIVE, seasonMonths: [11, 12, 1, 2, 3, 4]};

  expect(describeAt('2027-08-10T12:00', place)).toMatchObject({
    label: 'Out of season',
    detail: 'Opens 1 November, 09:00',
  });
});

test('status is described in Thai', () => {
  expect(
    describeAt(`${MONDAY}T12:00`, {hours: NINE_TO_FIVE}, 'th').summary,
  ).toBe('เปิดถึง 17:00 น.');
});
