import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {RowCardsSkeleton} from '../../Components/Cards/RowCard';
import {CatalogGate} from '../../Components/Common/CatalogGate';
import {CatalogNotice} from '../../Components/Common/CatalogNotice';
import {IconButton} from '../../Components/Common/IconButton';
import {Screen} from '../../Components/Common/Screen';
import {ScreenHeader} from '../../Components/Common/ScreenHeader';
import {StateView} from '../../Components/Common/StateView';
import {MissingPositionNotice} from '../../Components/Map/MissingPositionNotice';
import {
  AlcoholBanNotice,
  NIGHTLIFE_CATEGORIES,
} from '../../Components/Events/AlcoholBanNotice';
import {FilterBar} from '../../Components/Places/FilterBar';
import {PlaceFilterSheet} from '../../Components/Places/PlaceFilterSheet';
import {PlaceList} from '../../Components/Places/PlaceList';
import {ResultBar} from '../../Components/Places/ResultBar';
import {useFilteredPlaces} from '../../Hooks/useFilteredPlaces';
import {useLocale} from '../../Hooks/useLocale';
import {
  selectAreasById,
  selectLocalPosition,
} from '../../Reducers/regionSelectors';
import {getDisplayName} from '../../Services/names';
import {EMPTY_FILTERS} from '../../Services/placeFilters';
import {ROUTES} from '../../Services/routeNames';
import {SPACING} from '../../Theme/layout';

function getTitle({categories, areaIds}, areasById, {t, language}) {
  if (categories.length === 1) {
    return t(`categoryPlural.${categories[0]}`);
  }
  const area = areaIds.length === 1 && areasById.get(areaIds[0]);
  return area ? getDisplayName(area, language) : t('places.title');
}

/** Route params: `filters`, the initial ones, and `isFilterSheetOpen`. */
export function PlaceListScreen({navigation, route: {params = {}}}) {
  const locale = useLocale();
  const {t} = locale;
  const [filters, setFilters] = useState({...EMPTY_FILTERS, ...params.filters});
  const [isSheetVisible, setIsSheetVisible] = useState(
    params.isFilterSheetOpen ?? false,
  );
  const [isNearestFirst, setIsNearestFirst] = useState(false);
  const areasById = useSelector(selectAreasById);
  const origin = useSelector(state =>
    isNearestFirst ? selectLocalPosition(state) : null,
  );
  const {matches, unconfirmed} = useFilteredPlaces(filters, origin);
  const isNightlife = filters.categories.some(category =>
    NIGHTLIFE_CATEGORIES.includes(category),
  );

  const notices = (
    <>
      <CatalogNotice style={styles.notice} />
      {isNearestFirst && !origin && (
        <MissingPositionNotice
          message={t('location.showingRecommended')}
          style={styles.notice}
        />
      )}
      {isNightlife && <AlcoholBanNotice isUpcomingOnly style={styles.notice} />}
    </>
  );
  const emptyView = (
    <StateView
      illustration={{scene: 'beach', palette: 'morning'}}
      icon="options-outline"
      title={t('places.emptyTitle')}
      message={t('places.emptyMessage')}
      action={{
        label: t('places.clearFilters'),
        onPress: () => setFilters(EMPTY_FILTERS),
      }}
    />
  );

  return (
    <Screen>
      <ScreenHeader
        title={getTitle(filters, areasById, locale)}
        trailing={
          <IconButton
            variant="header"
            icon="search-outline"
            label={t('search.title')}
            onPress={() => navigation.navigate(ROUTES.SEARCH)}
          />
        }
      />
      <CatalogGate skeleton={<RowCardsSkeleton />}>
        <View style={styles.controls}>
          <FilterBar
            filters={filters}
            onChange={setFilters}
            onOpenSheet={() => setIsSheetVisible(true)}
          />
          <ResultBar
            matchCount={matches.length}
            isNearestFirst={isNearestFirst}
            onToggleSort={() => setIsNearestFirst(!isNearestFirst)}
          />
        </View>
        <PlaceList
          places={matches}
          unconfirmedPlaces={unconfirmed}
          scrollResetKey={JSON.stringify([filters, isNearestFirst])}
          ListHeaderComponent={notices}
          ListEmptyComponent={emptyView}
        />
        <PlaceFilterSheet
          isVisible={isSheetVisible}
          filters={filters}
          matchCount={matches.length}
          onChange={setFilters}
          onClose={() => setIsSheetVisible(false)}
        />
      </CatalogGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {paddingTop: SPACING.md},
  notice: {marginBottom: SPACING.md},
});
