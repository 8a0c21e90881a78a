import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {
  searchMembers,
  selectMemberSearch,
} from '../../Reducers/friendRequestsSlice';
import {ScreenList} from '../Common/ScreenList';
import {StateView} from '../Common/StateView';
import {MemberListGate} from '../Members/MemberListGate';
import {FriendRow} from './FriendRow';

export function MemberResults({query}) {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const {members, searchFailure} = useSelector(selectMemberSearch);
  const repeatSearch = () => dispatch(searchMembers(query));

  useEffect(() => {
    dispatch(searchMembers(query));
  }, [dispatch, query]);

  return (
    <MemberListGate
      isLoaded={members !== null}
      failure={searchFailure}
      onRetry={repeatSearch}>
      <ScreenList
        data={members}
        keyExtractor={member => member.id}
        renderItem={({item}) => <FriendRow member={item} />}
        refreshing={false}
        onRefresh={repeatSearch}
        ListEmptyComponent={
          <StateView
            illustration={{scene: 'island', palette: 'midday'}}
            icon="search"
            title={t('friends.noMatchTitle')}
            message={t('friends.noMatchMessage')}
          />
        }
      />
    </MemberListGate>
  );
}
