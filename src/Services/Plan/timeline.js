/** A day's times, which follow from its stops. Nothing here is stored. */
import {MS_PER_DAY, parseIsoDate} from '../localTime';
import {getIntervals} from '../openingHours';
import {getSunTimes} from '../sun';
import {TIME_STEP_MINUTES, buildLeg, roundUpToStep} from './legs';
import {getTripDay, parseClockTime} from './tripDates';
import {listWarnings} from './warnings';

/**
 * @typedef {{placesById: Map, areasById: Map, region: object, events: object[], roadsByKey: object}} PlanContext
 *
 * @typedef {object} TimelineEntry
 * @property {import('../Api/schema').ItineraryStop} stop
 * @property {import('../Api/schema').Place} [place] Missing once the place has been withdrawn.
 * @property {import('./legs').Leg | null} leg From the previous stop, or from the stay.
 * @property {number} startMinute
 * @property {number} endMinute
 * @property {number} freeMinutes Before the stop; negative when its fixed time cannot be met.
 * @property {string[]} warnings
 *
 * @typedef {{day: number, sunTimes: object, hasAlcoholBan: boolean, entries: TimelineEntry[]}} Timeline
 */

// The server's planner/windows.py has the same values.
const DEPARTURE_MINUTES = {relaxed: 570, normal: 540, packed: 480};
const SLOT_START_MINUTES = {
  lunch: 720,
  dinner: 1080,
  evening: 1050,
  day_trip: 540,
};

function getDaySunTimes(day, region) {
  const solarNoonMs = (day + 0.5 - region.lng / 360) * MS_PER_DAY;
  return getSunTimes(solarNoonMs, region);
}

function isAlcoholBanDay(events, day) {
  return events.some(
    event =>
      event.hasAlcoholBan &&
      event.dates
        .map(parseIsoDate)
        .some(firstDay => firstDay <= day && day < firstDay + event.dayCount),
  );
}

function getSlotStartMinute({slot, durationMinutes}, sunTimes) {
  return slot === 'sunset'
    ? roundUpToStep(sunTimes.sunsetMinute + TIME_STEP_MINUTES - durationMinutes)
    : (SLOT_START_MINUTES[slot] ?? 0);
}

/** Returns `minute`, or the later opening from which the whole visit fits. */
function waitForOpening(place, day, minute, durationMinutes) {
  const intervals = place?.hours ? getIntervals(place, day) : [];
  const interval = intervals.find(
    ([open, close]) => Math.max(open, minute) + durationMinutes <= close,
  );
  return interval ? Math.max(interval[0], minute) : minute;
}

function getStartMinute(stop, place, {arrivalMinute, isFirst, day, sunTimes}) {
  if (stop.startTime) {
    const plannedMinute = parseClockTime(stop.startTime);
    return stop.isTimeFixed || isFirst
      ? plannedMinute
      : Math.max(plannedMinute, arrivalMinute);
  }
  const slotMinute = getSlotStartMinute(stop, sunTimes);
  const minute =
    isFirst && stop.slot === 'day_trip'
      ? slotMinute
      : Math.max(slotMinute, arrivalMinute);
  return waitForOpening(place, day, minute, stop.durationMinutes);
}

/**
 * @param {PlanContext} context
 * @returns {Timeline}
 */
export function buildTimeline(itinerary, dayIndex, context) {
  const {placesById, areasById, region, events, roadsByKey} = context;
  const day = getTripDay(itinerary, dayIndex);
  const sunTimes = getDaySunTimes(day, region);
  const dayFacts = {day, sunTimes, hasAlcoholBan: isAlcoholBanDay(events, day)};
  const entries = [];
  let origin = areasById.get(itinerary.stayAreaId);

  for (const stop of itinerary.days[dayIndex].stops) {
    const previous = entries.at(-1);
    const place = placesById.get(stop.placeId);
    const leg =
      origin && place
        ? buildLeg(origin, place, {plannedLeg: stop.leg, roadsByKey})
        : null;
    const arrivalMinute =
      (previous?.endMinute ?? DEPARTURE_MINUTES[itinerary.pace]) +
      (leg?.allowedMinutes ?? 0);
    const startMinute = getStartMinute(stop, place, {
      ...dayFacts,
      arrivalMinute,
      isFirst: !previous,
    });
    const entry = {
      stop,
      place,
      leg,
      startMinute,
      endMinute: startMinute + stop.durationMinutes,
      freeMinutes: previous ? startMinute - arrivalMinute : 0,
    };
    entries.push({
      ...entry,
      warnings: listWarnings(entry, dayFacts, itinerary),
    });
    origin = place ?? origin;
  }
  return {...dayFacts, entries};
}

export function buildTimelines(itinerary, context) {
  return itinerary.days.map((_, dayIndex) =>
    buildTimeline(itinerary, dayIndex, context),
  );
}

/** Returns the first entry that starts from `minute` on, or else the one still in progress. */
export function findNextEntry({entries}, minute) {
  const remaining = entries.filter(
    entry => entry.place && entry.endMinute > minute,
  );
  return remaining.find(entry => entry.startMinute >= minute) ?? remaining[0];
}
