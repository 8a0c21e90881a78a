import {useDispatch, useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {requestRegion} from '../../Reducers/catalogSlice';
import {selectItinerary} from '../../Reducers/itinerariesSlice';
import {selectRegion, selectRegions} from '../../Reducers/regionSelectors';
import {getDisplayName} from '../../Services/names';
import {Screen, ScreenScroll} from '../Common/Screen';
import {ScreenHeader} from '../Common/ScreenHeader';
import {StateView} from '../Common/StateView';

function OtherRegionView({region}) {
  const {t, language} = useLocale();
  const dispatch = useDispatch();
  const values = {region: getDisplayName(region, language)};

  return (
    <StateView
      illustration={{scene: region.scene, palette: 'morning'}}
      icon="map-outline"
      title={t('regions.tripElsewhere', values)}
      message={t('regions.switchMessage')}
      action={{
        label: t('regions.switchTo', values),
        onPress: () => dispatch(requestRegion(region.id)),
      }}
    />
  );
}

/**
 * Calls `children(itinerary)` while it exists, is in the current region and satisfies `isUsable`.
 * A sign-out, or an edit on another phone, can end that while a screen is open.
 */
export function ItineraryGate({itineraryId, isUsable = () => true, children}) {
  const {t} = useLocale();
  const itinerary = useSelector(state => selectItinerary(state, itineraryId));
  const currentRegion = useSelector(selectRegion);
  const otherRegion = useSelector(selectRegions).find(
    ({id}) => id === itinerary?.regionId && id !== currentRegion.id,
  );
  if (itinerary && !otherRegion && isUsable(itinerary)) {
    return children(itinerary);
  }

  return (
    <Screen>
      <ScreenHeader title={t('plan.title')} />
      <ScreenScroll>
        {otherRegion ? (
          <OtherRegionView region={otherRegion} />
        ) : (
          <StateView
            illustration={{scene: 'island', palette: 'dusk'}}
            icon="calendar-clear-outline"
            title={t('plan.missingTitle')}
            message={t('plan.missingMessage')}
          />
        )}
      </ScreenScroll>
    </Screen>
  );
}
