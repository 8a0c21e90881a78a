import {findSupportedLanguage} from '../../src/Localization/resources';
import {searchCountries} from '../../src/Services/countries';
import {
  formatDay,
  formatDistance,
  formatDuration,
} from '../../src/Services/formatting';
import {parseIsoDate} from '../../src/Services/localTime';
import {parseAmount} from '../../src/Services/Money/amountInput';
import {searchCurrencies} from '../../src/Services/Money/currencies';
import {buildExpenseCsv} from '../../src/Services/Money/expenseCsv';
import {formatMoney, groupDigits} from '../../src/Services/Money/moneyText';
import {formatTripDates} from '../../src/Services/Plan/planText';
import {formatRating} from '../../src/Services/reviews';
import {getScript} from '../../src/Theme/typography';
import {buildLocale} from '../support/builders';

test.each([
  [['zh-Hans-CN'], 'zh'],
  [['de-AT', 'en-US'], 'de'],
  [['kk-KZ', 'ru-KZ'], 'ru'],
  [['fr-FR'], 'en'],
  [[], 'en'],
])('a phone set to %j gets %s', (languageTags, expectedLanguage) => {
  expect(findSupportedLanguage(languageTags)).toBe(expectedLanguage);
});

test.each([
  ['zh', '3月8日'],
  ['ru', '8 марта'],
  ['de', '8. März'],
])('a date in %s reads %s', (language, expectedText) => {
  expect(formatDay(parseIsoDate('2027-03-08'), language, 'dayMonth')).toBe(
    expectedText,
  );
});

test.each([
  ['zh', '฿1,234.50'],
  ['ru', '฿1\u00A0234,50'],
  ['de', '฿1.234,50'],
])('money in %s reads %s', (language, expectedText) => {
  expect(formatMoney(1234.5, 'THB', language)).toBe(expectedText);
});

test.each([
  ['zh', '2027年3月8日–3月10日'],
  ['de', '8.–10. März 2027'],
])('trip dates in %s read %s', (language, expectedText) => {
  const dates = {startDate: '2027-03-08', endDate: '2027-03-10'};

  expect(formatTripDates(dates, language)).toBe(expectedText);
});

test('a Russian distance has a decimal comma', () => {
  expect(formatDistance(2400, buildLocale('ru'))).toBe('2,4 км');
});

test('a whole German rating keeps its decimal', () => {
  expect(formatRating(4, 'de')).toBe('4,0');
});

test('a German keypad entry shows its trailing comma', () => {
  expect(groupDigits('1200.', 'de')).toBe('1.200,');
});

test.each([
  [1, '1 час'],
  [2, '2 часа'],
  [5, '5 часов'],
  [21, '21 час'],
])('%d hours in Russian read %s', (hours, expectedText) => {
  expect(formatDuration(hours * 60, buildLocale('ru'))).toBe(expectedText);
});

test.each([
  ['12,50', 'THB', 'de', 12.5],
  ['12,50', 'THB', 'ru', 12.5],
  ['1.200', 'THB', 'de', 1200],
  ['1,234', 'KWD', 'en', 1234],
  ['1,234', 'KWD', 'de', 1.234],
  ['1,234', 'KWD', 'ru', 1.234],
  ['1.234', 'KWD', 'de', 1234],
])('%s %s typed in %s is %d', (text, currency, language, expectedAmount) => {
  expect(parseAmount(text, currency, language)).toBe(expectedAmount);
});

test('a German CSV has semicolons and decimal commas', () => {
  const expense = {
    date: '2027-03-08',
    category: 'food',
    amount: 12.5,
    currency: 'EUR',
    rate: 0.025,
    amountThb: 500,
  };

  const [, row] = buildExpenseCsv([expense], 'de').split('\r\n');

  expect(row).toBe('2027-03-08;food;"";12,50;EUR;0,025;500,00');
});

test('countries are sorted by the alphabet of the language', () => {
  const names = searchCountries('reich', 'de').map(({name}) => name);

  expect(names).toEqual(['Frankreich', 'Österreich', 'Vereinigtes Königreich']);
});

test('a currency is found by its Russian name', () => {
  expect(searchCurrencies(['EUR', 'USD'], 'евро', 'ru')).toEqual(['EUR']);
});

test.each([
  ['Kata', 'de', 'latin'],
  ['Kata', 'ru', 'system'],
  ['Привет', 'en', 'system'],
  ['你好', 'th', 'system'],
  ['กะตะ', 'zh', 'thai'],
])(
  '"%s" in the %s interface uses the %s fonts',
  (text, language, expectedScript) => {
    expect(getScript(text, language)).toBe(expectedScript);
  },
);
