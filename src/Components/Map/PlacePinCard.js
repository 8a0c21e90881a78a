import {useNavigation} from '@react-navigation/native';
import {usePlaceSummary} from '../../Hooks/usePlaceSummary';
import {joinDetails} from '../../Services/formatting';
import {ROUTES} from '../../Services/routeNames';
import {pickPlaceIllustration} from '../../Theme/illustrations';
import {RatingLabel} from '../Cards/RatingLabel';
import {Badge} from '../Common/Badge';
import {PinCard} from './PinCard';

export function PlacePinCard({pin}) {
  const navigation = useNavigation();
  const place = pin.record;
  const summary = usePlaceSummary(place);

  return (
    <PinCard
      pin={pin}
      categoryLabel={summary.categoryLabel}
      details={joinDetails(summary.areaName, summary.distance)}
      photo={place.photos?.[0]}
      illustration={pickPlaceIllustration(place)}
      onPress={() =>
        navigation.navigate(ROUTES.PLACE_DETAIL, {placeId: place.id})
      }>
      <RatingLabel target={{targetType: 'place', targetId: place.id}} />
      {summary.hasOpenBadge && (
        <Badge label={summary.openText.summary} tone={summary.openText.tone} />
      )}
    </PinCard>
  );
}
