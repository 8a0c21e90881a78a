import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {useLocale} from '../../Hooks/useLocale';
import {selectAreas} from '../../Reducers/regionSelectors';
import {selectTrails} from '../../Reducers/trailSelectors';
import {joinDetails} from '../../Services/formatting';
import {getDisplayName} from '../../Services/names';
import {toggleFilterValue} from '../../Services/placeFilters';
import {ACTIVITIES} from '../../Services/Tracks/activities';
import {
  DIFFICULTIES,
  EMPTY_TRAIL_FILTERS,
  LENGTHS,
} from '../../Services/Tracks/trails';
import {SPACING} from '../../Theme/layout';
import {ACTIVITY_ICONS} from '../../Theme/trailTheme';
import {Button} from '../Common/Button';
import {Chip, ChipGroup, ChipRow} from '../Common/Chip';
import {Sheet} from '../Common/Sheet';
import {Text} from '../Common/Text';

function useOptionsByKey() {
  const {t, language} = useLocale();
  const trails = useSelector(selectTrails);
  const areas = useSelector(selectAreas).filter(area =>
    trails.some(trail => trail.areaId === area.id),
  );
  const listOptions = (key, values) =>
    values.map(value => ({
      value,
      label: t(`trails.${key}.${value}`),
      icon: ACTIVITY_ICONS[value],
    }));

  return {
    activities: listOptions('activities', ACTIVITIES),
    difficulties: listOptions('difficulties', DIFFICULTIES),
    lengths: listOptions('lengths', LENGTHS),
    areaIds: areas.map(area => ({
      value: area.id,
      label: getDisplayName(area, language),
    })),
  };
}

/** Activity chips, and a sheet with every filter. Each change applies at once. */
export function TrailFilters({filters, matchCount, onChange}) {
  const {t} = useLocale();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const optionsByKey = useOptionsByKey();
  const closeSheet = () => setIsSheetVisible(false);

  const renderChips = key =>
    optionsByKey[key].map(({value, label, icon}) => (
      <Chip
        key={value}
        label={label}
        icon={icon}
        iconColor="trail"
        isSelected={filters[key].includes(value)}
        onPress={() => onChange(toggleFilterValue(filters, key, value))}
      />
    ));

  return (
    <View style={styles.bar}>
      <ChipRow>
        <Chip
          icon="options-outline"
          label={joinDetails(
            t('filters.title'),
            Object.values(filters).flat().length,
          )}
          onPress={() => setIsSheetVisible(true)}
        />
        {renderChips('activities')}
      </ChipRow>
      <Sheet
        isVisible={isSheetVisible}
        title={t('filters.title')}
        onClose={closeSheet}
        footer={
          <View style={styles.actions}>
            <Button
              variant="secondary"
              label={t('filters.clear')}
              onPress={() => onChange(EMPTY_TRAIL_FILTERS)}
              style={styles.action}
            />
            <Button
              label={t('trails.show', {count: matchCount})}
              onPress={closeSheet}
              style={styles.action}
            />
          </View>
        }>
        {Object.keys(optionsByKey).map(key => (
          <View key={key} style={styles.group}>
            <Text variant="label" role="heading">
              {t(`trails.filterGroups.${key}`)}
            </Text>
            <ChipGroup>{renderChips(key)}</ChipGroup>
          </View>
        ))}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {paddingTop: SPACING.lg},
  group: {gap: SPACING.sm},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  action: {flexGrow: 1, flexShrink: 1},
});
