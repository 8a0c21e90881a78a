import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import {CatalogGate} from '../../Components/Common/CatalogGate';
import {Chip} from '../../Components/Common/Chip';
import {IconButton} from '../../Components/Common/IconButton';
import {Screen} from '../../Components/Common/Screen';
import {Skeleton, SkeletonBlock} from '../../Components/Common/Skeleton';
import {ClusteredMap} from '../../Components/Map/ClusteredMap';
import {ALL_LAYERS, LayerChips} from '../../Components/Map/LayerChips';
import {LocateButton} from '../../Components/Map/LocateButton';
import {MAP_LAYERS, buildPin} from '../../Components/Map/mapLayers';
import {MapLocationPrompt} from '../../Components/Map/MapNotice';
import {
  MapNotices,
  MapOverlay,
  MapOverlayInset,
} from '../../Components/Map/MapOverlay';
import {MapSearch} from '../../Components/Map/MapSearch';
import {MissingMapNotice} from '../../Components/Map/MissingMapNotice';
import {useMapPins} from '../../Components/Map/useMapPins';
import {PlaceFilterSheet} from '../../Components/Places/PlaceFilterSheet';
import {useFilteredPlaces} from '../../Hooks/useFilteredPlaces';
import {useHasMapTiles} from '../../Hooks/useHasMapTiles';
import {useIsNarrowScreen} from '../../Hooks/useIsNarrowScreen';
import {useLocale} from '../../Hooks/useLocale';
import {useTheme} from '../../Hooks/useTheme';
import {selectAreas, selectRegion} from '../../Reducers/regionSelectors';
import {showToast} from '../../Reducers/toastSlice';
import {joinDetails} from '../../Services/formatting';
import {
  containsPoint,
  getBoundsAround,
  getOverviewBounds,
} from '../../Services/Map/bounds';
import {getDisplayName} from '../../Services/names';
import {EMPTY_FILTERS, countActiveFilters} from '../../Services/placeFilters';
import {ROUTES} from '../../Services/routeNames';
import {SPACING} from '../../Theme/layout';

const SPANS_M = {pin: 500, position: 1200, area: 3000};
const TAB_BAR_CLEARANCE = 88;
const ATTRIBUTION_CLEARANCE = 24;

function RegionMap({navigation}) {
  const {t, language} = useLocale();
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const region = useSelector(selectRegion);
  const areas = useSelector(selectAreas);
  const mapRef = useRef(null);
  const [visibleLayers, setVisibleLayers] = useState(ALL_LAYERS);
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const [isFilterSheetVisible, setIsFilterSheetVisible] = useState(false);
  const [selectedPin, setSelectedPin] = useState(null);
  const [isPromptDismissed, setIsPromptDismissed] = useState(false);
  const isNarrow = useIsNarrowScreen();
  const hasTiles = useHasMapTiles(region);
  const {matches} = useFilteredPlaces(filters);
  const {pins, savedPins} = useMapPins(visibleLayers, matches);
  const filterCount = countActiveFilters(filters);
  const SelectedCard = selectedPin && MAP_LAYERS[selectedPin.type].Card;
  const bottom = Math.max(insets.bottom, SPACING.md) + TAB_BAR_CLEARANCE;

  function showPoint(point, spanM) {
    if (region.bbox && !containsPoint(region.bbox, point)) {
      dispatch(showToast({textKey: 'map.beyondMap'}));
    } else {
      mapRef.current.fitBounds(getBoundsAround(point, spanM));
    }
  }

  /** `pin` is null for a press on the map itself. The locate button can still ask for the permission. */
  function selectPin(pin) {
    setSelectedPin(pin);
    setIsPromptDismissed(true);
  }

  function showSearchResult({type, record}) {
    setSelectedPin(type === 'area' ? null : buildPin(type, record, language));
    showPoint(record, type === 'area' ? SPANS_M.area : SPANS_M.pin);
  }

  return (
    <>
      <ClusteredMap
        mapRef={mapRef}
        label={t('map.labels.region', {name: getDisplayName(region, language)})}
        initialBounds={getOverviewBounds(region, areas)}
        pins={pins}
        savedPins={savedPins}
        selectedPin={selectedPin}
        onSelectPin={selectPin}
        attributionStyle={{
          left: SPACING.xl,
          bottom,
        }}
      />

      <MapOverlay bottomInset={bottom + ATTRIBUTION_CLEARANCE}>
        <MapSearch
          onSelect={showSearchResult}
          trailing={
            <IconButton
              icon="options-outline"
              label={t('filters.title')}
              onPress={() => setIsFilterSheetVisible(true)}
            />
          }>
          <LayerChips visibleLayers={visibleLayers} onChange={setVisibleLayers}>
            {filterCount > 0 && (
              <Chip
                label={joinDetails(t('filters.title'), filterCount)}
                trailingIcon="close"
                isSelected
                onPress={() => setFilters(EMPTY_FILTERS)}
              />
            )}
          </LayerChips>
          <MapNotices>
            <MissingMapNotice point={selectedPin ?? region} />
            {!selectedPin && hasTiles && !isPromptDismissed && (
              <MapLocationPrompt message={t('map.locationBenefit')} />
            )}
          </MapNotices>
          <MapOverlayInset style={styles.bottom}>
            <View style={[styles.buttons, isNarrow && styles.buttonRow]}>
              <IconButton
                variant="floating"
                icon="download-outline"
                label={t('packs.title')}
                onPress={() => navigation.navigate(ROUTES.OFFLINE_PACKS)}
              />
              <LocateButton
                onLocate={position => showPoint(position, SPANS_M.position)}
              />
            </View>
            {selectedPin && <SelectedCard pin={selectedPin} />}
          </MapOverlayInset>
        </MapSearch>
      </MapOverlay>
      <PlaceFilterSheet
        isVisible={isFilterSheetVisible}
        filters={filters}
        matchCount={matches.length}
        onChange={setFilters}
        onClose={() => setIsFilterSheetVisible(false)}
      />
    </>
  );
}

export function MapScreen({navigation}) {
  const {isDark} = useTheme();
  const region = useSelector(selectRegion);
  const skeleton = (
    <Skeleton style={styles.fill}>
      <SkeletonBlock height="100%" borderRadius={0} />
    </Skeleton>
  );

  return (
    <Screen statusBarStyle={isDark ? 'light-content' : 'dark-content'}>
      <CatalogGate skeleton={skeleton}>
        <RegionMap key={region.id} navigation={navigation} />
      </CatalogGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  bottom: {marginTop: 'auto'},
  buttons: {alignSelf: 'flex-end', gap: SPACING.sm},
  buttonRow: {flexDirection: 'row'},
});
