import {useState} from 'react';
import {useSelector} from 'react-redux';
import {ActionBar} from '../../Components/Common/ActionBar';
import {Notice} from '../../Components/Common/Notice';
import {Text} from '../../Components/Common/Text';
import {DetailActions} from '../../Components/Detail/DetailActions';
import {DetailLayout} from '../../Components/Detail/DetailLayout';
import {Gallery} from '../../Components/Detail/Gallery';
import {KeyFacts} from '../../Components/Detail/KeyFacts';
import {NotFoundScreen} from '../../Components/Detail/NotFoundScreen';
import {DirectionsSheet} from '../../Components/Map/DirectionsSheet';
import {MiniMap} from '../../Components/Map/MiniMap';
import {buildPlaceLocation} from '../../Components/Map/placeLocation';
import {NearbyPlaces} from '../../Components/Places/NearbyPlaces';
import {PlaceFacts} from '../../Components/Places/PlaceFacts';
import {PlaceHeading} from '../../Components/Places/PlaceHeading';
import {AddToTripButton} from '../../Components/Plan/AddToTripButton';
import {ReviewsSection} from '../../Components/Reviews/ReviewsSection';
import {useLocale} from '../../Hooks/useLocale';
import {selectPlace} from '../../Reducers/placeSelectors';
import {joinDetails} from '../../Services/formatting';
import {buildMapUrl} from '../../Services/links';
import {getSecondaryName} from '../../Services/names';
import {listKeyFacts} from '../../Services/placeFacts';
import {ROUTES} from '../../Services/routeNames';
import {pickPlaceIllustration} from '../../Theme/illustrations';

/** Route params: `placeId`. */
export function PlaceDetailScreen({navigation, route}) {
  const locale = useLocale();
  const {t, language} = locale;
  const place = useSelector(state => selectPlace(state, route.params.placeId));
  const [isDirectionsVisible, setIsDirectionsVisible] = useState(false);
  if (!place) {
    return <NotFoundScreen />;
  }

  const location = buildPlaceLocation(place, language);
  const {name} = location;
  const illustration = pickPlaceIllustration(place);
  const shareMessage = [
    joinDetails(name, getSecondaryName(place, language)),
    buildMapUrl(place),
  ].join('\n');

  return (
    <DetailLayout
      title={name}
      cover={<Gallery photos={place.photos} illustration={illustration} />}
      actions={
        <DetailActions
          targetType="place"
          targetId={place.id}
          name={name}
          photo={place.photos?.[0]}
          illustration={illustration}
          shareMessage={shareMessage}
        />
      }
      intro={
        <>
          <PlaceHeading place={place} />
          <KeyFacts facts={listKeyFacts(place, locale)} />
          <AddToTripButton place={place} />
          {place.description && <Text>{place.description}</Text>}
          {place.tip && (
            <Notice
              icon="bulb-outline"
              title={t('places.tip')}
              message={place.tip}
            />
          )}
          <MiniMap location={location} />
        </>
      }
      actionBar={
        <ActionBar
          secondaryAction={{
            label: t('driver.title'),
            icon: 'car-outline',
            onPress: () =>
              navigation.navigate(ROUTES.DRIVER_CARD, {placeId: place.id}),
          }}
          primaryAction={{
            label: t('places.directions'),
            icon: 'navigate-outline',
            onPress: () => setIsDirectionsVisible(true),
          }}
        />
      }>
      <PlaceFacts place={place} />
      <ReviewsSection
        targetType="place"
        targetId={place.id}
        targetName={name}
      />
      <NearbyPlaces origin={place} />
      <DirectionsSheet
        isVisible={isDirectionsVisible}
        destination={location}
        onClose={() => setIsDirectionsVisible(false)}
      />
    </DetailLayout>
  );
}
