import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {Screen} from '../../Components/Common/Screen';
import {ScreenHeader} from '../../Components/Common/ScreenHeader';
import {SearchField} from '../../Components/Common/SearchField';
import {FriendList} from '../../Components/Friends/FriendList';
import {MemberResults} from '../../Components/Friends/MemberResults';
import {useLocale} from '../../Hooks/useLocale';
import {refreshFriends} from '../../Reducers/friendsSlice';
import {selectIsSignedIn} from '../../Reducers/sessionSlice';

const MIN_QUERY_LENGTH = 2;
const MAX_QUERY_LENGTH = 50;

export function FriendsScreen() {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const isSignedIn = useSelector(selectIsSignedIn);
  const [text, setText] = useState('');
  const query = text.trim();

  useEffect(() => {
    dispatch(refreshFriends());
  }, [dispatch]);

  return (
    <Screen>
      <ScreenHeader title={t('friends.title')}>
        {isSignedIn && (
          <SearchField
            placeholder={t('friends.search')}
            maxLength={MAX_QUERY_LENGTH}
            value={text}
            onChangeText={setText}
          />
        )}
      </ScreenHeader>
      {query.length >= MIN_QUERY_LENGTH ? (
        <MemberResults query={query} />
      ) : (
        <FriendList />
      )}
    </Screen>
  );
}
