import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {useVenuePhotos} from '../../Hooks/useVenuePhotos';
import {selectLocalTime} from '../../Reducers/regionSelectors';
import {findNextOccurrence} from '../../Services/events';
import {formatWhen, getVenueName} from '../../Services/eventText';
import {joinDetails} from '../../Services/formatting';
import {ROUTES} from '../../Services/routeNames';
import {pickEventIllustration} from '../../Theme/listingTheme';
import {RowCard} from '../Cards/RowCard';
import {EventBadges} from './EventBadges';

/** Shows `occurrence`, or else the event's next one. `onOpen` runs before the detail opens. */
export function EventRow({
  event,
  occurrence,
  illustration = pickEventIllustration(event),
  onOpen,
}) {
  const locale = useLocale();
  const navigation = useNavigation();
  const now = useSelector(selectLocalTime);
  const photos = useVenuePhotos(event.venue);
  const shownOccurrence = occurrence ?? findNextOccurrence(event, now);

  function handlePress() {
    onOpen?.();
    navigation.navigate(ROUTES.EVENT_DETAIL, {
      eventId: event.id,
      firstDay: shownOccurrence?.firstDay,
    });
  }

  return (
    <RowCard
      title={event.title}
      subtitle={shownOccurrence && formatWhen(shownOccurrence, now, locale)}
      details={joinDetails(
        locale.t(`events.categories.${event.category}`),
        getVenueName(event, locale),
      )}
      photo={photos?.[0]}
      illustration={illustration}
      target={{targetType: 'event', targetId: event.id}}
      onPress={handlePress}>
      <EventBadges occurrence={shownOccurrence} />
    </RowCard>
  );
}
