import {Image, StyleSheet, View} from 'react-native';
import {useStoredImage} from '../../Hooks/useStoredImage';
import {useTheme} from '../../Hooks/useTheme';
import {getInitials} from '../../Services/names';
import {RADII} from '../../Theme/layout';
import {Text} from './Text';

const INITIALS_SCALE = 0.38;
const MIN_SERIF_SIZE = 48;
const COLOR_NAMES = [
  'beach',
  'food',
  'nightlife',
  'trail',
  'market',
  'stay',
  'spa',
];

/** Returns the theme colour name of a member, which is the same on every screen and phone. */
export function getAvatarColor(name) {
  const codePointSum = [...name].reduce(
    (sum, character) => sum + character.codePointAt(0),
    0,
  );
  return COLOR_NAMES[codePointSum % COLOR_NAMES.length];
}

/** `isAccent` replaces the member's colour, for the avatar on their own account screens. */
export function Avatar({name, source, size, isAccent = false}) {
  const {colors} = useTheme();
  const backgroundColor = colors[isAccent ? 'accent' : getAvatarColor(name)];
  const {uri} = useStoredImage(source);

  return (
    <View
      aria-hidden
      style={[styles.avatar, {width: size, height: size, backgroundColor}]}>
      {uri ? (
        <Image
          testID="avatar-photo"
          source={{uri}}
          style={{width: size, height: size}}
        />
      ) : (
        <Text
          variant={size < MIN_SERIF_SIZE ? 'label' : 'heading'}
          style={{fontSize: size * INITIALS_SCALE, lineHeight: size}}
          color={isAccent ? 'onAccent' : 'surface'}
          allowFontScaling={false}>
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
});
