import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import {useKeyboardHeight} from '../../Hooks/useKeyboardHeight';
import {useLocale} from '../../Hooks/useLocale';
import {useTheme} from '../../Hooks/useTheme';
import {saveDraft, selectDraft} from '../../Reducers/chatsSlice';
import {sendMessage, sendPhoto} from '../../Reducers/outboxSlice';
import {MAX_MESSAGE_LENGTH} from '../../Services/messages';
import {MIN_TARGET_SIZE, SPACING} from '../../Theme/layout';
import {getInputFont} from '../../Theme/typography';
import {IconButton} from '../Common/IconButton';
import {Text} from '../Common/Text';
import {SharePlaceSheet} from './SharePlaceSheet';

function MessageInput({chatId}) {
  const {t, language} = useLocale();
  const {colors} = useTheme();
  const dispatch = useDispatch();
  const text = useSelector(state => selectDraft(state, chatId));
  const [isPlaceSheetVisible, setIsPlaceSheetVisible] = useState(false);
  const body = text.trim();

  function sendText() {
    dispatch(sendMessage({chatId, body}));
    dispatch(saveDraft({chatId, text: ''}));
  }

  return (
    <>
      <IconButton
        icon="image-outline"
        label={t('chats.sendPhoto')}
        onPress={() => dispatch(sendPhoto(chatId))}
      />
      <TextInput
        multiline
        rows={text.length > 0 ? undefined : 1}
        aria-label={t('chats.message')}
        placeholder={t('chats.message')}
        placeholderTextColor={colors.textSecondary}
        maxLength={MAX_MESSAGE_LENGTH}
        value={text}
        onChangeText={value => dispatch(saveDraft({chatId, text: value}))}
        style={[
          styles.input,
          getInputFont(language),
          {color: colors.textPrimary, borderColor: colors.borderStrong},
        ]}
      />
      {body === '' ? (
        <IconButton
          icon="location-outline"
          label={t('chats.sharePlace')}
          onPress={() => setIsPlaceSheetVisible(true)}
        />
      ) : (
        <IconButton
          variant="primary"
          icon="arrow-up"
          label={t('chats.send')}
          onPress={sendText}
        />
      )}
      <SharePlaceSheet
        isVisible={isPlaceSheetVisible}
        onSelect={placeId => dispatch(sendMessage({chatId, placeId}))}
        onClose={() => setIsPlaceSheetVisible(false)}
      />
    </>
  );
}

export function Composer({chat}) {
  const {t} = useLocale();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useKeyboardHeight() > 0 ? 0 : insets.bottom;

  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: Math.max(bottomInset, SPACING.md),
        },
      ]}>
      {chat.canSend ? (
        <MessageInput chatId={chat.id} />
      ) : (
        <Text color="textSecondary" align="center" style={styles.notice}>
          {t('chats.friendsOnly')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    maxHeight: 132,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: MIN_TARGET_SIZE / 2,
  },
  notice: {flex: 1},
});
