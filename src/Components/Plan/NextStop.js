import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {useTimeline} from '../../Hooks/useTimeline';
import {selectOpenItineraries} from '../../Reducers/planSelectors';
import {selectLocalTime} from '../../Reducers/regionSelectors';
import {formatClockTime} from '../../Services/formatting';
import {getDisplayName} from '../../Services/names';
import {describeLeg, describeStop} from '../../Services/Plan/planText';
import {findNextEntry} from '../../Services/Plan/timeline';
import {findDayIndex} from '../../Services/Plan/tripDates';
import {isConflict} from '../../Services/Plan/warnings';
import {ROUTES} from '../../Services/routeNames';
import {pickPlaceIllustration} from '../../Theme/illustrations';
import {RowCard} from '../Cards/RowCard';
import {Badge} from '../Common/Badge';
import {Section} from '../Common/Section';

function NextStopSection({itinerary, now}) {
  const locale = useLocale();
  const {t, language} = locale;
  const navigation = useNavigation();
  const timeline = useTimeline(itinerary, findDayIndex(itinerary, now.day));
  const entry = findNextEntry(timeline, now.minute);
  if (!entry) {
    return null;
  }

  const {place, leg, startMinute, endMinute, warnings} = entry;
  const isInProgress = startMinute < now.minute;
  const conflict = warnings.find(isConflict);
  return (
    <Section
      title={t(isInProgress ? 'plan.next.last' : 'plan.next.title')}
      actionLabel={t('plan.next.action')}
      onAction={() =>
        navigation.navigate(ROUTES.ITINERARY, {itineraryId: itinerary.id})
      }>
      <RowCard
        title={getDisplayName(place, language)}
        subtitle={describeStop(entry, locale)}
        details={
          leg &&
          describeLeg(leg, {isFromStay: entry === timeline.entries[0], locale})
        }
        photo={place.photos?.[0]}
        illustration={pickPlaceIllustration(place)}
        onPress={() =>
          navigation.navigate(ROUTES.PLACE_DETAIL, {placeId: place.id})
        }>
        <Badge
          icon="time-outline"
          tone="warning"
          label={`${formatClockTime(startMinute)}–${formatClockTime(endMinute)}`}
        />
        {conflict && (
          <Badge
            tone="danger"
            label={t(`plan.warnings.${conflict}`, {age: place.minimumAge})}
          />
        )}
      </RowCard>
    </Section>
  );
}

/** Today's next stop while a trip is under way, and otherwise nothing. */
export function NextStop() {
  const now = useSelector(selectLocalTime);
  const itinerary = useSelector(selectOpenItineraries).find(
    item => findDayIndex(item, now.day) !== null,
  );

  return itinerary ? <NextStopSection itinerary={itinerary} now={now} /> : null;
}
