import {Image, StyleSheet, View} from 'react-native';
import {useStoredImage} from '../../Hooks/useStoredImage';
import {useTheme} from '../../Hooks/useTheme';
import {getInitials} from '../../Services/names';
import {RADII} from '../../Theme/layout';
import {Text} from './Text';

const INITIALS_SCALE = 0.38;

export function Avatar({name, source, size}) {
  const {colors} = useTheme();
  const {uri} = useStoredImage(source);

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        {width: size, height: size, backgroundColor: colors.accent},
      ]}>
      {uri ? (
        <Image
          testID="avatar-photo"
          source={{uri}}
          style={{width: size, height: size}}
        />
      ) : (
        <Text
          variant="heading"
          style={{fontSize: size * INITIALS_SCALE, lineHeight: size}}
          color="onAccent"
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
