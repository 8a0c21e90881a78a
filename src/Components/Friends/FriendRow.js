import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {selectFriendshipState} from '../../Reducers/friendsSlice';
import {SPACING} from '../../Theme/layout';
import {Card} from '../Common/Card';
import {MemberByline} from '../Members/MemberByline';
import {FriendshipActions} from './FriendshipActions';

export function FriendRow({member}) {
  const hasTwoButtons =
    useSelector(state => selectFriendshipState(state, member.id)) ===
    'incoming';
  const actions = <FriendshipActions member={member} isWide={hasTwoButtons} />;
  return (
    <Card style={styles.card}>
      <MemberByline member={member} trailing={!hasTwoButtons && actions} />
      {hasTwoButtons && actions}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm, padding: SPACING.md},
});
