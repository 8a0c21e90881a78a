import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../Hooks/useTheme';
import {RADII} from '../../Theme/layout';
import {Icon} from './Icon';

const TINT_ALPHA_HEX = '1F';

/** An icon on a square tinted with its own colour. */
export function IconTile({icon, color = 'primary'}) {
  const {colors} = useTheme();

  return (
    <View
      style={[styles.tile, {backgroundColor: colors[color] + TINT_ALPHA_HEX}]}>
      <Icon name={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.thumbnail,
  },
});
