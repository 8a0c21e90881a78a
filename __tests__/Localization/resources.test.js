import {readFileSync, readdirSync} from 'node:fs';
import path from 'node:path';
import openApi from '../../server/openapi.json';
import {LANGUAGES, RESOURCES} from '../../src/Localization/resources';
import {CUISINES} from '../../src/Services/placeFilters';
import {CATEGORY_THEMES} from '../../src/Theme/categoryTheme';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');
const PLURAL_SUFFIX = /_(one|other)$/;

function listKeys(resource, prefix = '') {
  const keys = Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string'
      ? prefix + key.replace(PLURAL_SUFFIX, '')
      : listKeys(value, `${prefix}${key}.`),
  );
  return [...new Set(keys)].sort();
}

function listKeysUsedInSource() {
  return readdirSync(SOURCE_DIRECTORY, {recursive: true})
    .filter(name => name.endsWith('.js'))
    .flatMap(name => [
      ...readFileSync(path.join(SOURCE_DIRECTORY, name), 'utf8').matchAll(
        /(?:\bt\(\s*|(?:text|title)Key: )'([\w.]+)'/g,
      ),
    ])
    .map(match => match[1]);
}

test.each(LANGUAGES)('%s has exactly the English keys', language => {
  expect(listKeys(RESOURCES[language])).toEqual(listKeys(RESOURCES.en));
});

test('every literal key in the source exists', () => {
  const keys = listKeys(RESOURCES.en);

  expect(listKeysUsedInSource().filter(key => !keys.includes(key))).toEqual([]);
});

test('every category of the API has a theme and a label', () => {
  const expectedCategories = [
    ...openApi.components.schemas.Category.enum,
  ].sort();

  expect(Object.keys(CATEGORY_THEMES).sort()).toEqual(expectedCategories);
  expect(Object.keys(RESOURCES.en.category).sort()).toEqual(expectedCategories);
});

test('every food style of the API can be filtered', () => {
  expect([...CUISINES].sort()).toEqual(
    [...openApi.components.schemas.Cuisine.enum].sort(),
  );
});
