import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {useSaveItinerary} from '../../Hooks/useSaveItinerary';
import {useStopName} from '../../Hooks/useStopName';
import {selectPlanContext} from '../../Reducers/planSelectors';
import {
  findStopLocation,
  getStops,
  moveStopToDay,
  removeStop,
  reorderStop,
} from '../../Services/Plan/edits';
import {ROUTES} from '../../Services/routeNames';
import {ListRow} from '../Common/ListRow';
import {Sheet} from '../Common/Sheet';
import {DayRows} from './DayRows';

/** Every edit of `stop`, which includes the alternative to dragging. */
export function StopSheet({itinerary, stop, isVisible, onClose}) {
  const {t} = useLocale();
  const navigation = useNavigation();
  const saveEdit = useSaveItinerary();
  const context = useSelector(selectPlanContext);
  const name = useStopName(stop);
  const [isChoosingDay, setIsChoosingDay] = useState(false);
  // The sheet outlives a removal by the length of its closing animation.
  const [location] = useState(() => findStopLocation(itinerary, stop.id));
  const [stopCount] = useState(
    () => getStops(itinerary, location.dayIndex).length,
  );
  const {dayIndex, index} = location;

  function applyEdit(editItinerary, textKey, values) {
    onClose();
    const currentLocation = findStopLocation(itinerary, stop.id);
    if (isVisible && currentLocation) {
      saveEdit(editItinerary(currentLocation), {
        textKey,
        values: {name, ...values},
        previous: itinerary,
      });
    }
  }

  const moveTo = newIndex =>
    applyEdit(
      at => reorderStop(itinerary, at, newIndex),
      'plan.toasts.reordered',
      {
        position: newIndex + 1,
      },
    );

  const moveToDay = newDayIndex =>
    applyEdit(
      at => moveStopToDay(itinerary, at, newDayIndex, context),
      'plan.toasts.moved',
      {day: newDayIndex + 1},
    );

  function openScreen(routeName) {
    onClose();
    navigation.navigate(routeName, {
      itineraryId: itinerary.id,
      dayIndex,
      stopId: stop.id,
    });
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={isChoosingDay ? t('plan.stop.moveDay') : name}
      onClose={onClose}>
      {isChoosingDay ? (
        <View>
          <DayRows
            itinerary={itinerary}
            excludedDayIndex={dayIndex}
            onSelect={moveToDay}
          />
        </View>
      ) : (
        <View>
          <ListRow
            icon="time-outline"
            title={t('plan.stop.edit')}
            onPress={() => openScreen(ROUTES.EDIT_STOP)}
          />
          <ListRow
            icon="swap-horizontal-outline"
            title={t('plan.stop.swap')}
            onPress={() => openScreen(ROUTES.STOP_SEARCH)}
          />
          {index > 0 && (
            <ListRow
              icon="arrow-up-outline"
              title={t('plan.stop.earlier')}
              trailing={null}
              onPress={() => moveTo(index - 1)}
            />
          )}
          {index < stopCount - 1 && (
            <ListRow
              icon="arrow-down-outline"
              title={t('plan.stop.later')}
              trailing={null}
              onPress={() => moveTo(index + 1)}
            />
          )}
          {itinerary.days.length > 1 && (
            <ListRow
              icon="calendar-clear-outline"
              title={t('plan.stop.moveDay')}
              onPress={() => setIsChoosingDay(true)}
            />
          )}
          <ListRow
            isDestructive
            icon="trash-outline"
            title={t('plan.stop.remove')}
            trailing={null}
            onPress={() =>
              applyEdit(at => removeStop(itinerary, at), 'plan.toasts.removed')
            }
          />
        </View>
      )}
    </Sheet>
  );
}
