import {indexById} from '../../src/Reducers/regionSelectors';
import {formatClockTime} from '../../src/Services/formatting';
import {buildTimeline} from '../../src/Services/Plan/timeline';
import {buildArea, buildRegion} from './builders';

export function buildStop(placeId, overrides = {}) {
  return {
    id: `stop-${placeId}`,
    placeId,
    durationMinutes: 60,
    startTime: null,
    isTimeFixed: false,
    slot: null,
    note: null,
    leg: null,
    ...overrides,
  };
}

/** A ready trip from Monday 11 January 2027, with one day for each list of `stopsByDay`. */
export function buildItinerary(stopsByDay, overrides = {}) {
  return {
    id: '00000000-0000-4000-8000-000000000007',
    generationId: '00000000-0000-4000-8000-000000000001',
    regionId: 'phuket',
    status: 'ready',
    title: null,
    startDate: '2027-01-11',
    endDate: `2027-01-${10 + Math.max(stopsByDay.length, 1)}`,
    budget: 'mid',
    pace: 'normal',
    interests: ['beaches'],
    stayAreaId: null,
    diet: null,
    hasChildren: false,
    requiredPlaceIds: [],
    omissionCauses: {},
    offline: false,
    days: stopsByDay.map(stops => ({stops})),
    ...overrides,
  };
}

export function buildPlanContext(places, overrides = {}) {
  return {
    placesById: indexById(places),
    areasById: indexById([buildArea()]),
    region: buildRegion(),
    events: [],
    roadsByKey: {},
    ...overrides,
  };
}

/** Returns "09:00 temple" for each stop of the day. */
export function listSchedule(itinerary, context, dayIndex = 0) {
  return buildTimeline(itinerary, dayIndex, context).entries.map(
    ({stop, startMinute}) => `${formatClockTime(startMinute)} ${stop.placeId}`,
  );
}
