import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../Hooks/useLocale';
import {toggleFilterValue} from '../../Services/placeFilters';
import {SPACING} from '../../Theme/layout';
import {Button} from './Button';
import {Chip, ChipGroup} from './Chip';
import {Sheet} from './Sheet';
import {Text} from './Text';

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
        {visibleOptions.map(({value, label, ...iconProps}) => (
          <Chip
            key={value}
            label={label}
            {...iconProps}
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

/**
 * Chips for each of `groups`, `{key, title, options}`, whose selected values are `filters[key]`.
 * Each change applies at once, so `closeLabel` can count the list behind the sheet.
 */
export function FilterSheet({
  isVisible,
  groups,
  filters,
  emptyFilters,
  closeLabel,
  onChange,
  onClose,
  children,
}) {
  const {t} = useLocale();

  const footer = (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        label={t('filters.clear')}
        onPress={() => onChange(emptyFilters)}
      />
      <Button label={closeLabel} onPress={onClose} style={styles.closeButton} />
    </View>
  );

  return (
    <Sheet
      isVisible={isVisible}
      title={t('filters.title')}
      footer={footer}
      onClose={onClose}>
      {children}
      {groups.map(({key, title, options}) => (
        <FilterGroup
          key={key}
          title={title}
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
  closeButton: {flex: 1},
});
