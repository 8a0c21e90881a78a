import {useSelector} from 'react-redux';
import {selectNowMs} from '../Reducers/deviceSlice';
import {selectLocalTime, selectSunTimes} from '../Reducers/regionSelectors';
import {selectWeather, selectWeatherArea} from '../Reducers/weatherSlice';
import {getDisplayName} from '../Services/names';
import {findConditions, getSky, isDaylight} from '../Services/weather';
import {getSkyIcon} from '../Theme/weatherTheme';
import {useLocale} from './useLocale';

/** The stored weather and what it says about the present. Parts that are unknown are null. */
export function useCurrentWeather() {
  const {t, language} = useLocale();
  const weather = useSelector(selectWeather);
  const area = useSelector(selectWeatherArea);
  const nowMs = useSelector(selectNowMs);
  const {minute} = useSelector(selectLocalTime);
  const isDay = isDaylight(minute, useSelector(selectSunTimes));
  const conditions = findConditions(weather?.forecast, nowMs);
  const sky = getSky(conditions?.weatherCode ?? null);

  return {
    weather,
    nowMs,
    areaName: area && getDisplayName(area, language),
    conditions,
    seaConditions: findConditions(weather?.sea, nowMs),
    sky,
    skyIcon: getSkyIcon(sky, isDay),
    skyLabel: t(`weather.skies.${sky}`, {context: isDay ? 'day' : undefined}),
  };
}
