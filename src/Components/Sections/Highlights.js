import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {selectCuratedPlaces} from '../../Reducers/placeSelectors';
import {ROUTES} from '../../Services/routeNames';
import {PlaceCarousel} from './PlaceCarousel';

/** The editors' top places among `categories`. */
export function Highlights({title, categories}) {
  const {t} = useLocale();
  const navigation = useNavigation();
  const places = useSelector(selectCuratedPlaces).filter(place =>
    categories.includes(place.category),
  );

  return (
    <PlaceCarousel
      title={title}
      places={places}
      actionLabel={t('common.seeAll')}
      onAction={() =>
        navigation.navigate(ROUTES.PLACE_LIST, {filters: {categories}})
      }
    />
  );
}
