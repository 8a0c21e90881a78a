import {useMemo} from 'react';
import {useSelector} from 'react-redux';

import {GuidanceActions} from '../../Components/Guidance/GuidanceActions';
import {GuidanceControls} from '../../Components/Guidance/GuidanceControls';
import {buildGuidanceLayers} from '../../Components/Guidance/guidanceLayers';
import {GuidanceNotices} from '../../Components/Guidance/GuidanceNotices';
import {GuidanceSummary} from '../../Components/Guidance/GuidanceSummary';
import {TurnBanner} from '../../Components/Guidance/TurnBanner';
import {MapLocationPrompt} from '../../Components/Map/MapNotice';
import {MapPanelLayout} from '../../Components/Map/MapPanelLayout';
import {useFollowCamera} from '../../Hooks/useFollowCamera';
import {useGuidance} from '../../Hooks/useGuidance';
import {useLocale} from '../../Hooks/useLocale';
import {useRecorder} from '../../Hooks/useRecorder';
import {useSpokenGuidance} from '../../Hooks/useSpokenGuidance';
import {selectLocationPermission} from '../../Reducers/deviceSlice';
import {getBoundsOfPoints} from '../../Services/Map/bounds';
import {ROUTES} from '../../Services/routeNames';

// Leaves room for the banner above and the buttons below.
const MAP_PADDING = {top: 0.9, right: 0.15, bottom: 0.45, left: 0.15};

/** Route params: `name`, `points`, `activity` (`walk` for directions), and `trailId` for a trail. */
export function NavigationScreen({navigation, route: {params}}) {
  const {t} = useLocale();
  const {name, points, activity, trailId} = params;
  const {route, guidance, fix} = useGuidance(points);
  const {recording, pause} = useRecorder();
  const hasPermission = useSelector(selectLocationPermission) === 'granted';
  const routeBounds = useMemo(
    () => getBoundsOfPoints(route.drawnLine, MAP_PADDING),
    [route],
  );
  const camera = useFollowCamera(fix, routeBounds);
  const isWalk = activity === 'walk';
  const voice = useSpokenGuidance(route, guidance);

  function finishRecording() {
    pause();
    navigation.replace(ROUTES.RECORDER);
  }

  function getMainAction() {
    if (guidance.status === 'arrived') {
      return recording
        ? {
            label: t('navigation.finishRecording'),
            icon: 'stop',
            onPress: finishRecording,
          }
        : {
            label: t('navigation.done'),
            icon: 'checkmark',
            onPress: navigation.goBack,
          };
    }
    if (guidance.wayBack) {
      const bounds = getBoundsOfPoints(
        [guidance.position, guidance.wayBack],
        MAP_PADDING,
      );
      return {
        label: t('navigation.showWayBack'),
        icon: 'return-up-back',
        onPress: () => camera.showBounds(bounds),
      };
    }
    return {
      label: t('navigation.overview'),
      icon: 'map-outline',
      variant: 'secondary',
      onPress: () => camera.showBounds(routeBounds),
    };
  }

  return (
    <MapPanelLayout
      mapProps={{
        label: t('map.labels.navigation', {name}),
        ...camera.mapProps,
        ...buildGuidanceLayers(route, guidance, fix, t('navigation.finish')),
      }}
      top={
        hasPermission && (
          <TurnBanner
            route={route}
            guidance={guidance}
            name={name}
            isWalk={isWalk}
          />
        )
      }
      notices={
        <>
          <MapLocationPrompt message={t('navigation.locationBenefit')} />
          <GuidanceNotices point={fix ?? points[0]} fix={fix} isWalk={isWalk} />
        </>
      }
      controls={
        <GuidanceControls
          rideDetails={hasPermission && !isWalk && {activity, trailId}}
          voice={voice}
          camera={camera}
        />
      }
      footer={
        <GuidanceActions
          mainAction={getMainAction()}
          onEnd={navigation.goBack}
        />
      }>
      <GuidanceSummary
        route={route}
        progressM={guidance.progressM}
        activity={activity}
      />
    </MapPanelLayout>
  );
}
