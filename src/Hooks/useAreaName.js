import {useSelector} from 'react-redux';
import {selectAreasById} from '../Reducers/regionSelectors';
import {getDisplayName} from '../Services/names';
import {useLocale} from './useLocale';

/** Returns undefined for a missing `areaId`, as of a venue outside the region. */
export function useAreaName(areaId) {
  const {language} = useLocale();
  const area = useSelector(selectAreasById).get(areaId);
  return area && getDisplayName(area, language);
}
