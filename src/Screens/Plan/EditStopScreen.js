import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {ActionBar} from '../../Components/Common/ActionBar';
import {Button} from '../../Components/Common/Button';
import {Card} from '../../Components/Common/Card';
import {DiscardGuard} from '../../Components/Common/DiscardGuard';
import {IconButton} from '../../Components/Common/IconButton';
import {ListRow} from '../../Components/Common/ListRow';
import {Screen, ScreenScroll} from '../../Components/Common/Screen';
import {ScreenHeader} from '../../Components/Common/ScreenHeader';
import {TextField} from '../../Components/Common/TextField';
import {ItineraryGate} from '../../Components/Plan/ItineraryGate';
import {PickerField} from '../../Components/Plan/PickerField';
import {StopWarnings} from '../../Components/Plan/StopCard';
import {useLeaveAfterSave} from '../../Hooks/useLeaveAfterSave';
import {useLocale} from '../../Hooks/useLocale';
import {useSaveItinerary} from '../../Hooks/useSaveItinerary';
import {useStopName} from '../../Hooks/useStopName';
import {selectPlanContext} from '../../Reducers/planSelectors';
import {formatClockTime, formatDuration} from '../../Services/formatting';
import {MINUTES_PER_DAY} from '../../Services/localTime';
import {
  MAX_NOTE_LENGTH,
  findStopLocation,
  stepDuration,
  updateStop,
} from '../../Services/Plan/edits';
import {buildTimeline} from '../../Services/Plan/timeline';
import {toSingleLine} from '../../Services/singleLine';
import {SPACING} from '../../Theme/layout';

function StopForm({itinerary, location, onDone}) {
  const locale = useLocale();
  const {t} = locale;
  const saveEdit = useSaveItinerary();
  const context = useSelector(selectPlanContext);
  const [changes, setChanges] = useState({});
  const [isLeaving, leave] = useLeaveAfterSave();
  const edited = updateStop(itinerary, location, changes);
  const entry = buildTimeline(edited, location.dayIndex, context).entries[
    location.index
  ];
  const {stop, startMinute} = entry;
  const name = useStopName(stop);
  const addChanges = newChanges => setChanges({...changes, ...newChanges});
  const changeDuration = direction =>
    addChanges({
      durationMinutes: stepDuration(stop.durationMinutes, direction),
    });

  function saveStop() {
    saveEdit(
      updateStop(itinerary, location, {
        ...changes,
        note: toSingleLine(stop.note),
      }),
    );
    leave(onDone);
  }

  return (
    <Screen>
      <ScreenHeader title={name} subtitle={t('plan.stop.edit')} />
      <ScreenScroll>
        <TextField
          label={t('plan.stop.note')}
          placeholder={t('plan.stop.notePlaceholder')}
          value={stop.note ?? ''}
          maxLength={MAX_NOTE_LENGTH}
          enterKeyHint="done"
          onChangeText={note => addChanges({note})}
        />
        <View style={styles.time}>
          <PickerField
            mode="time"
            label={t(
              stop.isTimeFixed
                ? 'plan.stop.fixedTime'
                : 'plan.stop.automaticTime',
            )}
            text={formatClockTime(startMinute)}
            value={startMinute % MINUTES_PER_DAY}
            onChange={minute =>
              addChanges({
                startTime: formatClockTime(minute),
                isTimeFixed: true,
              })
            }
          />
          <StopWarnings entry={entry} />
          {stop.isTimeFixed && (
            <Button
              isSmall
              variant="link"
              label={t('plan.stop.releaseTime')}
              onPress={() => addChanges({startTime: null, isTimeFixed: false})}
            />
          )}
        </View>
        <Card>
          <ListRow
            icon="hourglass-outline"
            title={t('plan.stop.duration')}
            subtitle={formatDuration(stop.durationMinutes, locale)}
            trailing={
              <>
                <IconButton
                  icon="remove"
                  label={t('plan.stop.shorter')}
                  onPress={() => changeDuration(-1)}
                />
                <IconButton
                  icon="add"
                  label={t('plan.stop.longer')}
                  onPress={() => changeDuration(1)}
                />
              </>
            }
          />
        </Card>
      </ScreenScroll>
      <ActionBar
        primaryAction={{
          label: t('common.save'),
          isBusy: isLeaving,
          onPress: saveStop,
        }}
      />
      <DiscardGuard
        hasUnsavedChanges={Object.keys(changes).length > 0 && !isLeaving}
      />
    </Screen>
  );
}

/** Route params: `itineraryId` and `stopId`. */
export function EditStopScreen({navigation, route}) {
  const {itineraryId, stopId} = route.params;
  const findLocation = itinerary => findStopLocation(itinerary, stopId);

  return (
    <ItineraryGate itineraryId={itineraryId} isUsable={findLocation}>
      {itinerary => (
        <StopForm
          itinerary={itinerary}
          location={findLocation(itinerary)}
          onDone={navigation.goBack}
        />
      )}
    </ItineraryGate>
  );
}

const styles = StyleSheet.create({
  time: {gap: SPACING.sm},
});
