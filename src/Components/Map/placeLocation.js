import {getDisplayName} from '../../Services/names';
import {CATEGORY_THEMES} from '../../Theme/categoryTheme';

/** Returns `place` as a pin, a MiniMap and a DirectionsSheet take it. */
export function buildPlaceLocation(place, language) {
  const {lat, lng, isBoatOnly} = place;
  const {icon, color} = CATEGORY_THEMES[place.category];
  const name = getDisplayName(place, language);
  return {name, lat, lng, icon, color, isBoatOnly};
}
