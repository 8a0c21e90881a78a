import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {useOfflineStatus} from '../../Hooks/useOfflineStatus';
import {selectInstalledPacksById} from '../../Reducers/packsSlice';
import {
  selectOpenItineraries,
  selectTripContents,
} from '../../Reducers/planSelectors';
import {selectRegion} from '../../Reducers/regionSelectors';
import {selectTrails} from '../../Reducers/trailSelectors';
import {joinDetails} from '../../Services/formatting';
import {getDisplayName} from '../../Services/names';
import {getTripTitle} from '../../Services/Plan/planText';
import {ROUTES} from '../../Services/routeNames';
import {pickIllustration} from '../../Theme/illustrations';
import {RADII, SPACING} from '../../Theme/layout';
import {pickSceneIllustration} from '../../Theme/listingTheme';
import {Artwork} from '../Common/Artwork';
import {RowGroup} from '../Common/Card';
import {Icon} from '../Common/Icon';
import {ListRow} from '../Common/ListRow';
import {Section} from '../Common/Section';
import {Text} from '../Common/Text';

const MAX_TRAIL_COUNT = 3;

function ContentRow({illustration, isComplete = true, ...rowProps}) {
  return (
    <ListRow
      leading={<Artwork illustration={illustration} style={styles.image} />}
      trailing={
        <Icon
          name={isComplete ? 'checkmark-circle' : 'alert-circle-outline'}
          color={isComplete ? 'success' : 'accentText'}
        />
      }
      style={styles.row}
      {...rowProps}
    />
  );
}

function TripRow({itinerary}) {
  const locale = useLocale();
  const {t} = locale;
  const navigation = useNavigation();
  const region = useSelector(selectRegion);
  const {places} = useSelector(state => selectTripContents(state, itinerary));
  const isComplete = useOfflineStatus(itinerary).state === 'complete';

  return (
    <ContentRow
      title={getTripTitle(itinerary, region, locale)}
      subtitle={joinDetails(
        t('explore.offlineContent.trip'),
        t('plan.stopCount', {count: places.length}),
        !isComplete && t('explore.offlineContent.incompleteMap'),
      )}
      illustration={pickIllustration('viewpoint', itinerary.id)}
      isComplete={isComplete}
      onPress={() =>
        navigation.navigate(ROUTES.ITINERARY, {itineraryId: itinerary.id})
      }
    />
  );
}

/** What works without a signal: saved trips, trails whose map is installed, and the catalog. */
export function OfflineContent() {
  const {t, language} = useLocale();
  const navigation = useNavigation();
  const region = useSelector(selectRegion);
  const installedPacksById = useSelector(selectInstalledPacksById);
  const itineraries = useSelector(selectOpenItineraries).filter(
    itinerary => itinerary.offline,
  );
  const trails = useSelector(selectTrails).filter(
    trail => trail.packId in installedPacksById,
  );

  return (
    <Section
      title={t('explore.offlineContent.title')}
      actionLabel={trails.length > MAX_TRAIL_COUNT && t('trails.title')}
      onAction={() => navigation.navigate(ROUTES.TRAILS)}>
      <RowGroup>
        {itineraries.map(itinerary => (
          <TripRow key={itinerary.id} itinerary={itinerary} />
        ))}
        {trails.slice(0, MAX_TRAIL_COUNT).map(trail => (
          <ContentRow
            key={trail.id}
            title={trail.name}
            subtitle={t('explore.offlineContent.trail')}
            illustration={pickSceneIllustration(trail)}
            onPress={() =>
              navigation.navigate(ROUTES.TRAIL_DETAIL, {trailId: trail.id})
            }
          />
        ))}
        <ContentRow
          title={t('explore.offlineContent.catalog')}
          subtitle={t('explore.offlineContent.wholeRegion', {
            region: getDisplayName(region, language),
          })}
          illustration={{scene: 'old_town', palette: 'midday'}}
          onPress={() => navigation.navigate(ROUTES.PLACE_LIST)}
        />
      </RowGroup>
      <Text variant="caption" color="textSecondary" align="center">
        {t('explore.offlineContent.needsSignal')}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {paddingLeft: SPACING.sm, paddingVertical: SPACING.sm},
  image: {width: 56, height: 56, borderRadius: RADII.thumbnail},
});
