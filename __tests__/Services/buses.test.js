import {
  formatFare,
  formatWait,
  listNextDepartures,
} from '../../src/Services/buses';
import {buildLocale} from '../support/builders';

// 08:15, 09:00 and 23:30.
const DIRECTION = {departureMinutes: [495, 540, 1410]};

test.each([
  ['the terminus has its scheduled time', 0, 500, 540, 'scheduled'],
  [
    'a bus that has left the terminus is still ahead',
    45,
    500,
    540,
    'estimated',
  ],
  [
    'a stop without a time has the terminus time',
    undefined,
    500,
    540,
    'terminus',
  ],
  [
    'tomorrow’s first bus follows the last one',
    0,
    1420,
    1440 + 495,
    'scheduled',
  ],
  ['yesterday’s last bus arrives after midnight', 90, 30, 60, 'estimated'],
])('%s', (name, offsetMinutes, nowMinute, minute, basis) => {
  expect(listNextDepartures(DIRECTION, {offsetMinutes}, nowMinute, 1)).toEqual([
    {minute, basis},
  ]);
});

test.each([
  [1400, 'Now'],
  [1412, 'in 12 min'],
  [1440 + 495, 'Tomorrow'],
])('at minute 1400, a bus at minute %d is "%s"', (minute, expectedText) => {
  expect(formatWait({minute}, 1400, buildLocale())).toBe(expectedText);
});

test.each([
  [0, 0, 'Free'],
  [100, 100, '฿100'],
  [30, 100, '฿30–฿100'],
])('fare of %d to %d is "%s"', (minFareThb, maxFareThb, expectedText) => {
  expect(formatFare({minFareThb, maxFareThb}, buildLocale())).toBe(
    expectedText,
  );
});
