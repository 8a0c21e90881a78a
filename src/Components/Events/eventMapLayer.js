import {selectMappedEvents} from '../../Reducers/listingSelectors';
import {EventPinCard} from './EventPinCard';

// About 20 m, so that the pin of an event at a listed place does not cover that place's pin.
const PLACE_OFFSET_DEGREES = 0.00018;

/** An entry of MAP_LAYERS. */
export const EVENT_MAP_LAYER = {
  titleKey: 'events.title',
  icon: 'mdi:calendar-star',
  selectRecords: selectMappedEvents,
  describePin: event => ({
    name: event.title,
    lng: event.lng + (event.venue.placeId ? PLACE_OFFSET_DEGREES : 0),
    icon: 'mdi:calendar-star',
    color: 'event',
  }),
  Card: EventPinCard,
};
