import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {selectEvents} from '../../Reducers/listingSelectors';
import {selectLocalTime} from '../../Reducers/regionSelectors';
import {getListedDay, listAgenda} from '../../Services/events';
import {formatRelativeDay} from '../../Services/formatting';
import {SPACING} from '../../Theme/layout';
import {Text} from '../Common/Text';
import {ListingList} from '../Listings/ListingList';
import {EventRow} from './EventRow';

/** Inserts a heading item before the first occurrence of each day. */
function toItems(occurrences, now) {
  return occurrences.flatMap((occurrence, index) => {
    const day = getListedDay(occurrence, now);
    const row = {
      id: `${occurrence.event.id}:${occurrence.firstDay}`,
      occurrence,
    };
    const isFirstOfDay =
      index === 0 || getListedDay(occurrences[index - 1], now) !== day;
    return isFirstOfDay ? [{id: `day:${day}`, day}, row] : [row];
  });
}

export function EventAgenda({filters, emptyView}) {
  const locale = useLocale();
  const events = useSelector(selectEvents);
  const now = useSelector(selectLocalTime);
  const items = useMemo(
    () => toItems(listAgenda(events, filters, now), now),
    [events, filters, now],
  );

  function renderItem({item: {occurrence, day}, index}) {
    if (occurrence) {
      return <EventRow event={occurrence.event} occurrence={occurrence} />;
    }
    return (
      <Text variant="heading" role="heading" style={index > 0 && styles.day}>
        {formatRelativeDay(day, now.day, locale, 'longDate')}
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
