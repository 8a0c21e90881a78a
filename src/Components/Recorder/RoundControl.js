import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../Hooks/useTheme';
import {RADII, SPACING} from '../../Theme/layout';
import {Icon} from '../Common/Icon';
import {Text} from '../Common/Text';
import {Touchable} from '../Common/Touchable';

const MAIN_SIZE = 72;
const SIDE_SIZE = 52;
const VARIANTS = {
  main: {color: 'onAccent', backgroundColor: 'accent'},
  side: {color: 'primaryStrong', backgroundColor: 'primarySubtle'},
  disabled: {color: 'textSecondary', backgroundColor: 'surfaceMuted'},
};

/** A round button above its label, large enough for a gloved thumb. */
export function RoundControl({
  icon,
  label,
  isMain = false,
  isDisabled = false,
  onPress,
}) {
  const {colors} = useTheme();
  const enabledVariant = isMain ? 'main' : 'side';
  const {color, backgroundColor} =
    VARIANTS[isDisabled ? 'disabled' : enabledVariant];
  const size = isMain ? MAIN_SIZE : SIDE_SIZE;

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.control}>
      <View
        style={[
          styles.disc,
          {
            width: size,
            height: size,
            marginVertical: (MAIN_SIZE - size) / 2,
            backgroundColor: colors[backgroundColor],
          },
        ]}>
        <Icon name={icon} size={isMain ? 30 : 22} color={color} />
      </View>
      <Text
        variant="micro"
        align="center"
        color={isDisabled ? 'textSecondary' : 'textPrimary'}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: {flex: 1, alignItems: 'center', gap: SPACING.xs},
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
