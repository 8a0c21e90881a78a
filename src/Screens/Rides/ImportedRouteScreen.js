import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {ChipGroup} from '../../Components/Common/Chip';
import {ConfirmSheet} from '../../Components/Common/ConfirmSheet';
import {IconButton} from '../../Components/Common/IconButton';
import {Section} from '../../Components/Common/Section';
import {DetailHeading} from '../../Components/Detail/DetailHeading';
import {ActivityChips} from '../../Components/Rides/ActivityChips';
import {TrackPlaceholder} from '../../Components/Rides/TrackPlaceholder';
import {NavigateBar} from '../../Components/Trails/NavigateBar';
import {RoutePlanning} from '../../Components/Trails/RoutePlanning';
import {TrackDetailLayout} from '../../Components/Trails/TrackDetailLayout';
import {useDirectedRoute} from '../../Hooks/useDirectedRoute';
import {useLocale} from '../../Hooks/useLocale';
import {useTrackPoints} from '../../Hooks/useTrackPoints';
import {
  removeImportedRoute,
  selectImportedRoute,
} from '../../Reducers/importedRoutesSlice';
import {listRouteMetrics} from '../../Services/Tracks/trackText';

function ImportedRouteDetail({name, points, onDelete}) {
  const locale = useLocale();
  const {t} = locale;
  const [activity, setActivity] = useState('hike');
  const [isDeleteVisible, setIsDeleteVisible] = useState(false);
  const route = useDirectedRoute(points, activity);

  return (
    <TrackDetailLayout
      title={name}
      points={route.points}
      metrics={listRouteMetrics(route.statistics, route.minutes, locale)}
      actions={
        <IconButton
          variant="floating"
          icon="trash-outline"
          label={t('gpx.delete')}
          onPress={() => setIsDeleteVisible(true)}
        />
      }
      heading={
        <DetailHeading
          icon="mdi:map-marker-path"
          color="trail"
          categoryLabel={t('gpx.importedRoute')}
          title={name}
          subtitle={t('gpx.unchecked')}
        />
      }
      details={<RoutePlanning route={route} name={name} />}
      actionBar={
        <NavigateBar
          navigationParams={{name, activity, points: route.points}}
        />
      }>
      <Section title={t('trails.filterGroups.activities')}>
        <ChipGroup>
          <ActivityChips value={activity} onChange={setActivity} />
        </ChipGroup>
      </Section>
      <ConfirmSheet
        isVisible={isDeleteVisible}
        title={t('gpx.deleteTitle')}
        message={t('gpx.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={onDelete}
        onClose={() => setIsDeleteVisible(false)}
      />
    </TrackDetailLayout>
  );
}

/** Route params: `routeId`. */
export function ImportedRouteScreen({navigation, route: {params}}) {
  const dispatch = useDispatch();
  // Read once, because a deleted route is gone while this screen slides away.
  const [{id, name}] = useState(
    useSelector(state => selectImportedRoute(state, params.routeId)),
  );
  const track = useTrackPoints(id);

  function handleDelete() {
    navigation.goBack();
    dispatch(removeImportedRoute(id));
  }

  return track.points ? (
    <ImportedRouteDetail
      name={name}
      points={track.points}
      onDelete={handleDelete}
    />
  ) : (
    <TrackPlaceholder title={name} track={track} />
  );
}
