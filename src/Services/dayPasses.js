import {parseIsoDate} from './localTime';
import {getIntervals} from './openingHours';

export const EMPTY_DAY_PASS_FILTERS = {
  category: null,
  areaId: null,
  isOpenToday: false,
};

export function isPriceExpired({priceValidUntil}, today) {
  return priceValidUntil !== undefined && parseIsoDate(priceValidUntil) < today;
}

function matchesFilters(dayPass, {category, areaId, isOpenToday}, today) {
  const hasHoursToday =
    dayPass.hours !== undefined && getIntervals(dayPass, today).length > 0;
  return (
    (!category || dayPass.category === category) &&
    (!areaId || dayPass.venue.areaId === areaId) &&
    (!isOpenToday || hasHoursToday)
  );
}

/** Keeps the editors' order, with expired prices last. */
export function filterDayPasses(dayPasses, filters, today) {
  const matches = dayPasses.filter(dayPass =>
    matchesFilters(dayPass, filters, today),
  );
  return [
    ...matches.filter(dayPass => !isPriceExpired(dayPass, today)),
    ...matches.filter(dayPass => isPriceExpired(dayPass, today)),
  ];
}

/** Returns each venue's first pass that has a current price. */
export function listFeaturedDayPasses(dayPasses, today) {
  return dayPasses
    .filter(dayPass => !isPriceExpired(dayPass, today))
    .filter(
      (dayPass, index, current) =>
        current.findIndex(other => other.venue.name === dayPass.venue.name) ===
        index,
    );
}
