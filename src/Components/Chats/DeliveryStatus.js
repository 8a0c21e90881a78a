import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {discardMessage, resendMessage} from '../../Reducers/outboxSlice';
import {SPACING} from '../../Theme/layout';
import {Button} from '../Common/Button';
import {Icon} from '../Common/Icon';
import {Text} from '../Common/Text';
import {FieldError} from '../Common/TextField';

/** A message without a `status` is on the server. */
export function DeliveryStatus({message}) {
  const {t} = useLocale();
  const dispatch = useDispatch();

  if (message.status === 'failed') {
    return (
      <>
        <FieldError
          message={message.failure.message ?? t('chats.status.failed')}
        />
        <View style={styles.row}>
          <Button
            isSmall
            variant="danger"
            label={t('chats.discard')}
            onPress={() => dispatch(discardMessage(message))}
          />
          <Button
            isSmall
            variant="secondary"
            label={t('chats.resend')}
            onPress={() => dispatch(resendMessage(message))}
          />
        </View>
      </>
    );
  }
  return (
    <View style={styles.row}>
      <Icon
        name={message.status ? 'time-outline' : 'checkmark'}
        size={14}
        color="textSecondary"
      />
      <Text variant="caption" color="textSecondary">
        {t(`chats.status.${message.status ?? 'sent'}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
});
