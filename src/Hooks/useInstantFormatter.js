import {useSelector} from 'react-redux';
import {selectNowMs} from '../Reducers/deviceSlice';
import {selectRegion} from '../Reducers/regionSelectors';
import {formatInstant} from '../Services/formatting';
import {useLocale} from './useLocale';

/** Returns a function that formats an ISO instant in the region's time, with its date unless today. */
export function useInstantFormatter() {
  const {language} = useLocale();
  const nowMs = useSelector(selectNowMs);
  const {timeZone} = useSelector(selectRegion);

  return isoInstant =>
    formatInstant(Date.parse(isoInstant), {nowMs, timeZone, language});
}
