import {getCountryName, searchCountries} from '../../src/Services/countries';

test.each([
  ['CN', 'en', 'China'],
  ['RU', 'ru', 'Россия'],
  ['GB', 'en', 'United Kingdom'],
])('%s has its common name in %s', (code, language, expectedName) => {
  expect(getCountryName(code, language)).toBe(expectedName);
});

test('country is found by its official name', () => {
  expect(searchCountries('Russian Federation', 'en')).toEqual([
    {code: 'RU', name: 'Russia'},
  ]);
});
