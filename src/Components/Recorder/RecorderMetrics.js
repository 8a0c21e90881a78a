import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {useElapsedSeconds} from '../../Hooks/useElapsedSeconds';
import {useLocale} from '../../Hooks/useLocale';
import {selectLiveStatistics} from '../../Reducers/liveTrackSlice';
import {
  buildDistanceMetric,
  buildHeightMetric,
  buildSpeedMetric,
  formatStopwatch,
} from '../../Services/Tracks/trackText';
import {MetricRow} from '../Common/MetricRow';
import {Text} from '../Common/Text';

/** Shows the current speed while the receiver measures one, and otherwise the average. */
export function RecorderMetrics({recording, fix}) {
  const locale = useLocale();
  const {t} = locale;
  const {distanceM, elevationGainM} = useSelector(selectLiveStatistics);
  const seconds = useElapsedSeconds(recording);
  const hasCurrentSpeed =
    recording?.status === 'recording' && Number.isFinite(fix?.speedMps);

  return (
    <>
      <View accessible>
        <Text variant="metricLarge" align="center" style={styles.stopwatch}>
          {formatStopwatch(seconds)}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {t('recorder.time')}
        </Text>
      </View>
      <MetricRow
        align="center"
        metrics={[
          buildDistanceMetric(distanceM, t('trails.distance'), locale, 2),
          hasCurrentSpeed
            ? buildSpeedMetric(fix.speedMps, t('recorder.speed'), locale)
            : buildSpeedMetric(
                distanceM / Math.max(seconds, 1),
                t('recorder.averageSpeed'),
                locale,
              ),
          buildHeightMetric(elevationGainM, t('recorder.climbed'), locale),
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({stopwatch: {fontVariant: ['tabular-nums']}});
