import {selectTrails} from '../../Reducers/trailSelectors';
import {ACTIVITY_ICONS} from '../../Theme/trailTheme';
import {TrailPinCard} from './TrailPinCard';

/** An entry of MAP_LAYERS. A trail's pin is at its trailhead. */
export const TRAIL_MAP_LAYER = {
  titleKey: 'trails.title',
  icon: ACTIVITY_ICONS.hike,
  selectRecords: selectTrails,
  describePin: trail => ({
    name: trail.name,
    icon: ACTIVITY_ICONS[trail.activity],
    color: 'trail',
  }),
  Card: TrailPinCard,
};
