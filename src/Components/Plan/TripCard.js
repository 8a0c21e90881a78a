import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {useOfflineStatus} from '../../Hooks/useOfflineStatus';
import {selectTripContents} from '../../Reducers/planSelectors';
import {
  selectRegion,
  selectRegions,
  selectToday,
} from '../../Reducers/regionSelectors';
import {joinDetails} from '../../Services/formatting';
import {formatTripDates, getTripTitle} from '../../Services/Plan/planText';
import {findDayIndex} from '../../Services/Plan/tripDates';
import {ROUTES} from '../../Services/routeNames';
import {
  pickIllustration,
  pickPlaceIllustration,
} from '../../Theme/illustrations';
import {RowCard} from '../Cards/RowCard';
import {Badge} from '../Common/Badge';
import {OfflineBadge} from './OfflineCard';

const STATUS_TONES = {draft: 'neutral', generating: 'info', failed: 'danger'};

const countStops = ({days}) =>
  days.reduce((sum, day) => sum + day.stops.length, 0);

export function TripCard({itinerary}) {
  const locale = useLocale();
  const {t, language} = locale;
  const navigation = useNavigation();
  const currentRegion = useSelector(selectRegion);
  const region =
    useSelector(selectRegions).find(({id}) => id === itinerary.regionId) ??
    currentRegion;
  const today = useSelector(selectToday);
  const {places} = useSelector(state => selectTripContents(state, itinerary));
  const offlineStatus = useOfflineStatus(itinerary);
  const {status} = itinerary;
  const isReady = status === 'ready';
  const todayIndex = isReady ? findDayIndex(itinerary, today) : null;
  const [cover] = [...places].sort(
    (first, second) => (second.priority ?? 0) - (first.priority ?? 0),
  );

  return (
    <RowCard
      title={getTripTitle(itinerary, region, locale)}
      subtitle={formatTripDates(itinerary, language)}
      details={joinDetails(
        isReady && t('plan.stopCount', {count: countStops(itinerary)}),
        t(`plan.budgets.${itinerary.budget}.label`),
      )}
      photo={cover?.photos?.[0]}
      illustration={
        cover
          ? pickPlaceIllustration(cover)
          : pickIllustration('island', itinerary.id)
      }
      onPress={() =>
        navigation.navigate(ROUTES.ITINERARY, {itineraryId: itinerary.id})
      }>
      {!isReady && (
        <Badge
          label={t(`plan.statuses.${status}`)}
          tone={STATUS_TONES[status]}
        />
      )}
      {todayIndex !== null && (
        <Badge
          label={t('plan.todayBadge', {day: todayIndex + 1})}
          tone="warning"
        />
      )}
      {/* The packs of another region are not listed, so its offline state is unknown. */}
      {isReady && region.id === currentRegion.id && (
        <OfflineBadge state={offlineStatus.state} />
      )}
    </RowCard>
  );
}
