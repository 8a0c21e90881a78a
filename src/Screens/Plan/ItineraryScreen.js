import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {RowCardsSkeleton} from '../../Components/Cards/RowCard';
import {CatalogGate} from '../../Components/Common/CatalogGate';
import {IconButton} from '../../Components/Common/IconButton';
import {Screen} from '../../Components/Common/Screen';
import {ScreenHeader} from '../../Components/Common/ScreenHeader';
import {DaySelector} from '../../Components/Plan/DaySelector';
import {DayView} from '../../Components/Plan/DayView';
import {GenerationView} from '../../Components/Plan/GenerationView';
import {ItineraryGate} from '../../Components/Plan/ItineraryGate';
import {TripSheet} from '../../Components/Plan/TripSheet';
import {useIsNarrowScreen} from '../../Hooks/useIsNarrowScreen';
import {useLocale} from '../../Hooks/useLocale';
import {selectRegion, selectToday} from '../../Reducers/regionSelectors';
import {hideToast} from '../../Reducers/toastSlice';
import {formatTripDates, getTripTitle} from '../../Services/Plan/planText';
import {countDays, findDayIndex} from '../../Services/Plan/tripDates';
import {ROUTES} from '../../Services/routeNames';

function ItineraryView({itinerary, navigation}) {
  const locale = useLocale();
  const {t, language} = locale;
  const dispatch = useDispatch();
  const region = useSelector(selectRegion);
  const today = useSelector(selectToday);
  const [chosenDayIndex, setChosenDayIndex] = useState(null);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const isNarrow = useIsNarrowScreen();
  const isReady = itinerary.status === 'ready';
  const dayIndex = Math.min(
    chosenDayIndex ?? findDayIndex(itinerary, today) ?? 0,
    countDays(itinerary) - 1,
  );

  // On a narrow screen it moves to the day's heading, to leave room for the trip's title.
  const mapButton = isReady && (
    <IconButton
      variant={isNarrow ? 'subtle' : 'header'}
      icon="map-outline"
      label={t('plan.dayMap')}
      onPress={() =>
        navigation.navigate(ROUTES.DAY_MAP, {
          itineraryId: itinerary.id,
          dayIndex,
        })
      }
    />
  );

  function openMenu() {
    // A toast would cover the sheet's rows, and its undo could write a deleted trip again.
    dispatch(hideToast());
    setIsMenuVisible(true);
  }

  return (
    <Screen>
      <ScreenHeader
        title={getTripTitle(itinerary, region, locale)}
        subtitle={formatTripDates(itinerary, language)}
        trailing={
          <>
            {!isNarrow && mapButton}
            <IconButton
              variant="header"
              icon="ellipsis-horizontal"
              label={t('plan.trip.menu')}
              onPress={openMenu}
            />
          </>
        }>
        {itinerary.days.length > 1 && (
          <DaySelector
            variant="header"
            itinerary={itinerary}
            dayIndex={dayIndex}
            onChange={setChosenDayIndex}
          />
        )}
      </ScreenHeader>
      {isReady ? (
        <CatalogGate skeleton={<RowCardsSkeleton />}>
          <DayView
            key={dayIndex}
            itinerary={itinerary}
            dayIndex={dayIndex}
            actions={isNarrow && mapButton}
          />
        </CatalogGate>
      ) : (
        <GenerationView itinerary={itinerary} />
      )}
      <TripSheet
        itinerary={itinerary}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
      />
    </Screen>
  );
}

/** Route params: `itineraryId`. */
export function ItineraryScreen({navigation, route}) {
  return (
    <ItineraryGate itineraryId={route.params.itineraryId}>
      {itinerary => (
        <ItineraryView
          key={itinerary.id}
          itinerary={itinerary}
          navigation={navigation}
        />
      )}
    </ItineraryGate>
  );
}
