import Supercluster from 'supercluster';

const CLUSTER_OPTIONS = {radius: 56, extent: 256, maxZoom: 17, minZoom: 8};

/** `pins` are objects with `lat` and `lng`. */
export function buildClusterIndex(pins) {
  const features = pins.map(pin => ({
    type: 'Feature',
    properties: {pin},
    geometry: {type: 'Point', coordinates: [pin.lng, pin.lat]},
  }));
  return new Supercluster(CLUSTER_OPTIONS).load(features);
}

/** Returns only what is inside `bounds`: each item is `{pin}` or `{cluster: {id, count, lat, lng}}`. */
export function listVisibleItems(index, bounds, zoom) {
  return index
    .getClusters(bounds, Math.round(zoom))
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
        },
      };
    });
}
