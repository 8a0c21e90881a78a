import {useDispatch, useSelector} from 'react-redux';
import {useCurrentWeather} from '../../Hooks/useCurrentWeather';
import {useInstantFormatter} from '../../Hooks/useInstantFormatter';
import {useLocale} from '../../Hooks/useLocale';
import {selectIsCatalogRefreshing} from '../../Reducers/catalogSlice';
import {refreshContent, selectIsOnline} from '../../Reducers/deviceSlice';
import {selectWeatherFailure} from '../../Reducers/weatherSlice';
import {isStale} from '../../Services/weather';
import {Notice} from '../Common/Notice';

function findProblem({isOnline, failure, forecast, nowMs}) {
  if (!isOnline) {
    return {icon: 'cloud-offline-outline', titleKey: 'offline.title'};
  }
  if (failure) {
    return {icon: 'cloud-offline-outline', titleKey: 'weather.refreshFailed'};
  }
  if (!forecast) {
    return {icon: 'help-circle-outline', titleKey: 'weather.unavailableTitle'};
  }
  return isStale(forecast, nowMs)
    ? {icon: 'time-outline', titleKey: 'weather.staleTitle'}
    : null;
}

/** Says why the forecast is old or missing; renders nothing while it is current. */
export function WeatherNotice() {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const formatTime = useInstantFormatter();
  const {weather, nowMs, areaName} = useCurrentWeather();
  const isOnline = useSelector(selectIsOnline);
  const failure = useSelector(selectWeatherFailure);
  const isRefreshing = useSelector(selectIsCatalogRefreshing);
  const forecast = weather?.forecast;
  const problem = findProblem({isOnline, failure, forecast, nowMs});
  if (!problem) {
    return null;
  }

  return (
    <Notice
      icon={problem.icon}
      title={t(problem.titleKey)}
      message={
        forecast
          ? t('weather.forecastFrom', {when: formatTime(forecast.fetchedAt)})
          : t('weather.noForecastFor', {area: areaName})
      }
      action={{
        label: t('common.retry'),
        isBusy: isRefreshing,
        onPress: () => dispatch(refreshContent()),
      }}
    />
  );
}
