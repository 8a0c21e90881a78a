import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {RowCardsSkeleton} from '../../Components/Cards/RowCard';
import {CatalogGate} from '../../Components/Common/CatalogGate';
import {Chip, ChipRow} from '../../Components/Common/Chip';
import {ChoiceChips} from '../../Components/Common/ChoiceChips';
import {Screen} from '../../Components/Common/Screen';
import {ScreenHeader} from '../../Components/Common/ScreenHeader';
import {DayPassRow} from '../../Components/DayPasses/DayPassCard';
import {AreaChip} from '../../Components/Listings/AreaChip';
import {ListingList} from '../../Components/Listings/ListingList';
import {NoListings} from '../../Components/Listings/NoListings';
import {useLocale} from '../../Hooks/useLocale';
import {selectDayPasses} from '../../Reducers/listingSelectors';
import {selectToday} from '../../Reducers/regionSelectors';
import {
  EMPTY_DAY_PASS_FILTERS,
  filterDayPasses,
} from '../../Services/dayPasses';
import {SPACING} from '../../Theme/layout';
import {DAY_PASS_THEMES} from '../../Theme/listingTheme';

export function DayPassesScreen() {
  const {t} = useLocale();
  const dayPasses = useSelector(selectDayPasses);
  const today = useSelector(selectToday);
  const [filters, setFilters] = useState(EMPTY_DAY_PASS_FILTERS);
  const updateFilters = changes => setFilters({...filters, ...changes});
  const categoryOptions = Object.entries(DAY_PASS_THEMES).map(
    ([value, {icon}]) => ({
      value,
      icon,
      label: t(`dayPasses.categories.${value}`),
    }),
  );

  return (
    <Screen>
      <ScreenHeader title={t('dayPasses.title')} />
      <CatalogGate skeleton={<RowCardsSkeleton />}>
        <View style={styles.filters}>
          <ChipRow>
            <AreaChip
              listings={dayPasses}
              areaId={filters.areaId}
              onChange={areaId => updateFilters({areaId})}
            />
            <Chip
              label={t('dayPasses.openToday')}
              isSelected={filters.isOpenToday}
              onPress={() => updateFilters({isOpenToday: !filters.isOpenToday})}
            />
            <ChoiceChips
              options={categoryOptions}
              iconColor="dayPass"
              value={filters.category}
              onChange={category => updateFilters({category})}
            />
          </ChipRow>
        </View>
        <ListingList
          data={filterDayPasses(dayPasses, filters, today)}
          renderItem={({item}) => <DayPassRow dayPass={item} />}
          scrollResetKey={filters}
          ListEmptyComponent={
            <NoListings
              title={t('dayPasses.emptyTitle')}
              scene="pool"
              icon="mdi:pool"
              onClearFilters={
                dayPasses.length > 0 &&
                (() => setFilters(EMPTY_DAY_PASS_FILTERS))
              }
            />
          }
        />
      </CatalogGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: {paddingTop: SPACING.md, paddingBottom: SPACING.xs},
});
