import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../../Hooks/useTheme';
import {LIGHT_COLORS} from '../../Theme/colors';
import {MIN_TARGET_SIZE, RADII} from '../../Theme/layout';
import {Icon} from '../Common/Icon';
import {Text} from '../Common/Text';

const DROP_OUTLINE =
  'M24 56C17 47 2 39 2 24a22 22 0 0 1 44 0c0 15-15 23-22 32Z';
const HALO_ALPHA_HEX = '2E';

function Glyph({icon, text, size}) {
  return icon ? (
    <Icon name={icon} size={size} color="onPrimary" />
  ) : (
    <Text variant="label" color="onPrimary" allowFontScaling={false}>
      {text}
    </Text>
  );
}

export function RoundPin({icon, text, color}) {
  const {colors} = useTheme();

  return (
    <View style={styles.target}>
      <View
        style={[
          styles.disc,
          styles.pin,
          {backgroundColor: colors[color], borderColor: colors.markerOutline},
        ]}>
        <Glyph icon={icon} text={text} size={16} />
      </View>
    </View>
  );
}

export function DropPin({icon, text, color}) {
  const {colors} = useTheme();

  return (
    <View>
      <Svg width={48} height={58}>
        <Path
          d={DROP_OUTLINE}
          fill={colors[color]}
          stroke={colors.markerOutline}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={styles.dropGlyph}>
        <Glyph icon={icon} text={text} size={24} />
      </View>
    </View>
  );
}

/** A cluster with a curated place takes that place's `icon` and `color`; others show only a count. */
export function ClusterBubble({count, icon, color}) {
  const {colors} = useTheme();
  const badgeColors = {
    backgroundColor: colors.surface,
    borderColor: colors[color ?? 'borderStrong'],
  };

  return (
    <View style={styles.cluster}>
      {icon && <RoundPin icon={icon} color={color} />}
      <View
        style={[
          styles.count,
          icon ? styles.countOnPin : styles.countAlone,
          badgeColors,
        ]}>
        <Text
          variant="micro"
          allowFontScaling={false}
          style={icon && styles.smallCount}>
          {count}
        </Text>
      </View>
    </View>
  );
}

export function UserDot() {
  const {userLocation, markerOutline} = LIGHT_COLORS;

  return (
    <View
      testID="user-location"
      style={[styles.target, {backgroundColor: userLocation + HALO_ALPHA_HEX}]}>
      <View
        style={[
          styles.dot,
          {backgroundColor: userLocation, borderColor: markerOutline},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADII.pill,
  },
  pin: {width: 32, height: 32},
  dropGlyph: {
    position: 'absolute',
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
  },
  cluster: {
    width: 72,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
  countOnPin: {position: 'absolute', top: 0, left: 36, minWidth: 17},
  countAlone: {minWidth: 28, height: 28},
  smallCount: {fontSize: 10, lineHeight: 14},
  dot: {width: 20, height: 20, borderWidth: 3, borderRadius: RADII.pill},
});
