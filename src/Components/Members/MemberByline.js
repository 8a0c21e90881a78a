import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {selectNowMs} from '../../Reducers/deviceSlice';
import {joinDetails} from '../../Services/formatting';
import {formatRelativeTime} from '../../Services/relativeTime';
import {ROUTES} from '../../Services/routeNames';
import {MIN_TARGET_SIZE, SPACING} from '../../Theme/layout';
import {Avatar} from '../Common/Avatar';
import {Text} from '../Common/Text';
import {Touchable} from '../Common/Touchable';

/** The author of a post, which opens that member's profile. `createdAt` is optional. */
export function MemberByline({member, createdAt, trailing}) {
  const locale = useLocale();
  const navigation = useNavigation();
  const nowMs = useSelector(selectNowMs);
  const details = joinDetails(
    locale.t(`roles.${member.role}`),
    createdAt && formatRelativeTime(createdAt, nowMs, locale),
  );

  return (
    <View style={styles.row}>
      <Touchable
        onPress={() => navigation.navigate(ROUTES.MEMBER, {member})}
        style={styles.member}>
        <Avatar name={member.displayName} source={member.avatarUrl} size={36} />
        <View style={styles.texts}>
          <Text variant="label" numberOfLines={2}>
            {member.displayName}
          </Text>
          <Text variant="caption" color="textSecondary">
            {details}
          </Text>
        </View>
      </Touchable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  member: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  texts: {flex: 1},
});
