import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {useLocale} from '../../Hooks/useLocale';
import {selectLocalTime, selectSunTimes} from '../../Reducers/regionSelectors';
import {formatClockTime} from '../../Services/formatting';
import {getLatestStartMinute} from '../../Services/Tracks/trails';
import {SPACING} from '../../Theme/layout';
import {RowGroup} from '../Common/Card';
import {Notice} from '../Common/Notice';
import {SwitchRow} from '../Common/SwitchRow';
import {FactRow} from '../Detail/FactRow';
import {DirectionsSheet} from '../Map/DirectionsSheet';

function SunsetNotice({minutes}) {
  const {t} = useLocale();
  const {minute} = useSelector(selectLocalTime);
  const {sunriseMinute, sunsetMinute} = useSelector(selectSunTimes);
  const latestMinute = getLatestStartMinute(minutes, sunsetMinute);
  const sunset = formatClockTime(sunsetMinute);

  if (latestMinute < sunriseMinute) {
    return (
      <Notice
        icon="moon-outline"
        title={t('trails.sunset.tooLong')}
        message={t('trails.sunset.detail', {sunset})}
      />
    );
  }
  const isLate = minute > latestMinute;
  return (
    <Notice
      tone={isLate ? 'warning' : 'info'}
      icon={isLate ? 'moon-outline' : 'mdi:weather-sunset-down'}
      title={t(isLate ? 'trails.sunset.tooLate' : 'trails.sunset.startBy', {
        time: formatClockTime(latestMinute),
      })}
      message={t('trails.sunset.detail', {sunset})}
    />
  );
}

/** When to start, which way round, and how to get there. `route` comes from useDirectedRoute. */
export function RoutePlanning({route, name}) {
  const {t} = useLocale();
  const [isDirectionsVisible, setIsDirectionsVisible] = useState(false);
  const {lat, lng} = route.points[0];

  return (
    <>
      <SunsetNotice minutes={route.minutes} />
      <RowGroup>
        <FactRow
          icon="trail-sign-outline"
          title={t('trails.trailhead')}
          onPress={() => setIsDirectionsVisible(true)}
        />
        <View style={styles.switchRow}>
          <SwitchRow
            title={t('trails.reverse')}
            subtitle={t('trails.reverseDetail')}
            isOn={route.isReversed}
            onChange={route.setIsReversed}
          />
        </View>
      </RowGroup>
      <DirectionsSheet
        isVisible={isDirectionsVisible}
        destination={{
          name,
          lat,
          lng,
          icon: 'trail-sign-outline',
          color: 'trail',
        }}
        onClose={() => setIsDirectionsVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  switchRow: {paddingHorizontal: 14, paddingVertical: SPACING.sm},
});
