import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {selectUnreadChatCount} from '../../Reducers/chatsSlice';
import {selectFavourites} from '../../Reducers/favouritesSlice';
import {selectRequestCount} from '../../Reducers/friendsSlice';
import {selectRides} from '../../Reducers/ridesSlice';
import {ROUTES} from '../../Services/routeNames';
import {RowGroup} from '../Common/Card';
import {ListRow} from '../Common/ListRow';
import {OfflinePacksRow} from '../Packs/OfflinePacksRow';

/** Links to the member's own records, each with its count. */
export function MemberRows() {
  const {t} = useLocale();
  const navigation = useNavigation();
  const favouriteCount = useSelector(selectFavourites).length;
  const rideCount = useSelector(selectRides).length;
  const unreadChatCount = useSelector(selectUnreadChatCount);
  const requestCount = useSelector(selectRequestCount);
  const formatNewCount = total => total > 0 && t('more.newCount', {total});

  return (
    <RowGroup>
      <ListRow
        icon="heart-outline"
        title={t('favourites.title')}
        value={favouriteCount}
        onPress={() => navigation.navigate(ROUTES.FAVOURITES)}
      />
      <ListRow
        icon="bicycle-outline"
        title={t('rides.title')}
        value={rideCount}
        onPress={() => navigation.navigate(ROUTES.RIDES)}
      />
      <ListRow
        icon="chatbubbles-outline"
        title={t('chats.title')}
        value={formatNewCount(unreadChatCount)}
        onPress={() => navigation.navigate(ROUTES.CHATS)}
      />
      <ListRow
        icon="people-outline"
        title={t('friends.title')}
        value={formatNewCount(requestCount)}
        onPress={() => navigation.navigate(ROUTES.FRIENDS)}
      />
      <OfflinePacksRow />
    </RowGroup>
  );
}
