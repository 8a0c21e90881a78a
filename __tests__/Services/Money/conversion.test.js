import {
  convertFromThb,
  convertToThb,
  isRateStale,
} from '../../../src/Services/Money/conversion';
import {
  getDefaultCurrency,
  searchCurrencies,
} from '../../../src/Services/Money/currencies';
import {formatAmount} from '../../../src/Services/Money/moneyText';

// The server's test_budgets.py has the same cases.
test.each([
  [10, 0.028, 357.14],
  [2.01, 2, 1.01],
  [1.07, 0.4, 2.68],
  [1, 735, 0],
  [1.234, 0.0086, 143.49],
])('%d at %d is %d baht', (amount, rate, expectedThb) => {
  expect(convertToThb(amount, rate)).toBe(expectedThb);
});

test.each([
  ['USD', 0.028, '28.00'],
  ['JPY', 4.7195, '4,720'],
  ['KWD', 0.0086, '8.600'],
])('1,000 baht in %s at %d shows as %s', (quote, rate, expectedText) => {
  expect(formatAmount(convertFromThb(1000, {quote, rate}), quote, 'en')).toBe(
    expectedText,
  );
});

test.each([
  ['2027-01-12T03:00:00Z', '2027-01-12', false],
  ['2027-01-12T02:59:00Z', '2027-01-12', true],
  ['2027-01-13T02:00:00Z', '2027-01-05', true],
])(
  'a rate fetched at %s and published on %s is stale: %s',
  (fetchedAt, publishedOn, isExpectedStale) => {
    const nowMs = Date.parse('2027-01-13T03:00:00Z');

    expect(isRateStale({fetchedAt, publishedOn}, nowMs)).toBe(isExpectedStale);
  },
);

test.each([
  ['DE', 'EUR'],
  ['TH', 'USD'],
  [null, 'USD'],
])('home country %s defaults to %s', (country, expectedCurrency) => {
  expect(getDefaultCurrency(country)).toBe(expectedCurrency);
});

test.each([
  ['jpy', 'JPY'],
  ['yen', 'JPY'],
  ['germany', 'EUR'],
  ['รูเบิล', 'RUB'],
])('a search for %s finds %s', (query, expectedCurrency) => {
  expect(searchCurrencies(['EUR', 'JPY', 'RUB'], query, 'en')[0]).toBe(
    expectedCurrency,
  );
});
