/** Each edit returns a new itinerary. `location` is `{dayIndex, index}` of a stop. */
import uuid from 'react-native-uuid';
import {roundUpToStep} from './legs';
import {buildTimeline} from './timeline';
import {countDays} from './tripDates';
import {isConflict} from './warnings';

const MAX_STOP_COUNT_PER_DAY = 12;
export const MAX_NOTE_LENGTH = 140;
const DURATION_STEP_MINUTES = 15;
const MAX_DURATION_MINUTES = 720;
const DEFAULT_DURATION_MINUTES = 60;
const MIN_DAY_TRIP_MINUTES = 300;
const CONFLICT_COST_MINUTES = 1000;

export const getStops = (itinerary, dayIndex) => itinerary.days[dayIndex].stops;

export function isDayFull(itinerary, dayIndex) {
  return getStops(itinerary, dayIndex).length >= MAX_STOP_COUNT_PER_DAY;
}

/** Returns the stop's location, or null once it has been removed. */
export function findStopLocation(itinerary, stopId) {
  for (const [dayIndex, {stops}] of itinerary.days.entries()) {
    const index = stops.findIndex(stop => stop.id === stopId);
    if (index !== -1) {
      return {dayIndex, index};
    }
  }
  return null;
}

/** Drops the planner's time, so that the stop follows its predecessor again. */
function clearPlannedTime(stop) {
  const isKept = stop.isTimeFixed || stop.slot === 'day_trip';
  return isKept ? stop : {...stop, startTime: null};
}

function replaceStops(itinerary, dayIndex, stops) {
  return {
    ...itinerary,
    days: itinerary.days.map((day, index) =>
      index === dayIndex ? {stops: stops.map(clearPlannedTime)} : day,
    ),
  };
}

const insertAt = (stops, index, stop) => [
  ...stops.slice(0, index),
  stop,
  ...stops.slice(index),
];

function findNaturalSlot({isBoatOnly, kind, visitMinutes, bestTimes = []}) {
  if (isBoatOnly && kind === 'do' && visitMinutes >= MIN_DAY_TRIP_MINUTES) {
    return 'day_trip';
  }
  const [bestTime] = bestTimes;
  return kind !== 'eat' && ['sunset', 'evening'].includes(bestTime)
    ? bestTime
    : null;
}

export function createStop(place) {
  return {
    id: uuid.v4(),
    placeId: place.id,
    durationMinutes: roundUpToStep(
      place.visitMinutes ?? DEFAULT_DURATION_MINUTES,
    ),
    startTime: null,
    isTimeFixed: false,
    slot: findNaturalSlot(place),
    note: null,
    leg: null,
  };
}

export function removeStop(itinerary, {dayIndex, index}) {
  const stops = getStops(itinerary, dayIndex).filter((_, at) => at !== index);
  return replaceStops(itinerary, dayIndex, stops);
}

export function updateStop(itinerary, {dayIndex, index}, changes) {
  const stops = getStops(itinerary, dayIndex).map((stop, at) =>
    at === index ? {...stop, ...changes} : stop,
  );
  return replaceStops(itinerary, dayIndex, stops);
}

/** A stop moved earlier no longer waits for its slot, which would delay all that follows. */
export function reorderStop(itinerary, location, newIndex) {
  const {dayIndex, index} = location;
  const stop = getStops(itinerary, dayIndex)[index];
  const isSlotKept = newIndex >= index || stop.slot === 'day_trip';
  const otherStops = getStops(removeStop(itinerary, location), dayIndex);
  return replaceStops(
    itinerary,
    dayIndex,
    insertAt(otherStops, newIndex, isSlotKept ? stop : {...stop, slot: null}),
  );
}

/** In minutes: conflicts weigh most, then travel and the delay of meals and the sunset. */
function measureDayCost({entries}) {
  return entries.reduce(
    (cost, {stop, leg, startMinute, warnings}) =>
      cost +
      CONFLICT_COST_MINUTES * warnings.filter(isConflict).length +
      (leg?.allowedMinutes ?? 0) +
      (stop.slot ? startMinute : 0),
    0,
  );
}

/** Inserts `stop` where it disturbs the day least. */
export function addStop(itinerary, dayIndex, stop, context) {
  const stops = getStops(itinerary, dayIndex);
  const variants = Array.from({length: stops.length + 1}, (_, index) =>
    replaceStops(itinerary, dayIndex, insertAt(stops, index, stop)),
  );
  const costs = variants.map(variant =>
    measureDayCost(buildTimeline(variant, dayIndex, context)),
  );
  return variants[costs.indexOf(Math.min(...costs))];
}

export function moveStopToDay(itinerary, location, dayIndex, context) {
  const stop = getStops(itinerary, location.dayIndex)[location.index];
  return addStop(removeStop(itinerary, location), dayIndex, stop, context);
}

/** The new place takes over the stop's role when it is of the same kind, such as a lunch. */
export function swapStop(itinerary, location, place, context) {
  const stop = getStops(itinerary, location.dayIndex)[location.index];
  const newStop = createStop(place);
  const previousPlace = context.placesById.get(stop.placeId);
  const isMeal = stop.slot === 'lunch' || stop.slot === 'dinner';
  const keepsSlot = isMeal
    ? place.kind === 'eat' || place.category === 'market'
    : stop.slot !== 'day_trip' && place.category === previousPlace?.category;
  return updateStop(itinerary, location, {
    ...newStop,
    slot: keepsSlot && newStop.slot !== 'day_trip' ? stop.slot : newStop.slot,
    ...(stop.isTimeFixed && {startTime: stop.startTime, isTimeFixed: true}),
  });
}

export function countStopsBeyond(itinerary, dates) {
  return itinerary.days.slice(countDays(dates)).flatMap(day => day.stops)
    .length;
}

/** Stops keep their day's index; those of the days that no longer exist are removed. */
export function changeDates(itinerary, dates) {
  const days = Array.from({length: countDays(dates)}, (_, dayIndex) => ({
    stops: (itinerary.days[dayIndex]?.stops ?? []).map(clearPlannedTime),
  }));
  return {...itinerary, ...dates, days};
}

/** `direction` is -1 or 1. */
export function stepDuration(minutes, direction) {
  const stepped = minutes + direction * DURATION_STEP_MINUTES;
  return Math.min(
    Math.max(stepped, DURATION_STEP_MINUTES),
    MAX_DURATION_MINUTES,
  );
}
