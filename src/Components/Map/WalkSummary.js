import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {selectLocalTime, selectSunTimes} from '../../Reducers/regionSelectors';
import {
  formatClockTime,
  formatDistance,
  formatDuration,
} from '../../Services/formatting';
import {getTimeOfDay} from '../../Services/sun';
import {MetricRow} from '../Common/MetricRow';
import {Notice} from '../Common/Notice';

export function WalkSummary({route, estimateReason}) {
  const locale = useLocale();
  const {t} = locale;
  const {minute} = useSelector(selectLocalTime);
  const sunTimes = useSelector(selectSunTimes);
  const durationMinutes = Math.ceil(route.durationS / 60);
  const arrivalMinute = minute + durationMinutes;
  const metrics = [
    {
      value: formatDistance(route.distanceM, locale),
      label: t('directions.distance'),
    },
    {
      value: formatDuration(durationMinutes, locale),
      label: t('directions.duration'),
    },
    {value: formatClockTime(arrivalMinute), label: t('directions.arrival')},
  ];

  return (
    <>
      <MetricRow metrics={metrics} />
      {route.isEstimate && (
        <Notice
          icon="analytics-outline"
          title={t('directions.estimateTitle')}
          message={t(`directions.estimateReasons.${estimateReason}`)}
        />
      )}
      {getTimeOfDay(arrivalMinute, sunTimes) === 'evening' && (
        <Notice
          icon="moon-outline"
          title={t('directions.afterDarkTitle')}
          message={t('directions.afterDark')}
        />
      )}
    </>
  );
}
