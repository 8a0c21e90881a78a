import {useSelector} from 'react-redux';
import {useFilterOptions} from '../../Hooks/useFilterOptions';
import {useLocale} from '../../Hooks/useLocale';
import {selectLocalTime, selectRegion} from '../../Reducers/regionSelectors';
import {formatClockTime} from '../../Services/formatting';
import {getDisplayName} from '../../Services/names';
import {EMPTY_FILTERS} from '../../Services/placeFilters';
import {FilterSheet} from '../Common/FilterSheet';
import {SwitchRow} from '../Common/SwitchRow';

/** `matchCount` is that of the list behind the sheet. Other props go to FilterSheet. */
export function PlaceFilterSheet({matchCount, ...sheetProps}) {
  const {t, language} = useLocale();
  const region = useSelector(selectRegion);
  const {minute} = useSelector(selectLocalTime);
  const {filters, onChange} = sheetProps;
  const groups = Object.entries(useFilterOptions()).map(([key, options]) => ({
    key,
    title: t(`filters.groups.${key}`),
    options,
  }));

  return (
    <FilterSheet
      groups={groups}
      emptyFilters={EMPTY_FILTERS}
      closeLabel={t('filters.show', {count: matchCount})}
      {...sheetProps}>
      <SwitchRow
        title={t('filters.openNow')}
        subtitle={t('filters.timeIn', {
          time: formatClockTime(minute),
          region: getDisplayName(region, language),
        })}
        isOn={filters.isOpenNow}
        onChange={isOpenNow => onChange({...filters, isOpenNow})}
      />
    </FilterSheet>
  );
}
