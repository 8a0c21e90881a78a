import {useMemo, useState} from 'react';
import {useLocale} from '../../Hooks/useLocale';
import {pickPlaceIllustrations} from '../../Theme/illustrations';
import {PlaceRow} from '../Cards/PlaceRow';
import {Card} from '../Common/Card';
import {Icon} from '../Common/Icon';
import {ListRow} from '../Common/ListRow';
import {PullToRefresh} from '../Common/PullToRefresh';
import {ScreenList} from '../Common/ScreenList';

const NO_PLACES = [];
const TOGGLE_ITEM = {key: 'unconfirmed:toggle'};

function toItems(places) {
  const illustrations = pickPlaceIllustrations(places);
  return places.map((place, index) => ({
    key: place.id,
    place,
    illustration: illustrations[index],
  }));
}

/** Lists `places`, then a row that reveals `unconfirmedPlaces`. Other props go to the list. */
export function PlaceList({
  places,
  unconfirmedPlaces = NO_PLACES,
  ...listProps
}) {
  const {t} = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);
  const items = useMemo(
    () => [
      ...toItems(places),
      ...(unconfirmedPlaces.length > 0 ? [TOGGLE_ITEM] : []),
      ...(isExpanded ? toItems(unconfirmedPlaces) : []),
    ],
    [places, unconfirmedPlaces, isExpanded],
  );

  function renderItem({item}) {
    if (item.place) {
      return <PlaceRow place={item.place} illustration={item.illustration} />;
    }
    return (
      <Card>
        <ListRow
          icon="help-circle-outline"
          title={t('places.unconfirmed', {total: unconfirmedPlaces.length})}
          trailing={
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              size={18}
              color="textSecondary"
            />
          }
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </Card>
    );
  }

  return (
    <ScreenList
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => (item.place ? 'place' : 'toggle')}
      refreshControl={<PullToRefresh />}
      {...listProps}
    />
  );
}
