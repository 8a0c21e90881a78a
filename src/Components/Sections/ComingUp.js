import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {selectEventHighlights} from '../../Reducers/listingSelectors';
import {selectLocalTime} from '../../Reducers/regionSelectors';
import {getListedDay} from '../../Services/events';
import {formatWhen, getVenueName} from '../../Services/eventText';
import {joinDetails} from '../../Services/formatting';
import {ROUTES} from '../../Services/routeNames';
import {RowGroup} from '../Common/Card';
import {ListRow} from '../Common/ListRow';
import {Section} from '../Common/Section';
import {DateTile} from '../Events/DateTile';

const MAX_ROW_COUNT = 3;

export function ComingUp() {
  const locale = useLocale();
  const {t} = locale;
  const navigation = useNavigation();
  const now = useSelector(selectLocalTime);
  const occurrences = useSelector(selectEventHighlights);
  if (occurrences.length === 0) {
    return null;
  }

  function renderRow(occurrence) {
    const {event} = occurrence;
    return (
      <ListRow
        key={event.id}
        leading={<DateTile day={getListedDay(occurrence, now)} />}
        title={event.title}
        subtitle={joinDetails(
          formatWhen(occurrence, now, locale),
          event.isDateCalculated
            ? t('events.calculated')
            : getVenueName(event, locale),
        )}
        onPress={() =>
          navigation.navigate(ROUTES.EVENT_DETAIL, {eventId: event.id})
        }
      />
    );
  }

  return (
    <Section
      title={t('explore.comingUp')}
      actionLabel={t('explore.allEvents')}
      onAction={() => navigation.navigate(ROUTES.EVENTS)}>
      <RowGroup>{occurrences.slice(0, MAX_ROW_COUNT).map(renderRow)}</RowGroup>
    </Section>
  );
}
