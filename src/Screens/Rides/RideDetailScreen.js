import {useDispatch, useSelector} from 'react-redux';

import {ActionBar} from '../../Components/Common/ActionBar';
import {RowGroup} from '../../Components/Common/Card';
import {FailureNotice} from '../../Components/Common/FailureNotice';
import {IconButton} from '../../Components/Common/IconButton';
import {DetailHeading} from '../../Components/Detail/DetailHeading';
import {FactRow} from '../../Components/Detail/FactRow';
import {NotFoundScreen} from '../../Components/Detail/NotFoundScreen';
import {RideBadges} from '../../Components/Rides/RideBadges';
import {TrackPlaceholder} from '../../Components/Rides/TrackPlaceholder';
import {TrackDetailLayout} from '../../Components/Trails/TrackDetailLayout';
import {useHandoff} from '../../Hooks/useHandoff';
import {useLocale} from '../../Hooks/useLocale';
import {useTrackPoints} from '../../Hooks/useTrackPoints';
import {selectRegion} from '../../Reducers/regionSelectors';
import {saveRide, selectRide, selectRides} from '../../Reducers/ridesSlice';
import {selectTrail} from '../../Reducers/trailSelectors';
import {ROUTES} from '../../Services/routeNames';
import {
  GPX_MIME_TYPE,
  formatGpx,
  getGpxFileName,
} from '../../Services/Tracks/gpx';
import {
  buildSpeedMetric,
  formatRideDate,
  formatStopwatch,
  listRideMetrics,
} from '../../Services/Tracks/trackText';
import {findBestRide} from '../../Services/Tracks/trails';
import {ACTIVITY_ICONS} from '../../Theme/trailTheme';

/** Route params: `rideId`. */
export function RideDetailScreen({navigation, route: {params}}) {
  const locale = useLocale();
  const {t, language} = locale;
  const dispatch = useDispatch();
  const {shareFile} = useHandoff();
  const {timeZone} = useSelector(selectRegion);
  const ride = useSelector(state => selectRide(state, params.rideId));
  const trail = useSelector(state => selectTrail(state, ride?.trailId));
  const bestRide = useSelector(
    state => trail && findBestRide(trail, selectRides(state)),
  );
  const track = useTrackPoints(params.rideId);

  if (!ride) {
    return <NotFoundScreen />;
  }
  const editProps = {
    icon: 'create-outline',
    label: t('rides.edit'),
    onPress: () => navigation.navigate(ROUTES.EDIT_RIDE, {rideId: ride.id}),
  };
  if (!track.points) {
    return (
      <TrackPlaceholder
        title={ride.name}
        track={track}
        trailing={<IconButton variant="header" {...editProps} />}
      />
    );
  }
  const speed = buildSpeedMetric(
    ride.distanceM / Math.max(ride.durationS, 1),
    t('recorder.averageSpeed'),
    locale,
  );

  function exportGpx() {
    shareFile({
      name: getGpxFileName(ride.name),
      mimeType: GPX_MIME_TYPE,
      text: formatGpx(ride, track.points),
    });
  }

  return (
    <TrackDetailLayout
      title={ride.name}
      points={track.points}
      lineColor="track"
      metrics={listRideMetrics(ride, locale)}
      actions={<IconButton variant="floating" {...editProps} />}
      heading={
        <DetailHeading
          icon={ACTIVITY_ICONS[ride.activity]}
          color="trail"
          categoryLabel={t(`trails.activities.${ride.activity}`)}
          details={formatRideDate(ride, timeZone, language)}
          title={ride.name}>
          <RideBadges ride={ride} />
        </DetailHeading>
      }
      details={
        <>
          <FailureNotice
            title={t('rides.refused')}
            failure={ride.failure}
            action={{
              label: t('common.retry'),
              onPress: () => dispatch(saveRide(ride)),
            }}
          />
          <RowGroup>
            <FactRow
              icon="speedometer-outline"
              title={speed.label}
              value={`${speed.value} ${speed.unit}`}
            />
            {trail && (
              <FactRow
                icon="trail-sign-outline"
                title={trail.name}
                subtitle={
                  bestRide
                    ? t('rides.bestTimeOf', {
                        time: formatStopwatch(bestRide.durationS),
                      })
                    : t('rides.partial')
                }
                onPress={() =>
                  navigation.navigate(ROUTES.TRAIL_DETAIL, {trailId: trail.id})
                }
              />
            )}
          </RowGroup>
        </>
      }
      actionBar={
        <ActionBar
          primaryAction={{
            label: t('gpx.export'),
            icon: 'share-outline',
            onPress: exportGpx,
          }}
        />
      }
    />
  );
}
