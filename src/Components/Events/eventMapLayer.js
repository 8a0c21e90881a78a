import {selectMappedEvents} from '../../Reducers/listingSelectors';
import {EventPinCard} from './EventPinCard';

/** An entry of MAP_LAYERS. */
export const EVENT_MAP_LAYER = {
  titleKey: 'events.title',
  icon: 'mdi:calendar-star',
  selectRecords: selectMappedEvents,
  describePin: event => ({
    name: event.title,
    icon: 'mdi:calendar-star',
    color: 'event',
  }),
  Card: EventPinCard,
};
