import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Avatar} from '../../Components/Common/Avatar';
import {Badge} from '../../Components/Common/Badge';
import {Button} from '../../Components/Common/Button';
import {RowGroup} from '../../Components/Common/Card';
import {ConfirmSheet} from '../../Components/Common/ConfirmSheet';
import {ListRow} from '../../Components/Common/ListRow';
import {Screen, ScreenScroll} from '../../Components/Common/Screen';
import {ScreenHeader} from '../../Components/Common/ScreenHeader';
import {Text} from '../../Components/Common/Text';
import {FriendshipActions} from '../../Components/Friends/FriendshipActions';
import {ReportSheet} from '../../Components/Members/ReportSheet';
import {useLocale} from '../../Hooks/useLocale';
import {useRequireSignIn} from '../../Hooks/useRequireSignIn';
import {changeFriendship} from '../../Reducers/friendRequestsSlice';
import {selectFriendshipState} from '../../Reducers/friendsSlice';
import {selectProfile} from '../../Reducers/profileSlice';
import {ROUTES} from '../../Services/routeNames';
import {SPACING} from '../../Theme/layout';

const CONFIRMED_OPERATIONS = ['remove', 'block'];

function SafetyActions({member, friendshipState}) {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const requireSignIn = useRequireSignIn();
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);

  return (
    <>
      <RowGroup>
        {friendshipState === 'accepted' && (
          <ListRow
            icon="person-remove-outline"
            title={t('friends.remove.action')}
            onPress={() => setSheetName('remove')}
          />
        )}
        <ListRow
          icon="flag-outline"
          title={t('friends.report')}
          onPress={() => setSheetName('report')}
        />
        {friendshipState !== 'blocked' && (
          <ListRow
            isDestructive
            icon="ban-outline"
            title={t('friends.block.action')}
            onPress={() => requireSignIn(() => setSheetName('block'))}
          />
        )}
      </RowGroup>
      {CONFIRMED_OPERATIONS.map(operation => (
        <ConfirmSheet
          key={operation}
          isVisible={sheetName === operation}
          title={t(`friends.${operation}.title`, {name: member.displayName})}
          message={t(`friends.${operation}.message`)}
          confirmLabel={t(`friends.${operation}.action`)}
          onConfirm={() =>
            dispatch(changeFriendship({memberId: member.id, operation}))
          }
          onClose={closeSheet}
        />
      ))}
      <ReportSheet
        isVisible={sheetName === 'report'}
        target={{targetType: 'profile', targetId: member.id}}
        onClose={closeSheet}
      />
    </>
  );
}

/** Route params: `member`. */
export function MemberScreen({navigation, route}) {
  const {t} = useLocale();
  const {member} = route.params;
  const isSelf = useSelector(selectProfile)?.id === member.id;
  const friendshipState = useSelector(state =>
    selectFriendshipState(state, member.id),
  );

  return (
    <Screen>
      <ScreenHeader title={t('friends.profile')} />
      <ScreenScroll>
        <View style={styles.identity}>
          <Avatar
            name={member.displayName}
            source={member.avatarUrl}
            size={104}
          />
          <Text variant="title" role="heading" align="center">
            {member.displayName}
          </Text>
          <Badge tone="info" label={t(`roles.${member.role}`)} />
          <Text color="textSecondary" align="center">
            {t(`friends.states.${isSelf ? 'self' : friendshipState}`)}
          </Text>
        </View>
        {isSelf ? (
          <Button
            variant="secondary"
            label={t('friends.editProfile')}
            onPress={() => navigation.navigate(ROUTES.EDIT_PROFILE)}
          />
        ) : (
          <>
            <FriendshipActions isWide member={member} />
            <SafetyActions member={member} friendshipState={friendshipState} />
          </>
        )}
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: {alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.md},
});
