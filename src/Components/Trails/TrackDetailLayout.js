import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {useLocale} from '../../Hooks/useLocale';
import {getBoundsOfPoints} from '../../Services/Map/bounds';
import {downsample, interpolatePosition} from '../../Services/Tracks/geometry';
import {measureLine, splitSegments} from '../../Services/Tracks/points';
import {buildProfile} from '../../Services/Tracks/profile';
import {RADII, SCREEN_MARGIN, SPACING} from '../../Theme/layout';
import {MetricRow} from '../Common/MetricRow';
import {DetailLayout} from '../Detail/DetailLayout';
import {BaseMap} from '../Map/BaseMap';
import {ElevationCard} from './ElevationCard';
import {buildFinishMarker, buildRingMarker} from './routeMarkers';

const MAX_DRAWN_POINT_COUNT = 2000;
// Leaves room for the buttons above and the body's rounded edge below.
const MAP_PADDING = {top: 0.42, right: 0.1, bottom: 0.24, left: 0.1};

/**
 * The detail screen of a trail, ride or imported route: its map, `heading`, `metrics` and profile,
 * then `details` within the margins. Other props go to DetailLayout.
 */
export function TrackDetailLayout({
  title,
  points,
  lineColor = 'route',
  heading,
  metrics,
  details,
  ...layoutProps
}) {
  const {t} = useLocale();
  const {line, drawnLine, profile, bounds} = useMemo(() => {
    const measuredLine = measureLine(points);
    const outline = downsample(measuredLine, MAX_DRAWN_POINT_COUNT);
    return {
      line: measuredLine,
      drawnLine: outline,
      profile: buildProfile(measuredLine),
      bounds: getBoundsOfPoints(outline, MAP_PADDING),
    };
  }, [points]);
  const [cursor, setCursor] = useState(null);
  // Reversing the route replaces its line, which resets the cursor.
  const cursorM = cursor?.line === line ? cursor.distanceM : null;
  const hasProfile = profile.length > 1 && profile.at(-1).distanceM > 0;

  const map = (
    <View
      accessible
      role="img"
      aria-label={t('map.labels.track', {name: title})}
      style={styles.map}>
      <BaseMap
        isInteractive={false}
        initialBounds={bounds}
        attributionStyle={styles.attribution}
        lines={splitSegments(drawnLine).map((segment, index) => ({
          id: `segment-${index}`,
          points: segment,
          color: lineColor,
          width: 4,
        }))}
        markers={[
          buildRingMarker('start', line[0]),
          buildFinishMarker(line.at(-1), t('navigation.finish')),
          ...(cursorM === null
            ? []
            : [
                buildRingMarker(
                  'cursor',
                  interpolatePosition(line, cursorM),
                  'userLocation',
                ),
              ]),
        ]}
      />
    </View>
  );

  return (
    <DetailLayout
      title={title}
      cover={map}
      intro={
        <>
          {heading}
          <MetricRow metrics={metrics} />
          {hasProfile && (
            <ElevationCard
              profile={profile}
              cursorM={cursorM}
              onMoveCursor={distanceM => setCursor({line, distanceM})}
            />
          )}
          {details}
        </>
      }
      {...layoutProps}
    />
  );
}

const styles = StyleSheet.create({
  map: {flex: 1, pointerEvents: 'none'},
  attribution: {left: SCREEN_MARGIN, bottom: RADII.sheet + SPACING.sm},
});
