import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {selectLocalTime} from '../../Reducers/regionSelectors';
import {isInProgress} from '../../Services/events';
import {formatEventPrice} from '../../Services/eventText';
import {Badge} from '../Common/Badge';

/** `occurrence` is null for an event that has ended. */
export function EventBadges({occurrence}) {
  const locale = useLocale();
  const {t} = locale;
  const now = useSelector(selectLocalTime);
  if (!occurrence) {
    return <Badge label={t('events.ended')} />;
  }
  const {event} = occurrence;
  const price = formatEventPrice(event, locale);

  return (
    <>
      {isInProgress(occurrence, now) && (
        <Badge tone="success" label={t('events.onNow')} />
      )}
      {price && <Badge tone="info" label={price} />}
      {event.isDateCalculated && <Badge label={t('events.calculated')} />}
      {event.hasAlcoholBan && (
        <Badge tone="warning" label={t('alcoholBan.badge')} />
      )}
    </>
  );
}
