import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../Hooks/useLocale';
import {useTheme} from '../../Hooks/useTheme';
import {RADII, SPACING} from '../../Theme/layout';
import {Artwork} from '../Common/Artwork';
import {Text} from '../Common/Text';

const CENTRE_WIDTH = 160;
const SIDE_WIDTH = 120;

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

  return (
    <View style={styles.container}>
      <View style={styles.postcards}>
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
      <Text variant="title" role="heading" align="center">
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
  postcard: {
    borderWidth: 5,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  centre: {
    width: CENTRE_WIDTH,
    height: 208,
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
