import {toLocalTime} from '../../src/Services/localTime';
import {createI18n} from '../../src/Localization/i18n';

export const TIME_ZONE = 'Asia/Bangkok';

export function buildLocale(language = 'en') {
  return {t: createI18n(language).t, language};
}

/** `dateTime` is a wall-clock time in Bangkok, such as `2027-01-13T15:00`. */
export function parseBangkokMs(dateTime) {
  return Date.parse(`${dateTime}:00+07:00`);
}

export function buildLocalTime(dateTime) {
  return toLocalTime(parseBangkokMs(dateTime), TIME_ZONE);
}

/** Returns hours with the same `[open, close]` intervals, given in hours, on every day. */
export function buildDailyHours(...intervals) {
  return {
    weekly: Array(7).fill(
      intervals.map(interval => interval.map(hour => hour * 60)),
    ),
  };
}

export function buildPlace(overrides = {}) {
  return {
    id: 'kata-beach',
    areaId: 'kata',
    kind: 'do',
    category: 'beach',
    name: 'Kata Beach',
    lat: 7.8205,
    lng: 98.2975,
    isCurated: true,
    priority: 3,
    ...overrides,
  };
}

export function buildArea(overrides = {}) {
  return {
    id: 'kata',
    name: 'Kata',
    nameTh: 'กะตะ',
    aliases: [],
    tagline: 'Surf, families',
    scene: 'beach',
    lat: 7.82,
    lng: 98.3,
    ...overrides,
  };
}

export function buildRegion(overrides = {}) {
  return {
    id: 'phuket',
    status: 'live',
    name: 'Phuket',
    nameTh: 'ภูเก็ต',
    tagline: 'The whole island',
    scene: 'beach',
    timeZone: TIME_ZONE,
    lat: 7.8804,
    lng: 98.3923,
    ...overrides,
  };
}

export function buildCatalog(overrides = {}) {
  return {
    regionId: 'phuket',
    language: 'en',
    regions: [buildRegion()],
    areas: [buildArea()],
    places: [buildPlace()],
    withdrawnPlaces: [],
    ...overrides,
  };
}
