import {parseIsoDate} from '../../src/Services/localTime';
import {
  findTideTurns,
  getSeaSeason,
  listTidePoints,
} from '../../src/Services/sea';
import {
  findConditions,
  getSky,
  getUvLevel,
  listUpcomingDays,
  MS_PER_HOUR,
} from '../../src/Services/weather';
import {parseBangkokMs} from '../support/builders';

const toMs = time => parseBangkokMs(`2027-01-13T${time}`);
const toIso = time => new Date(toMs(time)).toISOString();
const FORECAST = {
  current: {time: toIso('10:15'), temperatureC: 30, uvIndex: null},
  hours: [
    {time: toIso('10:00'), temperatureC: 29, uvIndex: 6},
    {time: toIso('14:00'), temperatureC: 33, uvIndex: 9},
  ],
  days: [{date: '2027-01-12'}, {date: '2027-01-13'}],
};
const toPoints = levels =>
  levels.map((levelM, index) => ({levelM, timeMs: index * MS_PER_HOUR}));

test('recent values are completed from the hourly forecast', () => {
  expect(findConditions(FORECAST, toMs('10:30'))).toMatchObject({
    temperatureC: 30,
    uvIndex: 6,
  });
});

test('hours after the fetch, the hourly forecast stands for now', () => {
  expect(findConditions(FORECAST, toMs('14:30')).temperatureC).toBe(33);
});

test('expired forecast gives no current conditions', () => {
  expect(findConditions(FORECAST, toMs('15:00'))).toBeNull();
});

test('past days are left out', () => {
  expect(listUpcomingDays(FORECAST, parseIsoDate('2027-01-13'))).toMatchObject([
    {date: '2027-01-13'},
  ]);
});

test.each([
  [0, 'clear'],
  [51, 'drizzle'],
  [81, 'showers'],
  [95, 'thunderstorm'],
  [null, 'unknown'],
])('weather code %s is %s', (weatherCode, expectedSky) => {
  expect(getSky(weatherCode)).toBe(expectedSky);
});

test.each([
  [2.4, 'low'],
  [2.5, 'moderate'],
  [11, 'extreme'],
])('UV index %d is %s', (uvIndex, expectedLevel) => {
  expect(getUvLevel(uvIndex)).toBe(expectedLevel);
});

test.each([
  ['2027-04-30', 'dry'],
  ['2027-05-01', 'monsoon'],
  ['2027-10-31', 'monsoon'],
  ['2027-11-01', 'dry'],
])('%s is in the %s season', (isoDate, expectedSeason) => {
  expect(getSeaSeason(parseIsoDate(isoDate))).toBe(expectedSeason);
});

test('two equal levels make one high tide between them', () => {
  expect(findTideTurns(toPoints([0.5, 1, 1, 0.5]))).toEqual([
    {type: 'high', timeMs: 1.5 * MS_PER_HOUR},
  ]);
});

test('level that pauses while rising is no tide turn', () => {
  expect(findTideTurns(toPoints([0, 0.5, 0.5, 1]))).toEqual([]);
});

test('hours without a sea level make no tide curve', () => {
  const hours = ['10:00', '11:00', '12:00', '13:00'].map(time => ({
    time: toIso(time),
    seaLevelM: null,
  }));

  expect(listTidePoints(hours, toMs('10:00'))).toEqual([]);
});
