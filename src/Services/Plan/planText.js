import {
  formatBaht,
  formatClockTime,
  formatDay,
  formatDistance,
  formatDuration,
  formatNumber,
  formatPriceLevel,
  joinDetails,
} from '../formatting';
import {buildMapUrl} from '../links';
import {parseIsoDate} from '../localTime';
import {getDisplayName} from '../names';
import {buildTimelines} from './timeline';
import {countDays} from './tripDates';

const MEAL_START_RANGES = {lunch: [660, 900], dinner: [1020, 1320]};

export function getTripTitle(itinerary, region, {t, language}) {
  return (
    itinerary.title ??
    t('plan.defaultTitle', {
      count: countDays(itinerary),
      region: getDisplayName(region, language),
    })
  );
}

/** "12–14 Jan 2027", or "30 Jan – 2 Feb 2027". */
export function formatTripDates({startDate, endDate}, language) {
  const firstDay = parseIsoDate(startDate);
  const lastDay = parseIsoDate(endDate);
  const end = formatDay(lastDay, language, 'date');
  if (startDate === endDate) {
    return end;
  }
  // Chinese dates start with the year, so the end is the part to shorten.
  if (language === 'zh') {
    return `${formatDay(firstDay, language, 'date')}–${formatDay(lastDay, language, 'dayMonth')}`;
  }
  const isSameMonth = startDate.slice(0, -3) === endDate.slice(0, -3);
  const ordinalMark = language === 'de' ? '.' : '';
  return isSameMonth
    ? `${formatDay(firstDay, language, 'dayOfMonth')}${ordinalMark}–${end}`
    : `${formatDay(firstDay, language, 'dayShortMonth')} – ${end}`;
}

/** Names the day's boat trip, or else the one or two areas in which most of it is spent. */
export function getDayTitle({entries}, areasById, {t, language}) {
  const visits = entries.filter(entry => entry.place);
  const dayTrip = visits.find(({stop}) => stop.slot === 'day_trip');
  if (dayTrip) {
    return t('plan.dayTitles.boat', {
      name: getDisplayName(dayTrip.place, language),
    });
  }
  const minutesByAreaId = new Map();
  for (const {place, stop} of visits) {
    const minutes = minutesByAreaId.get(place.areaId) ?? 0;
    minutesByAreaId.set(place.areaId, minutes + stop.durationMinutes);
  }
  const mainAreaIds = [...minutesByAreaId.keys()]
    .sort(
      (first, second) =>
        minutesByAreaId.get(second) - minutesByAreaId.get(first),
    )
    .slice(0, 2);
  const [first, second] = [...minutesByAreaId.keys()]
    .filter(areaId => mainAreaIds.includes(areaId))
    .map(areaId => getDisplayName(areasById.get(areaId), language));
  if (!first) {
    return t('plan.dayTitles.free');
  }
  return second
    ? t('plan.dayTitles.twoAreas', {first, second})
    : t('plan.dayTitles.oneArea', {first});
}

/** Returns "Lunch" or "Dinner" while the stop is one, and otherwise its category. */
function getStopLabel({stop, place, startMinute}, t) {
  const isEatery = place.category === 'restaurant';
  const meal = Object.keys(MEAL_START_RANGES).find(slot => {
    const [earliest, latest] = MEAL_START_RANGES[slot];
    const isMealTime = earliest <= startMinute && startMinute <= latest;
    return isMealTime && (isEatery || stop.slot === slot);
  });
  return t(meal ? `plan.meals.${meal}` : `category.${place.category}`);
}

function describePrice({priceLevel, foreignerFeeThb, category}, {t, language}) {
  if (priceLevel) {
    return formatPriceLevel(priceLevel);
  }
  if (foreignerFeeThb === 0) {
    // Free entry to a market would read as a free dinner.
    return category === 'market' ? null : t('plan.free');
  }
  return foreignerFeeThb && formatBaht(foreignerFeeThb, language);
}

export function describeStop(entry, locale) {
  return joinDetails(
    getStopLabel(entry, locale.t),
    formatDuration(entry.stop.durationMinutes, locale),
    describePrice(entry.place, locale),
  );
}

export function describeLeg(leg, {isFromStay, locale}) {
  const {t, language} = locale;
  if (leg.mode === 'boat') {
    return t(
      leg.destination.isBoatOnly ? 'plan.legs.toBoat' : 'plan.legs.fromBoat',
    );
  }
  const duration = formatDuration(leg.minutes, locale);
  return joinDetails(
    isFromStay &&
      t('plan.legs.fromStay', {area: getDisplayName(leg.origin, language)}),
    leg.mode === 'walk' ? t('plan.legs.walk', {duration}) : duration,
    leg.isEstimate
      ? t('plan.legs.estimate')
      : leg.distanceM > 0 && formatDistance(leg.distanceM, locale),
  );
}

export function describeCost(cost, {t, language}) {
  const {lowThb, highThb, isOpenEnded, pricedCount} = cost;
  const low = formatBaht(lowThb, language);
  if (pricedCount === 0) {
    return t('plan.cost.unknown');
  }
  if (isOpenEnded) {
    return t('plan.cost.from', {amount: low});
  }
  if (lowThb === 0 && highThb > 0) {
    return t('plan.cost.upTo', {amount: formatBaht(highThb, language)});
  }
  const amount =
    lowThb === highThb ? low : `${low}–${formatNumber(highThb, language)}`;
  return t('plan.cost.about', {amount});
}

function describeSharedStop({stop, place, startMinute, warnings}, locale) {
  const {t, language} = locale;
  return [
    `${formatClockTime(startMinute)} ${getDisplayName(place, language)}`,
    stop.note,
    ...warnings.map(key => t(`plan.warnings.${key}`, {age: place.minimumAge})),
    buildMapUrl(place),
  ]
    .filter(Boolean)
    .join('\n  ');
}

export function buildShareText(itinerary, context, locale) {
  const {language} = locale;
  const heading = joinDetails(
    getTripTitle(itinerary, context.region, locale),
    formatTripDates(itinerary, language),
  );
  const days = buildTimelines(itinerary, context).map(timeline =>
    [
      joinDetails(
        formatDay(timeline.day, language, 'shortDate'),
        getDayTitle(timeline, context.areasById, locale),
      ),
      ...timeline.entries
        .filter(entry => entry.place)
        .map(entry => describeSharedStop(entry, locale)),
    ].join('\n'),
  );
  return [heading, ...days].join('\n\n');
}
