import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {Notice} from '../../Components/Common/Notice';
import {Text} from '../../Components/Common/Text';
import {DetailActions} from '../../Components/Detail/DetailActions';
import {NotFoundScreen} from '../../Components/Detail/NotFoundScreen';
import {ReviewsSection} from '../../Components/Reviews/ReviewsSection';
import {NavigateBar} from '../../Components/Trails/NavigateBar';
import {RoutePlanning} from '../../Components/Trails/RoutePlanning';
import {TrackDetailLayout} from '../../Components/Trails/TrackDetailLayout';
import {TrailHeading} from '../../Components/Trails/TrailHeading';
import {TrailNotes} from '../../Components/Trails/TrailNotes';
import {TrailTimes} from '../../Components/Trails/TrailTimes';
import {TrailTips} from '../../Components/Trails/TrailTips';
import {useDirectedRoute} from '../../Hooks/useDirectedRoute';
import {useLocale} from '../../Hooks/useLocale';
import {usePackAction} from '../../Hooks/usePackAction';
import {selectTrail} from '../../Reducers/trailSelectors';
import {buildMapUrl} from '../../Services/links';
import {formatSize} from '../../Services/Packs/formatSize';
import {
  describeDistanceAndGain,
  listRouteMetrics,
} from '../../Services/Tracks/trackText';
import {pickSceneIllustration} from '../../Theme/listingTheme';

function TrailDetail({trail}) {
  const locale = useLocale();
  const {t} = locale;
  const {id, name, activity} = trail;
  const route = useDirectedRoute(trail.points, activity);
  const {pack, action: packAction} = usePackAction(trail.packId);

  return (
    <TrackDetailLayout
      title={name}
      points={route.points}
      heading={<TrailHeading trail={trail} />}
      metrics={listRouteMetrics(route.statistics, route.minutes, locale)}
      actions={
        <DetailActions
          targetType="trail"
          targetId={id}
          name={name}
          illustration={pickSceneIllustration(trail)}
          shareMessage={[
            name,
            describeDistanceAndGain(trail, locale),
            buildMapUrl(trail),
          ].join('\n')}
        />
      }
      details={
        <>
          <Text>{trail.description}</Text>
          <RoutePlanning route={route} name={name} />
        </>
      }
      actionBar={
        <>
          {pack?.state === 'failed' && (
            <Notice
              tone="danger"
              icon="alert-circle-outline"
              title={t('packs.states.failed')}
              message={t(`packs.failures.${pack.failureCode}`, {
                size: formatSize(
                  pack.sizeBytes + pack.unpackedSizeBytes,
                  locale,
                ),
              })}
              style={styles.failure}
            />
          )}
          <NavigateBar
            secondaryAction={packAction}
            navigationParams={{
              name,
              activity,
              trailId: id,
              points: route.points,
            }}
          />
        </>
      }>
      <TrailNotes trail={trail} />
      <TrailTips trailId={id} />
      <ReviewsSection targetType="trail" targetId={id} targetName={name} />
      <TrailTimes trail={trail} />
    </TrackDetailLayout>
  );
}

/** Route params: `trailId`. */
export function TrailDetailScreen({route: {params}}) {
  const trail = useSelector(state => selectTrail(state, params.trailId));
  return trail ? (
    <TrailDetail key={trail.id} trail={trail} />
  ) : (
    <NotFoundScreen />
  );
}

const styles = StyleSheet.create({failure: {borderRadius: 0}});
