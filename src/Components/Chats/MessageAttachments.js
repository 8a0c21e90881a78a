import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {usePlaceSummary} from '../../Hooks/usePlaceSummary';
import {selectPlace} from '../../Reducers/placeSelectors';
import {joinDetails} from '../../Services/formatting';
import {ROUTES} from '../../Services/routeNames';
import {pickPlaceIllustration} from '../../Theme/illustrations';
import {RADII} from '../../Theme/layout';
import {Artwork} from '../Common/Artwork';
import {Card} from '../Common/Card';
import {ListRow} from '../Common/ListRow';

const WIDTH = 240;

export function MessagePhoto({message: {photo, sender}, ...reportProps}) {
  const {t} = useLocale();
  const navigation = useNavigation();
  const photos = [{...photo, author: sender.displayName}];
  return (
    <Card
      aria-label={t('chats.photoFrom', {name: sender.displayName})}
      onPress={() =>
        navigation.navigate(ROUTES.PHOTO_VIEWER, {photos, initialIndex: 0})
      }
      {...reportProps}
      style={styles.card}>
      <Artwork photo={photo} style={styles.photo} />
    </Card>
  );
}

function ListedPlace({place, ...reportProps}) {
  const navigation = useNavigation();
  const {name, categoryLabel, areaName} = usePlaceSummary(place);
  return (
    <Card
      onPress={() =>
        navigation.navigate(ROUTES.PLACE_DETAIL, {placeId: place.id})
      }
      {...reportProps}
      style={styles.card}>
      <Artwork
        photo={place.photos?.[0]}
        illustration={pickPlaceIllustration(place)}
        style={styles.cover}
      />
      <ListRow title={name} subtitle={joinDetails(categoryLabel, areaName)} />
    </Card>
  );
}

export function MessagePlace({placeId, ...reportProps}) {
  const {t} = useLocale();
  const place = useSelector(state => selectPlace(state, placeId));
  return place ? (
    <ListedPlace place={place} {...reportProps} />
  ) : (
    <Card style={styles.card}>
      <ListRow icon="location-outline" title={t('withdrawn.title')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {width: WIDTH, maxWidth: '100%'},
  photo: {height: 180, borderRadius: RADII.card},
  cover: {
    height: 116,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
});
