export const ROUTES = {
  TABS: 'Tabs',
  EXPLORE: 'Explore',
  AREAS: 'Areas',
  SUGGESTIONS: 'Suggestions',
  SEARCH: 'Search',
  PLACE_LIST: 'PlaceList',
  PLACE_DETAIL: 'PlaceDetail',
  PHOTO_VIEWER: 'PhotoViewer',
  DRIVER_CARD: 'DriverCard',
  MAP: 'Map',
  LOCATION_MAP: 'LocationMap',
  WALKING_ROUTE: 'WalkingRoute',
  OFFLINE_PACKS: 'OfflinePacks',
  WEATHER: 'Weather',
  RADAR: 'Radar',
  CAMS: 'Cams',
  CAM_PLAYER: 'CamPlayer',
  EVENTS: 'Events',
  EVENT_DETAIL: 'EventDetail',
  DAY_PASSES: 'DayPasses',
  DAY_PASS_DETAIL: 'DayPassDetail',
  BUSES: 'Buses',
  BUS_LINE: 'BusLine',
  EMERGENCY: 'Emergency',
  COMMUNITY: 'Community',
  GUIDE: 'Guide',
  VIDEO_PLAYER: 'VideoPlayer',
  MORE: 'More',
  FAVOURITES: 'Favourites',
  EDIT_PROFILE: 'EditProfile',
  ATTRIBUTIONS: 'Attributions',
};

/** Returns the route name of the tab whose first screen is `screenName`. */
export function getTabRouteName(screenName) {
  return `${screenName}Tab`;
}
