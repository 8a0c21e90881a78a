import {useSelector} from 'react-redux';
import {selectAreas} from '../Reducers/regionSelectors';
import {formatPriceLevel} from '../Services/formatting';
import {getDisplayName} from '../Services/names';
import {CUISINES, PRICE_LEVELS} from '../Services/placeFilters';
import {useCategories} from './useCategories';
import {useLocale} from './useLocale';

/** Returns the `{value, label}` options of each list filter, by filter key. */
export function useFilterOptions() {
  const {t, language} = useLocale();
  const areas = useSelector(selectAreas);
  const categories = useCategories();

  return {
    areaIds: areas.map(area => ({
      value: area.id,
      label: getDisplayName(area, language),
    })),
    categories: categories.map(value => ({
      value,
      label: t(`categoryPlural.${value}`),
    })),
    cuisines: CUISINES.map(value => ({value, label: t(`cuisine.${value}`)})),
    priceLevels: PRICE_LEVELS.map(value => ({
      value,
      label: formatPriceLevel(value),
    })),
  };
}
