import {createSelector} from '@reduxjs/toolkit';
import {parseIsoDate} from '../Services/localTime';
import {listRoadRequests} from '../Services/Plan/legs';
import {listNeededPacks} from '../Services/Plan/offline';
import {buildTimelines} from '../Services/Plan/timeline';
import {selectItineraries} from './itinerariesSlice';
import {selectEvents} from './listingSelectors';
import {selectPacks} from './packsSlice';
import {selectPlacesById} from './placeSelectors';
import {selectAreasById, selectRegion, selectToday} from './regionSelectors';
import {selectRoadsByKey} from './roadsSlice';

/** Returns the PlanContext of Services/Plan/timeline.js. */
export const selectPlanContext = createSelector(
  [
    selectPlacesById,
    selectAreasById,
    selectRegion,
    selectEvents,
    selectRoadsByKey,
  ],
  (placesById, areasById, region, events, roadsByKey) => ({
    placesById,
    areasById,
    region,
    events,
    roadsByKey,
  }),
);

/** The current region's ready itineraries that have not ended, by start date. */
export const selectOpenItineraries = createSelector(
  [selectItineraries, selectRegion, selectToday],
  (itineraries, region, today) =>
    itineraries.filter(
      ({regionId, status, endDate}) =>
        regionId === region.id &&
        status === 'ready' &&
        parseIsoDate(endDate) >= today,
    ),
);

/** Returns `{places, roadRequests}` of all the days of `itinerary`. */
export const selectTripContents = createSelector(
  [
    (_, itinerary) => itinerary,
    selectPlacesById,
    selectAreasById,
    selectRegion,
  ],
  (itinerary, placesById, areasById, region) => {
    const context = {placesById, areasById, region, events: [], roadsByKey: {}};
    const entries = buildTimelines(itinerary, context).flatMap(
      timeline => timeline.entries,
    );
    return {
      places: entries.map(entry => entry.place).filter(Boolean),
      roadRequests: listRoadRequests(entries),
    };
  },
);

export const selectNeededPacks = createSelector(
  [selectPacks, selectTripContents],
  (packs, {places}) => listNeededPacks(packs, places),
);
