import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useCurrentWeather} from '../../Hooks/useCurrentWeather';
import {useInstantFormatter} from '../../Hooks/useInstantFormatter';
import {useIsNarrowScreen} from '../../Hooks/useIsNarrowScreen';
import {useLocale} from '../../Hooks/useLocale';
import {selectAreas} from '../../Reducers/regionSelectors';
import {
  chooseWeatherArea,
  selectChosenAreaId,
} from '../../Reducers/weatherSlice';
import {joinDetails} from '../../Services/formatting';
import {formatTemperature} from '../../Services/weather';
import {SPACING} from '../../Theme/layout';
import {isFairSky} from '../../Theme/weatherTheme';
import {AreaSheet} from '../Common/AreaSheet';
import {HeaderPill} from '../Common/HeaderPill';
import {Icon} from '../Common/Icon';
import {ScreenHeader} from '../Common/ScreenHeader';
import {Text} from '../Common/Text';
import {HourlyForecast} from './HourlyForecast';

function CurrentConditions({conditions, sky, skyIcon, skyLabel}) {
  const {t} = useLocale();
  const {temperatureC, feelsLikeC, windKmh} = conditions;
  const isNarrow = useIsNarrowScreen();

  return (
    <View accessible style={styles.current}>
      <Text variant="metricLarge" color="onHeader">
        {formatTemperature(temperatureC)}
      </Text>
      <View style={styles.texts}>
        <Text variant="subheading" color="onHeader">
          {skyLabel}
        </Text>
        <Text variant="caption" color="onHeaderMuted">
          {joinDetails(
            feelsLikeC !== null &&
              t('weather.feelsLike', {value: formatTemperature(feelsLikeC)}),
            windKmh !== null && t('weather.wind', {value: Math.round(windKmh)}),
          )}
        </Text>
      </View>
      {!isNarrow && (
        <Icon
          name={skyIcon.replace('-outline', '')}
          size={44}
          color={isFairSky(sky) ? 'accent' : 'onHeader'}
        />
      )}
    </View>
  );
}

export function WeatherHeader({isLoading}) {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const formatTime = useInstantFormatter();
  const areas = useSelector(selectAreas);
  const chosenAreaId = useSelector(selectChosenAreaId);
  const current = useCurrentWeather();
  const {weather, areaName, conditions} = current;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isNarrow = useIsNarrowScreen();
  const areaButton = areaName && (
    <HeaderPill
      hasChevron
      label={areaName}
      aria-label={t('weather.changeArea', {area: areaName})}
      onPress={() => setIsSheetVisible(true)}
      style={isNarrow ? styles.areaBelow : styles.areaBeside}
    />
  );

  return (
    <>
      <ScreenHeader
        title={t('weather.title')}
        subtitle={
          weather?.forecast
            ? joinDetails(
                t('weather.updated', {
                  when: formatTime(weather.forecast.fetchedAt),
                }),
                weather.forecast.credit,
              )
            : t(isLoading ? 'common.loading' : 'weather.noForecast')
        }
        trailing={!isNarrow && areaButton}>
        {isNarrow && areaButton}
        {conditions && (
          <>
            <CurrentConditions {...current} />
            <HourlyForecast forecast={weather.forecast} now={conditions} />
          </>
        )}
      </ScreenHeader>
      <AreaSheet
        isVisible={isSheetVisible}
        areas={areas}
        areaId={chosenAreaId}
        noAreaLabel={t('weather.nearMe')}
        onChange={areaId => dispatch(chooseWeatherArea(areaId))}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  areaBeside: {maxWidth: '36%'},
  areaBelow: {alignSelf: 'flex-start'},
  current: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  texts: {flex: 1},
});
