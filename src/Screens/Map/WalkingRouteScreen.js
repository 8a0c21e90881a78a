import {useEffect, useEffectEvent, useRef} from 'react';
import {Platform} from 'react-native';
import {Button} from '../../Components/Common/Button';
import {IconButton} from '../../Components/Common/IconButton';
import {Skeleton, SkeletonBlock} from '../../Components/Common/Skeleton';
import {Text} from '../../Components/Common/Text';
import {MapScreenLayout} from '../../Components/Map/MapScreenLayout';
import {buildPinMarker} from '../../Components/Map/markers';
import {MissingPositionNotice} from '../../Components/Map/MissingPositionNotice';
import {WalkSummary} from '../../Components/Map/WalkSummary';
import {useHandoff} from '../../Hooks/useHandoff';
import {useLocale} from '../../Hooks/useLocale';
import {useWalkingRoute} from '../../Hooks/useWalkingRoute';
import {buildDirectionsUrl} from '../../Services/links';
import {getBoundsOfPoints} from '../../Services/Map/bounds';
import {ROUTES} from '../../Services/routeNames';
import {RADII} from '../../Theme/layout';

// Leaves room for the buttons above and the panel's rounded edge below.
const ROUTE_PADDING = {top: 0.65, right: 0.15, bottom: 0.35, left: 0.15};

/** Route params: `destination`, as DirectionsSheet takes it. The route follows the phone's position. */
export function WalkingRouteScreen({navigation, route: {params}}) {
  const {t} = useLocale();
  const {openUrl} = useHandoff();
  const {destination} = params;
  const {route, position, estimateReason} = useWalkingRoute(destination);
  const mapRef = useRef(null);
  const bounds = getBoundsOfPoints(
    route?.line ?? [destination, position ?? destination],
    ROUTE_PADDING,
  );
  const showWholeRoute = () => mapRef.current.fitBounds(bounds);
  const handleNewRoute = useEffectEvent(showWholeRoute);

  // Later positions leave the camera where the user has put it.
  useEffect(() => {
    handleNewRoute();
  }, [route?.isEstimate]);

  return (
    <MapScreenLayout
      focusPoint={destination}
      mapProps={{
        ref: mapRef,
        label: t('map.labels.walk', {name: destination.name}),
        initialBounds: bounds,
        // The panel grows with the route's notices, and would cover its end.
        onLayout: showWholeRoute,
        markers: [
          buildPinMarker(
            {id: 'destination', ...destination},
            {isSelected: true},
          ),
        ],
        lines: route
          ? [{id: 'route', points: route.line, isDashed: route.isEstimate}]
          : [],
      }}
      actions={
        <IconButton
          variant="floating"
          icon="scan-outline"
          label={t('directions.overview')}
          onPress={showWholeRoute}
        />
      }
      footer={
        route?.distanceM > 0 && (
          <Button
            icon="navigate-outline"
            label={t('navigation.start')}
            onPress={() =>
              navigation.navigate(ROUTES.NAVIGATION, {
                name: destination.name,
                points: route.line,
                activity: 'walk',
              })
            }
          />
        )
      }>
      <Text variant="heading" role="heading">
        {t('directions.title', {name: destination.name})}
      </Text>
      {!position && (
        <MissingPositionNotice message={t('directions.locationBenefit')} />
      )}
      {position && !route && (
        <Skeleton>
          <SkeletonBlock height={48} borderRadius={RADII.thumbnail} />
        </Skeleton>
      )}
      {route && <WalkSummary route={route} estimateReason={estimateReason} />}

      <Button
        isSmall
        variant="secondary"
        icon="open-outline"
        label={t('directions.mapApp')}
        onPress={() => openUrl(buildDirectionsUrl(destination, Platform.OS))}
      />
    </MapScreenLayout>
  );
}
