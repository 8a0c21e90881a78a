import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import {useIsNarrowScreen} from '../../Hooks/useIsNarrowScreen';
import {useLocale} from '../../Hooks/useLocale';
import {selectLocalTime, selectSunTimes} from '../../Reducers/regionSelectors';
import {formatClockTime} from '../../Services/formatting';
import {estimateMinutes} from '../../Services/Tracks/activities';
import {getHeightAxis, getRemainingGainM} from '../../Services/Tracks/profile';
import {
  buildDistanceMetric,
  buildDurationMetric,
  buildHeightMetric,
} from '../../Services/Tracks/trackText';
import {MetricRow} from '../Common/MetricRow';
import {MapNotice} from '../Map/MapNotice';
import {ElevationChart} from '../Trails/ElevationChart';

const CHART_HEIGHT = 52;

function ProgressChart({profile, progressM}) {
  const [width, setWidth] = useState(0);
  const axis = useMemo(() => getHeightAxis(profile), [profile]);

  return (
    <View onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
      <ElevationChart
        profile={profile}
        axis={axis}
        width={width}
        height={CHART_HEIGHT}
        cursorM={progressM}
        cursorColor="userLocation"
      />
    </View>
  );
}

/** What remains of `route`, and whether it ends in daylight. */
export function GuidanceSummary({
  route: {lengthM, profile},
  progressM,
  activity,
}) {
  const locale = useLocale();
  const {t} = locale;
  const isNarrow = useIsNarrowScreen();
  const {minute} = useSelector(selectLocalTime);
  const {sunsetMinute} = useSelector(selectSunTimes);
  const remaining = {
    distanceM: lengthM - progressM,
    elevationGainM: getRemainingGainM(profile, progressM),
  };
  const minutes = estimateMinutes(activity, remaining);
  const hasProfile = profile.length > 1;

  return (
    <>
      <MetricRow
        metrics={[
          buildDistanceMetric(
            remaining.distanceM,
            t('navigation.remaining'),
            locale,
          ),
          hasProfile
            ? buildHeightMetric(
                remaining.elevationGainM,
                t('navigation.climbRemaining'),
                locale,
              )
            : buildDurationMetric(
                minutes,
                t('navigation.timeRemaining'),
                locale,
              ),
          {
            value: formatClockTime(minute + minutes),
            label: t('directions.arrival'),
          },
        ]}
      />
      {minutes > 0 && minute + minutes > sunsetMinute ? (
        <MapNotice
          icon="moon-outline"
          title={t('navigation.afterSunset')}
          message={t('trails.sunset.detail', {
            sunset: formatClockTime(sunsetMinute),
          })}
        />
      ) : (
        hasProfile &&
        !isNarrow && <ProgressChart profile={profile} progressM={progressM} />
      )}
    </>
  );
}
