/** Builders of BaseMap's markers for routes and tracks. */
import {StyleSheet, View} from 'react-native';

import {LIGHT_COLORS} from '../../Theme/colors';
import {RADII} from '../../Theme/layout';
import {Icon} from '../Common/Icon';
import {buildPinMarker, buildUserMarker} from '../Map/markers';

const RING_SIZE = 18;
const HALO_SIZE = 60;
const HEADING_STEP_DEG = 15;

/** A small ring for a start, a turn, or the point under the finger on the elevation profile. */
export function buildRingMarker(id, {lat, lng}, color = 'primaryStrong') {
  return {
    id,
    lat,
    lng,
    width: RING_SIZE,
    height: RING_SIZE,
    zIndex: 1,
    content: (
      <View
        testID={`marker-${id}`}
        style={[styles.ring, {borderColor: LIGHT_COLORS[color]}]}
      />
    ),
  };
}

export function buildFinishMarker({lat, lng}, name) {
  return buildPinMarker({
    id: 'finish',
    lat,
    lng,
    name,
    icon: 'flag',
    color: 'primaryStrong',
  });
}

/** The user's position: an arrow once `headingDeg` is known. */
export function buildHeadingMarker({lat, lng}, headingDeg) {
  if (headingDeg === null) {
    return buildUserMarker({lat, lng});
  }
  // A marker is drawn once per id, so the rotation changes in steps.
  const rotationDeg =
    Math.round(headingDeg / HEADING_STEP_DEG) * HEADING_STEP_DEG;
  return {
    id: `user:${rotationDeg}`,
    lat,
    lng,
    width: HALO_SIZE,
    height: HALO_SIZE,
    zIndex: 4,
    content: (
      <View testID="user-location" style={[styles.disc, styles.halo]}>
        <View
          style={[
            styles.disc,
            styles.arrow,
            {transform: [{rotate: `${rotationDeg}deg`}]},
          ]}>
          <Icon name="mdi:navigation" size={18} color="onHeader" />
        </View>
      </View>
    ),
  };
}

const styles = StyleSheet.create({
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    borderWidth: 4,
    borderRadius: RADII.pill,
    backgroundColor: LIGHT_COLORS.markerOutline,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  halo: {
    width: HALO_SIZE,
    height: HALO_SIZE,
    backgroundColor: `${LIGHT_COLORS.userLocation}2E`,
  },
  arrow: {
    width: 34,
    height: 34,
    borderWidth: 3,
    borderColor: LIGHT_COLORS.markerOutline,
    backgroundColor: LIGHT_COLORS.userLocation,
  },
});
