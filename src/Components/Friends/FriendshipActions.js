import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {useRequireSignIn} from '../../Hooks/useRequireSignIn';
import {
  changeFriendship,
  selectIsFriendshipBusy,
} from '../../Reducers/friendRequestsSlice';
import {selectFriendshipState} from '../../Reducers/friendsSlice';
import {ROUTES} from '../../Services/routeNames';
import {SPACING} from '../../Theme/layout';
import {Button} from '../Common/Button';

/** A button without an `operation` opens the chat. */
const BUTTONS_BY_STATE = {
  none: [{name: 'add', operation: 'add', variant: 'primary'}],
  incoming: [
    {name: 'decline', operation: 'remove', variant: 'secondary'},
    {name: 'accept', operation: 'add', variant: 'primary'},
  ],
  outgoing: [{name: 'cancel', operation: 'remove', variant: 'secondary'}],
  accepted: [{name: 'message', variant: 'secondary'}],
  blocked: [{name: 'unblock', operation: 'unblock', variant: 'secondary'}],
};

/** The next step with `member`. `isWide` fills the row. */
export function FriendshipActions({member, isWide = false}) {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const memberId = member.id;
  const friendshipState = useSelector(state =>
    selectFriendshipState(state, memberId),
  );
  const isBusy = useSelector(state => selectIsFriendshipBusy(state, memberId));

  function runOperation(operation) {
    if (operation) {
      requireSignIn(() => dispatch(changeFriendship({memberId, operation})), {
        title: t('friends.guestTitle'),
      });
    } else {
      navigation.navigate(ROUTES.CHAT, {memberId});
    }
  }

  return (
    <View style={styles.row}>
      {BUTTONS_BY_STATE[friendshipState].map(({name, operation, variant}) => (
        <Button
          key={name}
          isSmall
          variant={variant}
          isDisabled={isBusy}
          label={t(`friends.actions.${name}`)}
          accessibilityLabel={`${t(`friends.actions.${name}`)}: ${member.displayName}`}
          onPress={() => runOperation(operation)}
          style={isWide && styles.wide}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  wide: {minWidth: '45%', flexGrow: 1, flexShrink: 1},
});
