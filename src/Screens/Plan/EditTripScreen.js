import {useState} from 'react';
import {useSelector} from 'react-redux';
import {ActionBar} from '../../Components/Common/ActionBar';
import {ConfirmSheet} from '../../Components/Common/ConfirmSheet';
import {DiscardGuard} from '../../Components/Common/DiscardGuard';
import {Screen, ScreenScroll} from '../../Components/Common/Screen';
import {ScreenHeader} from '../../Components/Common/ScreenHeader';
import {Text} from '../../Components/Common/Text';
import {TextField} from '../../Components/Common/TextField';
import {DatesField} from '../../Components/Plan/DatesField';
import {ItineraryGate} from '../../Components/Plan/ItineraryGate';
import {useLeaveAfterSave} from '../../Hooks/useLeaveAfterSave';
import {useLocale} from '../../Hooks/useLocale';
import {useSaveItinerary} from '../../Hooks/useSaveItinerary';
import {selectRegion} from '../../Reducers/regionSelectors';
import {MAX_TITLE_LENGTH} from '../../Services/Plan/choices';
import {changeDates, countStopsBeyond} from '../../Services/Plan/edits';
import {getTripTitle} from '../../Services/Plan/planText';
import {countDays, findDatesError} from '../../Services/Plan/tripDates';
import {toSingleLine} from '../../Services/singleLine';

function TripForm({itinerary, onDone}) {
  const locale = useLocale();
  const {t} = locale;
  const saveEdit = useSaveItinerary();
  const region = useSelector(selectRegion);
  const {startDate, endDate} = itinerary;
  const [title, setTitle] = useState(itinerary.title ?? '');
  const [dates, setDates] = useState({startDate, endDate});
  const [confirmation, setConfirmation] = useState({
    isVisible: false,
    stopCount: 0,
  });
  const [isLeaving, leave] = useLeaveAfterSave();
  const areDatesChanged =
    dates.startDate !== startDate || dates.endDate !== endDate;
  const isChanged = areDatesChanged || title !== (itinerary.title ?? '');

  function saveTrip() {
    const edited = areDatesChanged ? changeDates(itinerary, dates) : itinerary;
    saveEdit({...edited, title: toSingleLine(title)});
    leave(onDone);
  }

  function submitForm() {
    const stopCount = countStopsBeyond(itinerary, dates);
    if (stopCount > 0) {
      setConfirmation({isVisible: true, stopCount});
    } else {
      saveTrip();
    }
  }

  return (
    <Screen>
      <ScreenHeader title={t('plan.trip.editTitle')} />
      <ScreenScroll>
        <TextField
          label={t('plan.trip.name')}
          placeholder={getTripTitle({...dates, title: null}, region, locale)}
          value={title}
          maxLength={MAX_TITLE_LENGTH}
          enterKeyHint="done"
          onChangeText={setTitle}
        />
        <DatesField dates={dates} onChange={setDates} />
        <Text variant="caption" color="textSecondary">
          {t('plan.trip.datesNote')}
        </Text>
      </ScreenScroll>
      <ActionBar
        primaryAction={{
          label: t('common.save'),
          isDisabled: findDatesError(dates) !== null,
          isBusy: isLeaving,
          onPress: submitForm,
        }}
      />
      <ConfirmSheet
        isVisible={confirmation.isVisible}
        title={t('plan.trip.shortenTitle', {count: confirmation.stopCount})}
        message={t('plan.trip.shortenMessage', {day: countDays(dates)})}
        confirmLabel={t('plan.trip.shortenConfirm')}
        cancelLabel={t('common.keepEditing')}
        onConfirm={saveTrip}
        onClose={() => setConfirmation({...confirmation, isVisible: false})}
      />
      <DiscardGuard hasUnsavedChanges={isChanged && !isLeaving} />
    </Screen>
  );
}

/** Route params: `itineraryId`. */
export function EditTripScreen({navigation, route}) {
  return (
    <ItineraryGate
      itineraryId={route.params.itineraryId}
      isUsable={({status}) => status === 'ready'}>
      {itinerary => (
        <TripForm itinerary={itinerary} onDone={navigation.goBack} />
      )}
    </ItineraryGate>
  );
}
