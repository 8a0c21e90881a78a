import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {RowCardsSkeleton} from '../../Components/Cards/RowCard';
import {Screen, ScreenScroll} from '../../Components/Common/Screen';
import {ScreenHeader} from '../../Components/Common/ScreenHeader';
import {ScreenList} from '../../Components/Common/ScreenList';
import {SearchField} from '../../Components/Common/SearchField';
import {StateView} from '../../Components/Common/StateView';
import {Text} from '../../Components/Common/Text';
import {CandidateRow} from '../../Components/Plan/CandidateRow';
import {ItineraryGate} from '../../Components/Plan/ItineraryGate';
import {useLocale} from '../../Hooks/useLocale';
import {useSaveItinerary} from '../../Hooks/useSaveItinerary';
import {useSearchResults} from '../../Hooks/useSearchResults';
import {selectCuratedPlaces} from '../../Reducers/placeSelectors';
import {selectPlanContext} from '../../Reducers/planSelectors';
import {formatDay} from '../../Services/formatting';
import {getDisplayName} from '../../Services/names';
import {
  listAlternatives,
  listNearbyIdeas,
  listPlannedIds,
} from '../../Services/Plan/alternatives';
import {
  addStop,
  createStop,
  findStopLocation,
  getStops,
  swapStop,
} from '../../Services/Plan/edits';
import {buildTimeline} from '../../Services/Plan/timeline';
import {getTripDay} from '../../Services/Plan/tripDates';
import {pickPlaceIllustrations} from '../../Theme/illustrations';
import {SPACING} from '../../Theme/layout';

function StopSearch({itinerary: storedItinerary, dayIndex, stopId, onDone}) {
  const {t, language} = useLocale();
  const saveEdit = useSaveItinerary();
  const context = useSelector(selectPlanContext);
  const curatedPlaces = useSelector(selectCuratedPlaces);
  const [query, setQuery] = useState('');
  // Keeps the list still while the screen closes after a choice.
  const [editedItinerary, setEditedItinerary] = useState(null);
  const itinerary = editedItinerary ?? storedItinerary;
  const results = useSearchResults(query);
  const location = findStopLocation(itinerary, stopId);
  const stops = getStops(itinerary, location?.dayIndex ?? dayIndex);
  const origin = context.placesById.get(
    stops.at(location?.index ?? -1)?.placeId,
  );
  const plannedIds = listPlannedIds(itinerary);
  const isSearching = query.trim() !== '';

  function listPlaces() {
    if (isSearching) {
      return results
        ?.filter(({type}) => type === 'place')
        .map(({record}) => record);
    }
    return location
      ? listAlternatives(itinerary, location, curatedPlaces, context)
      : listNearbyIdeas(itinerary, curatedPlaces, origin);
  }

  const applyPlace = place =>
    location
      ? swapStop(itinerary, location, place, context)
      : addStop(itinerary, dayIndex, createStop(place), context);

  function choosePlace(place) {
    if (editedItinerary) {
      return;
    }
    setEditedItinerary(itinerary);
    saveEdit(applyPlace(place), {
      textKey: 'plan.toasts.added',
      values: {name: getDisplayName(place, language), day: dayIndex + 1},
      previous: itinerary,
    });
    onDone();
  }

  const places = listPlaces();
  const illustrations = pickPlaceIllustrations(places ?? []);

  function renderPlace({item: place, index}) {
    const {entries} = buildTimeline(
      applyPlace(place),
      location?.dayIndex ?? dayIndex,
      context,
    );
    return (
      <CandidateRow
        entry={entries.find(
          entry => !stops.some(stop => stop.id === entry.stop.id),
        )}
        origin={origin}
        illustration={illustrations[index]}
        isPlanned={plannedIds.has(place.id)}
        onPress={() => choosePlace(place)}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={t(location ? 'plan.search.swapTitle' : 'plan.addStop')}
        subtitle={
          location && origin
            ? getDisplayName(origin, language)
            : formatDay(getTripDay(itinerary, dayIndex), language, 'longDate')
        }>
        <SearchField
          placeholder={t('plan.search.placeholder')}
          value={query}
          onChangeText={setQuery}
        />
      </ScreenHeader>
      {!places && <RowCardsSkeleton />}
      {places?.length === 0 && (
        <ScreenScroll>
          <StateView
            illustration={{scene: 'viewpoint', palette: 'morning'}}
            icon="search-outline"
            title={
              isSearching
                ? t('search.emptyTitle', {query: query.trim()})
                : t('plan.search.noAlternative')
            }
            message={t('plan.search.emptyMessage')}
          />
        </ScreenScroll>
      )}
      {places?.length > 0 && (
        <ScreenList
          scrollResetKey={results}
          data={places}
          keyExtractor={place => place.id}
          renderItem={renderPlace}
          ListHeaderComponent={
            isSearching ? null : (
              <Text variant="heading" role="heading" style={styles.heading}>
                {t(location ? 'plan.search.alternatives' : 'plan.search.ideas')}
              </Text>
            )
          }
        />
      )}
    </Screen>
  );
}

/** Route params: `itineraryId` and `dayIndex`; with `stopId`, the choice replaces that stop. */
export function StopSearchScreen({navigation, route}) {
  const {itineraryId, dayIndex, stopId} = route.params;

  return (
    <ItineraryGate
      itineraryId={itineraryId}
      isUsable={({days}) => dayIndex < days.length}>
      {itinerary => (
        <StopSearch
          itinerary={itinerary}
          dayIndex={dayIndex}
          stopId={stopId}
          onDone={navigation.goBack}
        />
      )}
    </ItineraryGate>
  );
}

const styles = StyleSheet.create({
  heading: {marginBottom: SPACING.md},
});
