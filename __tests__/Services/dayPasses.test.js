import {
  EMPTY_DAY_PASS_FILTERS,
  filterDayPasses,
  isPriceExpired,
  listFeaturedDayPasses,
} from '../../src/Services/dayPasses';
import {parseIsoDate} from '../../src/Services/localTime';
import {buildDailyHours} from '../support/builders';

const TODAY = parseIsoDate('2027-01-13');
const CURRENT = {id: 'current', venue: {name: 'Catch'}};
const EXPIRED = {
  id: 'expired',
  venue: {name: 'Yona'},
  priceValidUntil: '2027-01-12',
};

test('price is current on its last day', () => {
  expect(isPriceExpired({priceValidUntil: '2027-01-13'}, TODAY)).toBe(false);
});

test('passes with an expired price come last', () => {
  expect(
    filterDayPasses([EXPIRED, CURRENT], EMPTY_DAY_PASS_FILTERS, TODAY),
  ).toEqual([CURRENT, EXPIRED]);
});

test('open today leaves out unknown hours', () => {
  const openPass = {...CURRENT, hours: buildDailyHours([9, 17])};
  const filters = {...EMPTY_DAY_PASS_FILTERS, isOpenToday: true};

  expect(filterDayPasses([CURRENT, openPass], filters, TODAY)).toEqual([
    openPass,
  ]);
});

test('featured passes are one per venue, with a current price', () => {
  const dayPasses = [EXPIRED, CURRENT, {...CURRENT, id: 'second'}];

  expect(listFeaturedDayPasses(dayPasses, TODAY)).toEqual([CURRENT]);
});
