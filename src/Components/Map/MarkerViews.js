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

export function ClusterBubble({count}) {
  const {colors} = useTheme();
  const size = Math.min(27 + 5 * String(count).length, 44);

  return (
    <View style={styles.cluster}>
      <View
        style={[
          styles.halo,
          {backgroundColor: colors.primaryStrong + HALO_ALPHA_HEX},
        ]}>
        <View
          style={[
            styles.disc,
            {
              width: size,
              height: size,
              backgroundColor: colors.primaryStrong,
              borderColor: colors.markerOutline,
            },
          ]}>
          <Text variant="micro" color="onPrimary" allowFontScaling={false}>
            {count}
          </Text>
        </View>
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
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: {padding: 4, borderRadius: RADII.pill},
  dot: {width: 20, height: 20, borderWidth: 3, borderRadius: RADII.pill},
});
