import {Image, StyleSheet, View} from 'react-native';
import {ILLUSTRATIONS} from '../../Assets/Illustrations';
import {useStoredImage} from '../../Hooks/useStoredImage';
import {useTheme} from '../../Hooks/useTheme';

function Illustration({scene, palette, isMirrored}) {
  return (
    <Image
      source={ILLUSTRATIONS[scene][palette]}
      resizeMode="cover"
      style={[styles.image, isMirrored && styles.mirrored]}
    />
  );
}

/**
 * Shows `photo`, or `illustration` when there is no photo or it cannot be loaded.
 * With `isLarge`, the thumbnail stands in until the large variant is stored.
 */
export function Artwork({
  photo,
  illustration,
  isLarge = false,
  resizeMode = 'cover',
  style,
}) {
  const {colors} = useTheme();
  const thumbnail = useStoredImage(photo?.thumbnailUrl);
  const large = useStoredImage(isLarge ? photo?.url : null);
  const uri = large.uri ?? thumbnail.uri;

  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        resizeMode === 'cover' && {backgroundColor: colors.skeleton},
        style,
      ]}>
      {uri && (
        <Image
          testID="photo"
          source={{uri}}
          resizeMode={resizeMode}
          style={styles.image}
        />
      )}
      {!uri && thumbnail.status === 'failed' && illustration && (
        <Illustration {...illustration} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {overflow: 'hidden'},
  image: {position: 'absolute', width: '100%', height: '100%'},
  mirrored: {transform: [{scaleX: -1}]},
});
