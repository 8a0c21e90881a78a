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
  MORE: 'More',
  FAVOURITES: 'Favourites',
  EDIT_PROFILE: 'EditProfile',
  ATTRIBUTIONS: 'Attributions',
};

/** Returns the route name of the tab whose first screen is `screenName`. */
export function getTabRouteName(screenName) {
  return `${screenName}Tab`;
}
