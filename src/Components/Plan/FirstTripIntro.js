import {StyleSheet, View} from 'react-native';
import {useIsNarrowScreen} from '../../Hooks/useIsNarrowScreen';
import {useLocale} from '../../Hooks/useLocale';
import {useTheme} from '../../Hooks/useTheme';
import {RADII, SPACING} from '../../Theme/layout';
import {Artwork} from '../Common/Artwork';
import {Text} from '../Common/Text';

const CENTRE_WIDTH = 160;
const CENTRE_HEIGHT = 208;
const SIDE_WIDTH = 120;
const NARROW_SCALE = 0.6;

function Postcard({scene, palette, style}) {
  const {colors} = useTheme();

  return (
    <Artwork
      illustration={{scene, palette}}
      style={[styles.postcard, {borderColor: colors.surface}, style]}
    />
  );
}

export function FirstTripIntro() {
  const {t} = useLocale();
  const isNarrow = useIsNarrowScreen();

  return (
    <View style={styles.container}>
      <View style={isNarrow ? styles.smallPostcards : styles.postcards}>
        <Postcard
          scene="old_town"
          palette="midday"
          style={[styles.side, styles.left]}
        />
        <Postcard
          scene="viewpoint"
          palette="sunset"
          style={[styles.side, styles.right]}
        />
        <Postcard scene="island" palette="morning" style={styles.centre} />
      </View>
      <Text
        variant={isNarrow ? 'heading' : 'title'}
        role="heading"
        align="center">
        {t('plan.emptyTitle')}
      </Text>
      <Text color="textSecondary" align="center">
        {t('plan.emptyMessage')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: SPACING.sm},
  postcards: {alignItems: 'center', marginVertical: SPACING.lg},
  smallPostcards: {
    alignItems: 'center',
    marginVertical: (-CENTRE_HEIGHT * (1 - NARROW_SCALE)) / 2,
    transform: [{scale: NARROW_SCALE}],
  },
  postcard: {
    borderWidth: 5,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  centre: {
    width: CENTRE_WIDTH,
    height: CENTRE_HEIGHT,
    borderTopLeftRadius: CENTRE_WIDTH / 2,
    borderTopRightRadius: CENTRE_WIDTH / 2,
  },
  side: {
    position: 'absolute',
    top: 32,
    width: SIDE_WIDTH,
    height: 160,
    borderTopLeftRadius: SIDE_WIDTH / 2,
    borderTopRightRadius: SIDE_WIDTH / 2,
  },
  left: {transform: [{translateX: -100}, {rotate: '-8deg'}]},
  right: {transform: [{translateX: 100}, {rotate: '8deg'}]},
});
