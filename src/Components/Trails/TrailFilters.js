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
import {Chip, ChipRow} from '../Common/Chip';
import {FilterSheet} from '../Common/FilterSheet';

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
      iconColor: 'trail',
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
  const groups = Object.entries(optionsByKey).map(([key, options]) => ({
    key,
    title: t(`trails.filterGroups.${key}`),
    options,
  }));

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
        {optionsByKey.activities.map(({value, ...chipProps}) => (
          <Chip
            key={value}
            {...chipProps}
            isSelected={filters.activities.includes(value)}
            onPress={() =>
              onChange(toggleFilterValue(filters, 'activities', value))
            }
          />
        ))}
      </ChipRow>
      <FilterSheet
        isVisible={isSheetVisible}
        groups={groups}
        filters={filters}
        emptyFilters={EMPTY_TRAIL_FILTERS}
        closeLabel={t('trails.show', {count: matchCount})}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {paddingTop: SPACING.lg},
});
