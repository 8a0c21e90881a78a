import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {useSaveItinerary} from '../../Hooks/useSaveItinerary';
import {
  selectOpenItineraries,
  selectPlanContext,
} from '../../Reducers/planSelectors';
import {joinDetails} from '../../Services/formatting';
import {getDisplayName} from '../../Services/names';
import {addStop, createStop} from '../../Services/Plan/edits';
import {formatTripDates, getTripTitle} from '../../Services/Plan/planText';
import {ROUTES} from '../../Services/routeNames';
import {Button} from '../Common/Button';
import {ListRow} from '../Common/ListRow';
import {Sheet} from '../Common/Sheet';
import {Text} from '../Common/Text';
import {DayRows} from './DayRows';

export function AddToTripButton({place}) {
  const locale = useLocale();
  const {t, language} = locale;
  const navigation = useNavigation();
  const saveEdit = useSaveItinerary();
  const itineraries = useSelector(selectOpenItineraries);
  const context = useSelector(selectPlanContext);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function startTrip() {
    setIsSheetVisible(false);
    navigation.push(ROUTES.TRIP_FORM, {
      choices: {requiredPlaceIds: [place.id]},
    });
  }

  function addToDay(itinerary, dayIndex) {
    setIsSheetVisible(false);
    saveEdit(addStop(itinerary, dayIndex, createStop(place), context), {
      textKey: 'plan.toasts.added',
      values: {name: getDisplayName(place, language), day: dayIndex + 1},
      previous: itinerary,
    });
  }

  return (
    <>
      <Button
        isSmall
        variant="secondary"
        icon="calendar-outline"
        label={t('plan.addToTrip')}
        onPress={
          itineraries.length > 0 ? () => setIsSheetVisible(true) : startTrip
        }
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t('plan.addToTrip')}
        onClose={() => setIsSheetVisible(false)}>
        {itineraries.map(itinerary => (
          <View key={itinerary.id}>
            <Text variant="label" color="textSecondary" role="heading">
              {joinDetails(
                getTripTitle(itinerary, context.region, locale),
                formatTripDates(itinerary, language),
              )}
            </Text>
            <DayRows
              itinerary={itinerary}
              onSelect={dayIndex => addToDay(itinerary, dayIndex)}
            />
          </View>
        ))}
        <ListRow
          icon="add"
          title={t('plan.newTripWithPlace')}
          onPress={startTrip}
        />
      </Sheet>
    </>
  );
}
