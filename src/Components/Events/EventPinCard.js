import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {selectLocalTime} from '../../Reducers/regionSelectors';
import {findNextOccurrence} from '../../Services/events';
import {formatWhen} from '../../Services/eventText';
import {ROUTES} from '../../Services/routeNames';
import {pickEventIllustration} from '../../Theme/listingTheme';
import {PinCard} from '../Map/PinCard';

export function EventPinCard({pin}) {
  const locale = useLocale();
  const {t} = locale;
  const navigation = useNavigation();
  const now = useSelector(selectLocalTime);
  const event = pin.record;
  const occurrence = findNextOccurrence(event, now);

  return (
    <PinCard
      pin={pin}
      categoryLabel={t(`events.categories.${event.category}`)}
      details={
        occurrence ? formatWhen(occurrence, now, locale) : t('events.ended')
      }
      illustration={pickEventIllustration(event)}
      onPress={() =>
        navigation.navigate(ROUTES.EVENT_DETAIL, {eventId: event.id})
      }
    />
  );
}
