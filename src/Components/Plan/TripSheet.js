import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useHandoff} from '../../Hooks/useHandoff';
import {useLocale} from '../../Hooks/useLocale';
import {useSaveItinerary} from '../../Hooks/useSaveItinerary';
import {removeItinerary} from '../../Reducers/itinerariesSlice';
import {selectPlanContext} from '../../Reducers/planSelectors';
import {buildShareText, getTripTitle} from '../../Services/Plan/planText';
import {ROUTES} from '../../Services/routeNames';
import {ConfirmSheet} from '../Common/ConfirmSheet';
import {ListRow} from '../Common/ListRow';
import {Sheet} from '../Common/Sheet';

export function TripSheet({itinerary, isVisible, onClose}) {
  const locale = useLocale();
  const {t} = locale;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const saveEdit = useSaveItinerary();
  const {shareText} = useHandoff();
  const context = useSelector(selectPlanContext);
  const [isConfirming, setIsConfirming] = useState(false);
  const title = getTripTitle(itinerary, context.region, locale);

  const closeAndRun = action => () => {
    onClose();
    action();
  };

  function deleteTrip() {
    navigation.goBack();
    dispatch(removeItinerary(itinerary.id));
  }

  return (
    <>
      <Sheet isVisible={isVisible} title={title} onClose={onClose}>
        <View>
          {itinerary.status === 'ready' && (
            <>
              <ListRow
                icon="create-outline"
                title={t('plan.trip.edit')}
                onPress={closeAndRun(() =>
                  navigation.navigate(ROUTES.EDIT_TRIP, {
                    itineraryId: itinerary.id,
                  }),
                )}
              />
              {!itinerary.offline && (
                <ListRow
                  icon="cloud-download-outline"
                  title={t('plan.offline.title')}
                  trailing={null}
                  onPress={closeAndRun(() =>
                    saveEdit({...itinerary, offline: true}),
                  )}
                />
              )}
              <ListRow
                icon="share-outline"
                title={t('plan.trip.share')}
                trailing={null}
                onPress={closeAndRun(() =>
                  shareText(buildShareText(itinerary, context, locale)),
                )}
              />
            </>
          )}
          <ListRow
            isDestructive
            icon="trash-outline"
            title={t('plan.trip.delete')}
            trailing={null}
            onPress={closeAndRun(() => setIsConfirming(true))}
          />
        </View>
      </Sheet>
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('plan.trip.deleteTitle')}
        message={t('plan.trip.deleteMessage', {title})}
        confirmLabel={t('common.delete')}
        onConfirm={deleteTrip}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
