/** Builders of BaseMap's markers. */
import {ClusterBubble, DropPin, RoundPin, UserDot} from './MarkerViews';
import {MIN_TARGET_SIZE} from '../../Theme/layout';

const DROP_PIN_SIZE = {width: 48, height: 58};
const TARGET_SIZE = {width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE};
const CLUSTER_SIZE = {width: 72, height: 48};

/** `pin` is `{id, lat, lng, name, color}` with either an `icon` or a short `text` such as a number. */
export function buildPinMarker(pin, {isSelected = false, onPress} = {}) {
  const {id, lat, lng, name, icon, text, color} = pin;
  const shared = {
    id: [id, icon, text, color, isSelected].join(':'),
    lat,
    lng,
    label: name,
    onPress,
  };
  return isSelected
    ? {
        ...shared,
        ...DROP_PIN_SIZE,
        anchorY: 1,
        zIndex: 3,
        content: <DropPin icon={icon} text={text} color={color} />,
      }
    : {
        ...shared,
        ...TARGET_SIZE,
        zIndex: 1,
        content: <RoundPin icon={icon} text={text} color={color} />,
      };
}

export function buildClusterMarker(
  {id, count, lat, lng, topPin},
  {label, onPress},
) {
  const {icon, color} = topPin.priority ? topPin : {};
  return {
    id: `cluster:${id}:${count}:${icon}`,
    lat,
    lng,
    label,
    onPress,
    ...CLUSTER_SIZE,
    content: <ClusterBubble count={count} icon={icon} color={color} />,
  };
}

export function buildUserMarker({lat, lng}) {
  return {
    id: 'user',
    lat,
    lng,
    ...TARGET_SIZE,
    zIndex: 2,
    content: <UserDot />,
  };
}
