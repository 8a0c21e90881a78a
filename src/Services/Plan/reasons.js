/** Why a stop is in the plan. Derived from its current time and date, so edits keep it true. */
import {formatClockTime, formatDay, formatInlineNoun} from '../formatting';
import {getWeekday} from '../localTime';
import {getDisplayName} from '../names';
import {getTimeOfDay} from '../sun';
import {findInterest, matchesDiet} from './choices';
import {isMonsoon} from './warnings';

const HIGHLIGHT_PRIORITY = 5;
const TOP_PICK_PRIORITY = 4;
const MAX_WEEKLY_OPEN_DAY_COUNT = 4;
const MAX_NEARBY_MINUTES = 15;

function isWeeklyMarketDay({category, hours}, day) {
  const openDays = hours?.weekly.filter(intervals => intervals.length > 0);
  return (
    category === 'market' &&
    openDays?.length <= MAX_WEEKLY_OPEN_DAY_COUNT &&
    hours.weekly[getWeekday(day)].length > 0
  );
}

/** Returns the first reason that applies to `entry`, which has a place. */
export function describeReason(entry, {timeline, itinerary, area, locale}) {
  const {t, language} = locale;
  const {place, leg, startMinute, endMinute} = entry;
  const {day, sunTimes} = timeline;
  const {sunsetMinute} = sunTimes;
  const timeOfDay = getTimeOfDay(startMinute, sunTimes);
  const isBestTime =
    timeOfDay !== 'sunset' && place.bestTimes?.includes(timeOfDay);
  const interest = findInterest(place, itinerary.interests);
  const isNearby =
    entry !== timeline.entries[0] && leg?.minutes <= MAX_NEARBY_MINUTES;

  if (itinerary.requiredPlaceIds.includes(place.id)) {
    return t('plan.reasons.required');
  }
  if (
    place.bestTimes?.includes('sunset') &&
    startMinute <= sunsetMinute &&
    sunsetMinute <= endMinute
  ) {
    return t('plan.reasons.sunset', {time: formatClockTime(sunsetMinute)});
  }
  if (isWeeklyMarketDay(place, day)) {
    return t('plan.reasons.marketDay', {
      weekday: formatDay(day, language, 'weekday'),
    });
  }
  if (isMonsoon(day) && place.monsoonExposure === 'sheltered') {
    return t('plan.reasons.sheltered');
  }
  if (itinerary.diet && matchesDiet(place, itinerary.diet)) {
    return t(`plan.reasons.diet.${itinerary.diet}`);
  }
  if (place.priority === HIGHLIGHT_PRIORITY) {
    return isBestTime
      ? t(`plan.reasons.highlightAt.${timeOfDay}`)
      : t('plan.reasons.highlight');
  }
  if (place.priority === TOP_PICK_PRIORITY) {
    return t('plan.reasons.topPick', {area: getDisplayName(area, language)});
  }
  if (place.kind === 'eat' && place.cuisines && isNearby) {
    return t('plan.reasons.nearbyFood', {
      cuisine: t(`cuisine.${place.cuisines[0]}`),
      minutes: leg.minutes,
    });
  }
  if (interest) {
    return t('plan.reasons.interest', {
      interest: formatInlineNoun(t(`plan.interests.${interest}`), language),
    });
  }
  if (isBestTime) {
    return t(`plan.reasons.bestTime.${timeOfDay}`);
  }
  return isNearby
    ? t('plan.reasons.nearby', {minutes: leg.minutes})
    : t('plan.reasons.inArea', {area: getDisplayName(area, language)});
}
