import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {discardMessage, resendMessage} from '../../Reducers/outboxSlice';
import {SPACING} from '../../Theme/layout';
import {Button} from '../Common/Button';
import {ConfirmSheet} from '../Common/ConfirmSheet';
import {Icon} from '../Common/Icon';
import {Text} from '../Common/Text';
import {FieldError} from '../Common/TextField';

function FailedStatus({message}) {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const [isConfirmVisible, setIsConfirmVisible] = useState(false);

  return (
    <>
      <FieldError
        message={message.failure.message ?? t('chats.status.failed')}
      />
      <View style={styles.actions}>
        <Button
          isSmall
          variant="danger"
          label={t('chats.discard')}
          onPress={() => setIsConfirmVisible(true)}
        />
        <Button
          isSmall
          variant="secondary"
          label={t('chats.resend')}
          onPress={() => dispatch(resendMessage(message))}
        />
      </View>
      <ConfirmSheet
        isVisible={isConfirmVisible}
        title={t('chats.discardTitle')}
        message={t('posts.deleteMessage')}
        confirmLabel={t('posts.confirmDelete')}
        onConfirm={() => dispatch(discardMessage(message))}
        onClose={() => setIsConfirmVisible(false)}
      />
    </>
  );
}

/** A message without a `status` is on the server. */
export function DeliveryStatus({message}) {
  const {t} = useLocale();

  if (message.status === 'failed') {
    return <FailedStatus message={message} />;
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
  actions: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
});
