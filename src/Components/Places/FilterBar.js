import {useFilterOptions} from '../../Hooks/useFilterOptions';
import {useLocale} from '../../Hooks/useLocale';
import {joinDetails} from '../../Services/formatting';
import {
  countActiveFilters,
  toggleFilterValue,
} from '../../Services/placeFilters';
import {Chip, ChipRow} from '../Common/Chip';

/** The button that opens the filter sheet, and a removable chip per active filter. */
export function FilterBar({filters, onChange, onOpenSheet}) {
  const {t} = useLocale();
  const activeOptions = Object.entries(useFilterOptions()).flatMap(
    ([key, options]) =>
      options
        .filter(option => filters[key].includes(option.value))
        .map(option => ({...option, key})),
  );

  return (
    <ChipRow>
      <Chip
        icon="options-outline"
        label={joinDetails(t('filters.title'), countActiveFilters(filters))}
        onPress={onOpenSheet}
      />
      {activeOptions.map(({key, value, label}) => (
        <Chip
          key={`${key}:${value}`}
          label={label}
          trailingIcon="close"
          isSelected
          onPress={() => onChange(toggleFilterValue(filters, key, value))}
        />
      ))}
      <Chip
        label={t('filters.openNow')}
        isSelected={filters.isOpenNow}
        onPress={() => onChange({...filters, isOpenNow: !filters.isOpenNow})}
      />
    </ChipRow>
  );
}
