import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {selectFriends} from '../../Reducers/friendsSlice';
import {PullToRefresh} from '../Common/PullToRefresh';
import {ScreenList} from '../Common/ScreenList';
import {StateView} from '../Common/StateView';
import {Text} from '../Common/Text';
import {MemberListGate} from '../Members/MemberListGate';
import {FriendRow} from './FriendRow';

const SECTION_STATES = ['incoming', 'accepted', 'outgoing', 'blocked'];

/** Returns each section's heading row, which has no `member`, followed by its friendships. */
function listRows(friendships) {
  return SECTION_STATES.flatMap(state => {
    const rows = friendships.filter(friendship => friendship.state === state);
    return rows.length > 0 ? [{state}, ...rows] : [];
  });
}

export function FriendList() {
  const {t} = useLocale();
  const {friendships, failure} = useSelector(selectFriends);

  return (
    <MemberListGate isLoaded={friendships !== null} failure={failure}>
      <ScreenList
        data={listRows(friendships ?? [])}
        keyExtractor={({member, state}) => member?.id ?? state}
        getItemType={({member}) => (member ? 'member' : 'heading')}
        renderItem={({item: {member, state}}) =>
          member ? (
            <FriendRow member={member} />
          ) : (
            <Text variant="heading" role="heading">
              {t(`friends.sections.${state}`)}
            </Text>
          )
        }
        refreshControl={<PullToRefresh />}
        ListEmptyComponent={
          <StateView
            illustration={{scene: 'beach', palette: 'sunset'}}
            icon="person-add"
            title={t('friends.emptyTitle')}
            message={t('friends.emptyMessage')}
          />
        }
      />
    </MemberListGate>
  );
}
