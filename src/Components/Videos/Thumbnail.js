import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../Hooks/useTheme';
import {pickSceneIllustration} from '../../Theme/listingTheme';
import {RADII, SPACING} from '../../Theme/layout';
import {Artwork} from '../Common/Artwork';
import {Icon} from '../Common/Icon';

/** The top of a video's or cam's card: its illustration and what a tap does, as `icon`. */
export function Thumbnail({listing, icon = 'play', aspectRatio}) {
  const {colors} = useTheme();

  return (
    <View>
      <Artwork
        illustration={pickSceneIllustration(listing)}
        style={[styles.image, {aspectRatio}]}
      />
      <View style={[styles.button, {backgroundColor: colors.surface}]}>
        <Icon name={icon} size={18} color="accentText" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  image: {borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card},
  button: {
    position: 'absolute',
    left: SPACING.md,
    bottom: SPACING.md,
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
