import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useLocale} from '../../Hooks/useLocale';
import {getDisplayName} from '../../Services/names';
import {ROUTES} from '../../Services/routeNames';
import {pickIllustration} from '../../Theme/illustrations';
import {RADII, SPACING} from '../../Theme/layout';
import {Artwork} from '../Common/Artwork';
import {Text} from '../Common/Text';
import {Touchable} from '../Common/Touchable';

function AreaTile({area, illustration, width}) {
  const {language} = useLocale();
  const navigation = useNavigation();
  const arch = {
    height: width * 1.2,
    borderTopLeftRadius: width / 2,
    borderTopRightRadius: width / 2,
  };

  return (
    <Touchable
      style={{width}}
      onPress={() =>
        navigation.navigate(ROUTES.PLACE_LIST, {filters: {areaIds: [area.id]}})
      }>
      <Artwork illustration={illustration} style={[styles.image, arch]} />
      <Text variant="label" align="center">
        {getDisplayName(area, language)}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {area.tagline}
      </Text>
    </Touchable>
  );
}

export function AreaTiles({areas, tileWidth}) {
  let illustration;
  return areas.map(area => {
    illustration = pickIllustration(area.scene, area.id, illustration);
    return (
      <AreaTile
        key={area.id}
        area={area}
        illustration={illustration}
        width={tileWidth}
      />
    );
  });
}

const styles = StyleSheet.create({
  image: {marginBottom: SPACING.sm, borderRadius: RADII.card},
});
