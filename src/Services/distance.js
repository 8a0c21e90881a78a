import CheapRuler from 'cheap-ruler';

/** Returns a function that measures metres from `origin`; accurate to 0.1% within a province. */
export function createDistanceMeter(origin) {
  const ruler = new CheapRuler(origin.lat, 'meters');
  const originPoint = [origin.lng, origin.lat];
  return ({lat, lng}) => ruler.distance(originPoint, [lng, lat]);
}

export function measureDistanceM(origin, destination) {
  return createDistanceMeter(origin)(destination);
}

export function sortByDistance(records, origin) {
  const measureFromOrigin = createDistanceMeter(origin);
  return records
    .map(record => ({record, distanceM: measureFromOrigin(record)}))
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({record}) => record);
}
