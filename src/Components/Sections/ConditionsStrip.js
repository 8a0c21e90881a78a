import {useNavigation} from '@react-navigation/native';
import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useCurrentWeather} from '../../Hooks/useCurrentWeather';
import {useInstantFormatter} from '../../Hooks/useInstantFormatter';
import {useIsLargeText, useIsNarrowScreen} from '../../Hooks/useIsNarrowScreen';
import {useLocale} from '../../Hooks/useLocale';
import {selectLocalTime, selectSunTimes} from '../../Reducers/regionSelectors';
import {
  formatClockTime,
  formatFixed,
  joinDetails,
} from '../../Services/formatting';
import {ROUTES} from '../../Services/routeNames';
import {getSeaState} from '../../Services/sea';
import {formatTemperature, isDaylight} from '../../Services/weather';
import {MIN_TARGET_SIZE, SCREEN_MARGIN, SPACING} from '../../Theme/layout';
import {Divider} from '../Common/Card';
import {Icon} from '../Common/Icon';
import {Text} from '../Common/Text';
import {Touchable} from '../Common/Touchable';

function Condition({icon, color = 'primary', value, label}) {
  const isNarrow = useIsNarrowScreen();
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.condition}>
      {(isLargeText || !isNarrow) && (
        <Icon name={icon} size={24} color={color} />
      )}
      <View style={[styles.texts, isLargeText && styles.inlineTexts]}>
        <Text variant="subheading">{value}</Text>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
      </View>
    </View>
  );
}

/** Returns three conditions. The local time and the sun stand in for missing weather. */
function useConditions({conditions, seaConditions, skyIcon, skyLabel}) {
  const {t, language} = useLocale();
  const {minute} = useSelector(selectLocalTime);
  const sunTimes = useSelector(selectSunTimes);
  const waveHeightM = seaConditions?.waveHeightM ?? null;
  const sunrise = {
    icon: 'mdi:weather-sunset-up',
    color: 'temple',
    value: formatClockTime(sunTimes.sunriseMinute),
    label: t('explore.sunrise'),
  };
  const sunset = {
    icon: 'mdi:weather-sunset-down',
    color: 'viewpoint',
    value: formatClockTime(sunTimes.sunsetMinute),
    label: t('explore.sunset'),
  };
  if (!conditions) {
    const label = t('explore.localTime');
    const clock = {icon: 'time-outline', value: formatClockTime(minute), label};
    return [clock, sunrise, sunset];
  }
  const sky = {
    icon: skyIcon,
    value: formatTemperature(conditions.temperatureC),
    label: skyLabel,
  };
  if (waveHeightM === null) {
    return [sky, sunrise, sunset];
  }
  const sea = {
    icon: 'mdi:waves',
    value: t('units.metres', {value: formatFixed(waveHeightM, language, 1)}),
    label: t(`sea.states.${getSeaState(waveHeightM)}`),
  };
  return [sky, sea, isDaylight(minute, sunTimes) ? sunset : sunrise];
}

export function ConditionsStrip() {
  const {t} = useLocale();
  const navigation = useNavigation();
  const formatTime = useInstantFormatter();
  const isLargeText = useIsLargeText();
  const current = useCurrentWeather();
  const items = useConditions(current);
  const forecast = current.conditions && current.weather.forecast;
  const origin =
    forecast &&
    joinDetails(
      current.areaName,
      t('weather.updated', {when: formatTime(forecast.fetchedAt)}),
      forecast.credit,
    );
  const spokenItems = items.map(({value, label}) => `${label} ${value}`);

  return (
    <Touchable
      aria-label={joinDetails(t('weather.title'), ...spokenItems, origin)}
      onPress={() => navigation.navigate(ROUTES.WEATHER)}
      style={styles.strip}>
      <View style={!isLargeText && styles.conditions}>
        {items.map((item, index) => (
          <Fragment key={item.icon}>
            {index > 0 && !isLargeText && <Divider isVertical />}
            <Condition {...item} />
          </Fragment>
        ))}
      </View>
      {origin && (
        <Text
          variant="caption"
          color="textSecondary"
          align={isLargeText ? 'left' : 'center'}>
          {origin}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: MIN_TARGET_SIZE,
    gap: SPACING.xs,
    paddingHorizontal: SCREEN_MARGIN + SPACING.xs,
  },
  conditions: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  condition: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  texts: {flexShrink: 1},
  inlineTexts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
});
