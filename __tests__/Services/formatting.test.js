import {
  formatDistance,
  formatMonthRanges,
  formatSourceDate,
} from '../../src/Services/formatting';
import {buildDirectionsUrl, buildPhoneUrl} from '../../src/Services/links';
import {normalizeCode} from '../../src/Services/signInInput';
import {buildLocale} from '../support/builders';

test.each([
  [347, '350 m'],
  [996, '1 km'],
  [8240, '8.2 km'],
  [23400, '23 km'],
])('%d metres read "%s"', (distanceM, expectedText) => {
  expect(formatDistance(distanceM, buildLocale())).toBe(expectedText);
});

test('season that crosses the new year is one range', () => {
  expect(formatMonthRanges([1, 2, 3, 4, 5, 10, 11, 12], 'en')).toBe('Oct–May');
});

test('source date without a day shows only the month', () => {
  expect(formatSourceDate('2026-10', 'en')).toBe('Oct 2026');
});

test('Thai dates show the Buddhist year', () => {
  expect(formatSourceDate('2026-10-15', 'th')).toContain('2569');
});

test.each(['123456', ' 123 456 ', '123-456', '๑๒๓๔๕๖'])(
  'code typed as "%s" is 123456',
  text => {
    expect(normalizeCode(text)).toBe('123456');
  },
);

test('phone link holds only the digits and the plus sign', () => {
  expect(buildPhoneUrl('+66 (76) 123-456')).toBe('tel:+6676123456');
});

test('directions on iOS open Apple Maps at the destination', () => {
  expect(buildDirectionsUrl({lat: 7.8, lng: 98.3}, 'ios')).toBe(
    'https://maps.apple.com/?daddr=7.8%2C98.3',
  );
});
