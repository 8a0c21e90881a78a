import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {useIsNarrowScreen} from '../../Hooks/useIsNarrowScreen';
import {selectFriendshipState} from '../../Reducers/friendsSlice';
import {SPACING} from '../../Theme/layout';
import {Card} from '../Common/Card';
import {MemberByline} from '../Members/MemberByline';
import {FriendshipActions} from './FriendshipActions';

export function FriendRow({member}) {
  const hasTwoButtons =
    useSelector(state => selectFriendshipState(state, member.id)) ===
    'incoming';
  const isStacked = useIsNarrowScreen() || hasTwoButtons;
  const actions = <FriendshipActions member={member} isWide={isStacked} />;
  return (
    <Card style={styles.card}>
      <MemberByline member={member} trailing={!isStacked && actions} />
      {isStacked && actions}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm, padding: SPACING.md},
});
