import {useNavigation} from '@react-navigation/native';
import {useLocale} from '../../Hooks/useLocale';
import {usePlaceSummary} from '../../Hooks/usePlaceSummary';
import {formatPriceLevel, joinDetails} from '../../Services/formatting';
import {ROUTES} from '../../Services/routeNames';
import {pickPlaceIllustration} from '../../Theme/illustrations';
import {Badge} from '../Common/Badge';
import {RowCard} from './RowCard';

/** `onOpen` runs before the detail screen opens. */
export function PlaceRow({
  place,
  illustration = pickPlaceIllustration(place),
  onOpen,
}) {
  const {t} = useLocale();
  const navigation = useNavigation();
  const summary = usePlaceSummary(place);
  const cuisineLabel =
    place.category === 'restaurant' &&
    place.cuisines &&
    t(`cuisine.${place.cuisines[0]}`);

  function handlePress() {
    onOpen?.();
    navigation.navigate(ROUTES.PLACE_DETAIL, {placeId: place.id});
  }

  return (
    <RowCard
      title={summary.name}
      subtitle={summary.secondaryName}
      details={joinDetails(
        cuisineLabel || summary.categoryLabel,
        place.priceLevel && formatPriceLevel(place.priceLevel),
        summary.areaName,
        summary.distance,
      )}
      photo={place.photos?.[0]}
      illustration={illustration}
      target={{targetType: 'place', targetId: place.id}}
      onPress={handlePress}>
      {summary.hasOpenBadge && (
        <Badge label={summary.openText.summary} tone={summary.openText.tone} />
      )}
    </RowCard>
  );
}
