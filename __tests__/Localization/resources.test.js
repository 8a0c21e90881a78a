import {readFileSync, readdirSync} from 'node:fs';
import path from 'node:path';
import openApi from '../../server/openapi.json';
import {LANGUAGES, RESOURCES} from '../../src/Localization/resources';
import {CUISINES} from '../../src/Services/placeFilters';
import {CATEGORY_THEMES} from '../../src/Theme/categoryTheme';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');
const PLURAL_SUFFIX = /_(one|few|many|other)$/;
// i18next picks these variants by the `context` option.
const CONTEXT_SUFFIX = /(?<=^weather\.skies\.\w+)_day$/;
// Read from RESOURCES as whole objects, without `t`.
const OBJECT_KEY_PREFIXES = ['currencies.', 'recorder.notification.'];

/** Returns `[key, text]` of each string, with keys such as `places.count_one`. */
function listEntries(resource, prefix = '') {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : listEntries(value, `${prefix}${key}.`),
  );
}

const removePluralSuffix = key => key.replace(PLURAL_SUFFIX, '');

function listKeys(resource) {
  const keys = listEntries(resource).map(([key]) => removePluralSuffix(key));
  return [...new Set(keys)].sort();
}

function listPluralKeys(resource) {
  return listEntries(resource)
    .map(([key]) => key)
    .filter(key => PLURAL_SUFFIX.test(key))
    .sort();
}

function listPlaceholders(text) {
  return [...new Set(text.match(/{{.*?}}/g))].sort();
}

function readSource() {
  return readdirSync(SOURCE_DIRECTORY, {recursive: true})
    .filter(name => name.endsWith('.js'))
    .map(name => readFileSync(path.join(SOURCE_DIRECTORY, name), 'utf8'))
    .join('\n');
}

const listCaptures = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

/** Turns each template such as `roles.${role}` into a pattern that captures its variable parts. */
function listDynamicKeyPatterns(source) {
  return listCaptures(source, /`(\w+\.[\w.]*\$\{[^`]*)`/g).map(template => {
    const literalParts = template
      .split(/\$\{.*?\}/)
      .map(part => part.replace(/\W/g, '\\$&'));
    return new RegExp(`^${literalParts.join('(\\w+)')}$`);
  });
}

/** A key is used if it is a literal, or fits a template with values that the source or API names. */
function listUnusedKeys(keys, source) {
  const literals = new Set(listCaptures(source, /['"]([\w.]+)['"]/g));
  const values = new Set([
    ...literals,
    ...listCaptures(source, /(\w+): /g),
    ...listCaptures(JSON.stringify(openApi), /"(\w+)"/g),
  ]);
  const isValue = part => values.has(part) || /^\d$/.test(part);
  const patterns = listDynamicKeyPatterns(source);
  return keys
    .map(key => key.replace(CONTEXT_SUFFIX, ''))
    .filter(key => !literals.has(key))
    .filter(key => !OBJECT_KEY_PREFIXES.some(prefix => key.startsWith(prefix)))
    .filter(
      key =>
        !patterns.some(pattern => key.match(pattern)?.slice(1).every(isValue)),
    );
}

describe.each(LANGUAGES)('%s', language => {
  test('has exactly the English keys', () => {
    expect(listKeys(RESOURCES[language])).toEqual(listKeys(RESOURCES.en));
  });

  test('has exactly its own plural forms of each English plural', () => {
    const {pluralCategories} = new Intl.PluralRules(language).resolvedOptions();
    const baseKeys = new Set(
      listPluralKeys(RESOURCES.en).map(removePluralSuffix),
    );
    const expectedKeys = [...baseKeys].flatMap(key =>
      pluralCategories.map(category => `${key}_${category}`),
    );

    expect(listPluralKeys(RESOURCES[language])).toEqual(expectedKeys.sort());
  });

  test('has the English placeholders in each string', () => {
    const englishTexts = Object.fromEntries(listEntries(RESOURCES.en));
    // A singular may leave out its count, except in Russian, where it also serves 21 and 31.
    const isRequired = (key, placeholder) =>
      language === 'ru' ||
      !key.endsWith('_one') ||
      !placeholder.startsWith('{{count');
    const describePlaceholders = (key, text) =>
      `${key}: ${listPlaceholders(text).filter(placeholder => isRequired(key, placeholder))}`;
    const entries = listEntries(RESOURCES[language]);

    expect(
      entries.map(([key, text]) => describePlaceholders(key, text)),
    ).toEqual(
      entries.map(([key]) =>
        describePlaceholders(
          key,
          englishTexts[key.replace(PLURAL_SUFFIX, '_other')],
        ),
      ),
    );
  });
});

test('every literal key in the source exists', () => {
  const keys = listKeys(RESOURCES.en);
  const sourceKeys = listCaptures(
    readSource(),
    /(?:\bt\(\s*|(?:text|title)Key: )'([\w.]+)'/g,
  );

  expect(sourceKeys.filter(key => !keys.includes(key))).toEqual([]);
});

test('every key is used', () => {
  expect(listUnusedKeys(listKeys(RESOURCES.en), readSource())).toEqual([]);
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
