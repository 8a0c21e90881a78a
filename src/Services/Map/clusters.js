import Supercluster from 'supercluster';

const MAX_CLUSTER_ZOOM = 18;
// From this zoom, clusters are those of the next level, so that more pins stand alone on a street.
const MIN_STREET_ZOOM = 16;

const getPriority = pin => pin.priority ?? 0;

const CLUSTER_OPTIONS = {
  radius: 64,
  extent: 256,
  minZoom: 8,
  maxZoom: MAX_CLUSTER_ZOOM,
  reduce(cluster, {pin}) {
    if (getPriority(pin) > getPriority(cluster.pin)) {
      cluster.pin = pin;
    }
  },
};

/** `pins` are objects with `lat`, `lng` and optionally the editors' `priority`. */
export function buildClusterIndex(pins) {
  const features = pins.map(pin => ({
    type: 'Feature',
    properties: {pin},
    geometry: {type: 'Point', coordinates: [pin.lng, pin.lat]},
  }));
  return new Supercluster(CLUSTER_OPTIONS).load(features);
}

/**
 * Returns only what is inside `bounds`. Each item is `{pin}`, or `{cluster: {id, count, lat, lng,
 * topPin}}` whose `topPin` is its pin of the highest priority.
 */
export function listVisibleItems(index, bounds, zoom) {
  const level = Math.round(zoom);
  return index
    .getClusters(bounds, level >= MIN_STREET_ZOOM ? level + 1 : level)
    .map(({properties, geometry}) => {
      if (!properties.cluster) {
        return {pin: properties.pin};
      }
      const [lng, lat] = geometry.coordinates;
      return {
        cluster: {
          id: properties.cluster_id,
          count: properties.point_count,
          lat,
          lng,
          topPin: properties.pin,
        },
      };
    });
}
