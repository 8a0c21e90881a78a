import {useSelector} from 'react-redux';
import {
  selectAreasById,
  selectLocalPosition,
  selectLocalTime,
} from '../Reducers/regionSelectors';
import {measureDistanceM} from '../Services/distance';
import {formatDistance} from '../Services/formatting';
import {getDisplayName, getSecondaryName} from '../Services/names';
import {getOpenStatus} from '../Services/openingHours';
import {describeOpenStatus} from '../Services/openingHoursText';
import {useLocale} from './useLocale';

// "Hours unknown" would be noise on these.
const CATEGORIES_WITHOUT_HOURS = ['beach', 'hotel', 'island', 'viewpoint'];

/** The texts that cards and the detail screen show. Distance is from `origin`, or else the phone. */
export function usePlaceSummary(place, origin) {
  const locale = useLocale();
  const area = useSelector(selectAreasById).get(place.areaId);
  const localTime = useSelector(selectLocalTime);
  const position = useSelector(state => origin ?? selectLocalPosition(state));
  const openStatus = getOpenStatus(place, localTime);

  return {
    name: getDisplayName(place, locale.language),
    secondaryName: getSecondaryName(place, locale.language),
    categoryLabel: locale.t(`category.${place.category}`),
    areaName: getDisplayName(area, locale.language),
    distance:
      position && formatDistance(measureDistanceM(position, place), locale),
    openState: openStatus.state,
    hasOpenBadge:
      openStatus.state !== 'unknown' ||
      !CATEGORIES_WITHOUT_HOURS.includes(place.category),
    openText: describeOpenStatus(openStatus, localTime, locale),
  };
}
