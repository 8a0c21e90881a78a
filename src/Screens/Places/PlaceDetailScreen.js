import {useState} from 'react';
import {useSelector} from 'react-redux';
import {FavouriteButton} from '../../Components/Cards/FavouriteButton';
import {ActionBar} from '../../Components/Common/ActionBar';
import {IconButton} from '../../Components/Common/IconButton';
import {Notice} from '../../Components/Common/Notice';
import {Text} from '../../Components/Common/Text';
import {DetailLayout} from '../../Components/Detail/DetailLayout';
import {Gallery} from '../../Components/Detail/Gallery';
import {KeyFacts} from '../../Components/Detail/KeyFacts';
import {NotFoundScreen} from '../../Components/Detail/NotFoundScreen';
import {DirectionsSheet} from '../../Components/Map/DirectionsSheet';
import {MiniMap} from '../../Components/Map/MiniMap';
import {NearbyPlaces} from '../../Components/Places/NearbyPlaces';
import {PlaceFacts} from '../../Components/Places/PlaceFacts';
import {PlaceHeading} from '../../Components/Places/PlaceHeading';
import {AddToTripButton} from '../../Components/Plan/AddToTripButton';
import {ReviewsSection} from '../../Components/Reviews/ReviewsSection';
import {useHandoff} from '../../Hooks/useHandoff';
import {useLocale} from '../../Hooks/useLocale';
import {selectPlace} from '../../Reducers/placeSelectors';
import {joinDetails} from '../../Services/formatting';
import {buildMapUrl} from '../../Services/links';
import {getDisplayName, getSecondaryName} from '../../Services/names';
import {listKeyFacts} from '../../Services/placeFacts';
import {ROUTES} from '../../Services/routeNames';
import {CATEGORY_THEMES} from '../../Theme/categoryTheme';
import {pickPlaceIllustration} from '../../Theme/illustrations';

/** Route params: `placeId`. */
export function PlaceDetailScreen({navigation, route}) {
  const locale = useLocale();
  const {t, language} = locale;
  const {shareText} = useHandoff();
  const place = useSelector(state => selectPlace(state, route.params.placeId));
  const [isDirectionsVisible, setIsDirectionsVisible] = useState(false);
  if (!place) {
    return <NotFoundScreen />;
  }

  const name = getDisplayName(place, language);
  const illustration = pickPlaceIllustration(place);
  const {icon, color} = CATEGORY_THEMES[place.category];
  const location = {
    name,
    lat: place.lat,
    lng: place.lng,
    icon,
    color,
    isBoatOnly: place.isBoatOnly,
  };
  const sharePlace = () =>
    shareText(
      `${joinDetails(name, getSecondaryName(place, language))}\n${buildMapUrl(place)}`,
    );

  return (
    <DetailLayout
      title={name}
      cover={<Gallery photos={place.photos} illustration={illustration} />}
      actions={
        <>
          <IconButton
            variant="floating"
            icon="share-outline"
            label={t('common.share')}
            onPress={sharePlace}
          />
          <FavouriteButton
            targetType="place"
            targetId={place.id}
            name={name}
            photo={place.photos?.[0]}
            illustration={illustration}
          />
        </>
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
