import {ScrollView, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {selectNowMs} from '../../Reducers/deviceSlice';
import {selectRegion, selectSunTimes} from '../../Reducers/regionSelectors';
import {formatClockTime, joinDetails} from '../../Services/formatting';
import {toLocalTime} from '../../Services/localTime';
import {
  formatTemperature,
  getSky,
  isDaylight,
  listUpcomingHours,
} from '../../Services/weather';
import {SCREEN_MARGIN, SPACING} from '../../Theme/layout';
import {getSkyIcon} from '../../Theme/weatherTheme';
import {Icon} from '../Common/Icon';
import {Text} from '../Common/Text';

const MIN_SHOWN_RAIN_PERCENT = 30;

function Column({time, icon, iconColor = 'onHeader', value, sky, rainPercent}) {
  const {t} = useLocale();
  const hasRain = rainPercent >= MIN_SHOWN_RAIN_PERCENT;

  return (
    <View
      accessible
      role="img"
      aria-label={joinDetails(
        time,
        sky && t(`weather.skies.${sky}`),
        value,
        hasRain && t('weather.rainChance', {value: rainPercent}),
      )}
      style={styles.column}>
      <Text variant="caption" color="onHeader">
        {time}
      </Text>
      <Icon name={icon} size={22} color={iconColor} />
      <Text variant="label" color="onHeader">
        {value}
      </Text>
      {hasRain && (
        <View style={styles.rain}>
          <Icon name="water" size={10} color="onHeaderMuted" />
          <Text variant="micro" color="onHeaderMuted">
            {rainPercent}%
          </Text>
        </View>
      )}
    </View>
  );
}

/** `now`, the present conditions, then the next 24 hours with the sunset among them. */
export function HourlyForecast({forecast, now}) {
  const {t} = useLocale();
  const nowMs = useSelector(selectNowMs);
  const {timeZone} = useSelector(selectRegion);
  const sunTimes = useSelector(selectSunTimes);
  const {sunsetMinute} = sunTimes;
  const hours = [
    {...now, timeMs: nowMs},
    ...listUpcomingHours(forecast, nowMs).map(hour => ({
      ...hour,
      timeMs: Date.parse(hour.time),
    })),
  ];

  const columns = hours.flatMap((hour, index) => {
    const {minute} = toLocalTime(hour.timeMs, timeZone);
    const sky = getSky(hour.weatherCode);
    const column = {
      time: index === 0 ? t('weather.now') : formatClockTime(minute),
      icon: getSkyIcon(sky, isDaylight(minute, sunTimes)),
      value: formatTemperature(hour.temperatureC),
      sky,
      rainPercent: hour.rainPercent,
    };
    const sunset = {
      time: formatClockTime(sunsetMinute),
      icon: 'mdi:weather-sunset-down',
      iconColor: 'accent',
      value: t('explore.sunset'),
    };
    const isSunsetHour =
      minute < sunsetMinute &&
      Math.floor(minute / 60) === Math.floor((sunsetMinute - 1) / 60);
    return isSunsetHour ? [column, sunset] : [column];
  });

  return (
    <ScrollView
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.content}>
      {columns.map((column, index) => (
        <Column key={index} {...column} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: {marginHorizontal: -SCREEN_MARGIN},
  content: {gap: SPACING.lg, paddingHorizontal: SCREEN_MARGIN},
  rain: {flexDirection: 'row', alignItems: 'center', gap: 1},
  column: {minWidth: 40, alignItems: 'center', gap: SPACING.xs},
});
