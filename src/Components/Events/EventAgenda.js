import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {selectEvents} from '../../Reducers/listingSelectors';
import {selectLocalTime} from '../../Reducers/regionSelectors';
import {getListedDay, listAgenda} from '../../Services/events';
import {capitalize, formatRelativeDay} from '../../Services/formatting';
import {SPACING} from '../../Theme/layout';
import {pickEventIllustration} from '../../Theme/listingTheme';
import {Text} from '../Common/Text';
import {ListingList} from '../Listings/ListingList';
import {EventRow} from './EventRow';

/** Inserts a heading item before the first occurrence of each day. */
function toItems(occurrences, now) {
  const items = [];
  let previous = null;
  for (const occurrence of occurrences) {
    const {event, firstDay} = occurrence;
    const day = getListedDay(occurrence, now);
    if (day !== previous?.day) {
      items.push({id: `day:${day}`, day});
    }
    const illustration = pickEventIllustration(event, previous?.illustration);
    previous = {id: `${event.id}:${firstDay}`, day, occurrence, illustration};
    items.push(previous);
  }
  return items;
}

export function EventAgenda({filters, emptyView}) {
  const locale = useLocale();
  const events = useSelector(selectEvents);
  const now = useSelector(selectLocalTime);
  const items = useMemo(
    () => toItems(listAgenda(events, filters, now), now),
    [events, filters, now],
  );

  function renderItem({item: {occurrence, illustration, day}, index}) {
    if (occurrence) {
      return (
        <EventRow
          event={occurrence.event}
          occurrence={occurrence}
          illustration={illustration}
        />
      );
    }
    return (
      <Text variant="heading" role="heading" style={index > 0 && styles.day}>
        {capitalize(formatRelativeDay(day, now.day, locale, 'longDate'))}
      </Text>
    );
  }

  return (
    <ListingList
      data={items}
      renderItem={renderItem}
      getItemType={item => (item.occurrence ? 'event' : 'day')}
      scrollResetKey={filters}
      ListEmptyComponent={emptyView}
    />
  );
}

const styles = StyleSheet.create({
  day: {marginTop: SPACING.sm},
});
