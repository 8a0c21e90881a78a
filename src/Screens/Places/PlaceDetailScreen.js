import {Platform} from 'react-native';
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
import {NearbyPlaces} from '../../Components/Places/NearbyPlaces';
import {PlaceFacts} from '../../Components/Places/PlaceFacts';
import {PlaceHeading} from '../../Components/Places/PlaceHeading';
import {useHandoff} from '../../Hooks/useHandoff';
import {useLocale} from '../../Hooks/useLocale';
import {selectPlace} from '../../Reducers/placeSelectors';
import {joinDetails} from '../../Services/formatting';
import {buildDirectionsUrl, buildMapUrl} from '../../Services/links';
import {getDisplayName, getSecondaryName} from '../../Services/names';
import {listKeyFacts} from '../../Services/placeFacts';
import {ROUTES} from '../../Services/routeNames';
import {pickPlaceIllustration} from '../../Theme/illustrations';

/** Route params: `placeId`. */
export function PlaceDetailScreen({navigation, route}) {
  const locale = useLocale();
  const {t, language} = locale;
  const {openUrl, shareText} = useHandoff();
  const place = useSelector(state => selectPlace(state, route.params.placeId));
  if (!place) {
    return <NotFoundScreen />;
  }

  const name = getDisplayName(place, language);
  const illustration = pickPlaceIllustration(place);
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
          {place.description && <Text>{place.description}</Text>}
          {place.tip && (
            <Notice
              icon="bulb-outline"
              title={t('places.tip')}
              message={place.tip}
            />
          )}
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
            onPress: () => openUrl(buildDirectionsUrl(place, Platform.OS)),
          }}
        />
      }>
      <PlaceFacts place={place} />
      <NearbyPlaces origin={place} />
    </DetailLayout>
  );
}
