import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useFilterOptions} from '../../Hooks/useFilterOptions';
import {useLocale} from '../../Hooks/useLocale';
import {selectLocalTime, selectRegion} from '../../Reducers/regionSelectors';
import {formatClockTime} from '../../Services/formatting';
import {getDisplayName} from '../../Services/names';
import {EMPTY_FILTERS, toggleFilterValue} from '../../Services/placeFilters';
import {SPACING} from '../../Theme/layout';
import {Button} from '../Common/Button';
import {Chip, ChipGroup} from '../Common/Chip';
import {Sheet} from '../Common/Sheet';
import {SwitchRow} from '../Common/SwitchRow';
import {Text} from '../Common/Text';

const COLLAPSED_OPTION_COUNT = 6;
// Hiding only a chip or two would save no line.
const MIN_COLLAPSIBLE_OPTION_COUNT = 9;

function FilterGroup({title, options, selectedValues, onToggle}) {
  const {t} = useLocale();
  const [isExpanded, setIsExpanded] = useState(
    options.length < MIN_COLLAPSIBLE_OPTION_COUNT,
  );
  const visibleOptions = options.filter(
    ({value}, index) =>
      isExpanded ||
      index < COLLAPSED_OPTION_COUNT ||
      selectedValues.includes(value),
  );
  const hiddenCount = options.length - visibleOptions.length;

  return (
    <View style={styles.group}>
      <Text variant="label" role="heading">
        {title}
      </Text>
      <ChipGroup>
        {visibleOptions.map(({value, label}) => (
          <Chip
            key={value}
            label={label}
            isSelected={selectedValues.includes(value)}
            onPress={() => onToggle(value)}
          />
        ))}
        {hiddenCount > 0 && (
          <Chip
            label={t('filters.more', {total: hiddenCount})}
            aria-label={t('filters.showAll', {group: title})}
            trailingIcon="chevron-down"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ChipGroup>
    </View>
  );
}

/** Each change applies at once, so `matchCount` is always that of the list behind the sheet. */
export function FilterSheet({
  isVisible,
  filters,
  matchCount,
  onChange,
  onClose,
}) {
  const {t, language} = useLocale();
  const optionsByKey = useFilterOptions();
  const region = useSelector(selectRegion);
  const {minute} = useSelector(selectLocalTime);

  const footer = (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        label={t('filters.clear')}
        onPress={() => onChange(EMPTY_FILTERS)}
      />
      <Button
        label={t('filters.show', {count: matchCount})}
        onPress={onClose}
        style={styles.showButton}
      />
    </View>
  );

  return (
    <Sheet
      isVisible={isVisible}
      title={t('filters.title')}
      footer={footer}
      onClose={onClose}>
      <SwitchRow
        title={t('filters.openNow')}
        subtitle={t('filters.timeIn', {
          time: formatClockTime(minute),
          region: getDisplayName(region, language),
        })}
        isOn={filters.isOpenNow}
        onChange={isOpenNow => onChange({...filters, isOpenNow})}
      />
      {Object.entries(optionsByKey).map(([key, options]) => (
        <FilterGroup
          key={key}
          title={t(`filters.groups.${key}`)}
          options={options}
          selectedValues={filters[key]}
          onToggle={value => onChange(toggleFilterValue(filters, key, value))}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  group: {gap: SPACING.sm},
  actions: {flexDirection: 'row', gap: SPACING.sm},
  showButton: {flex: 1},
});
