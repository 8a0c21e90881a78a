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

/** Records at the same whole metre keep their order. */
export function sortByDistance(records, origin) {
  const measureFromOrigin = createDistanceMeter(origin);
  // A typed array sorts without calling a comparator, so each key holds a distance and an index.
  const keys = new Float64Array(records.length);
  records.forEach((record, index) => {
    keys[index] =
      Math.round(measureFromOrigin(record)) * records.length + index;
  });
  keys.sort();
  return records.map((_, rank) => records[keys[rank] % records.length]);
}
