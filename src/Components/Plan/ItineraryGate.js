import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {selectItinerary} from '../../Reducers/itinerariesSlice';
import {Screen, ScreenScroll} from '../Common/Screen';
import {ScreenHeader} from '../Common/ScreenHeader';
import {StateView} from '../Common/StateView';

/**
 * Calls `children(itinerary)` while it exists and satisfies `isUsable`. A sign-out, or an edit on
 * another phone, can end that while a screen is open.
 */
export function ItineraryGate({itineraryId, isUsable = () => true, children}) {
  const {t} = useLocale();
  const itinerary = useSelector(state => selectItinerary(state, itineraryId));
  if (itinerary && isUsable(itinerary)) {
    return children(itinerary);
  }

  return (
    <Screen>
      <ScreenHeader title={t('plan.title')} />
      <ScreenScroll>
        <StateView
          illustration={{scene: 'island', palette: 'dusk'}}
          icon="calendar-clear-outline"
          title={t('plan.missingTitle')}
          message={t('plan.missingMessage')}
        />
      </ScreenScroll>
    </Screen>
  );
}
