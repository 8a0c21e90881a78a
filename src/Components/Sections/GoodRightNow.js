import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {selectSuggestions} from '../../Reducers/placeSelectors';
import {ROUTES} from '../../Services/routeNames';
import {PlaceCarousel} from './PlaceCarousel';

export function GoodRightNow() {
  const {t} = useLocale();
  const navigation = useNavigation();
  const {period, places} = useSelector(selectSuggestions);

  return (
    <PlaceCarousel
      title={t(`explore.suggestions.${period}`)}
      places={places}
      actionLabel={t('common.seeAll')}
      onAction={() => navigation.navigate(ROUTES.SUGGESTIONS)}
    />
  );
}
