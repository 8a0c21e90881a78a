import {StyleSheet, View} from 'react-native';

import {useSpeakerText} from '../../Hooks/useSpeakerText';
import {useTheme} from '../../Hooks/useTheme';
import {isSentence} from '../../Services/Language/translation';
import {MIN_TARGET_SIZE, RADII, SCREEN_MARGIN} from '../../Theme/layout';
import {Icon} from '../Common/Icon';
import {IconButton} from '../Common/IconButton';
import {Text} from '../Common/Text';
import {Touchable} from '../Common/Touchable';

const MAIN_BUTTON_SIZE = 64;

/** Type, speak and replay. Without a recogniser, typing is the main button. */
export function PaneControls({conversation, language, isFar}) {
  const t = useSpeakerText(language);
  const {colors} = useTheme();
  const {recognizer, translation, voice} = conversation;
  const canListen = recognizer.availability === 'available';
  const isListening = recognizer.session?.language === language;
  const canReplay =
    translation !== null &&
    isSentence(translation) &&
    voice.canSpeak(translation.targetLanguage) &&
    !recognizer.session;
  const sideVariant = isFar ? 'header' : 'subtle';
  const typeAction = {
    icon: 'mdi:keyboard-outline',
    label: t('conversation.type'),
    onPress: () => conversation.startDraft(language),
  };
  const speakAction = isListening
    ? {
        icon: 'stop',
        label: t('conversation.finish'),
        onPress: recognizer.finish,
      }
    : {
        icon: 'mic-outline',
        label: t('conversation.speak'),
        onPress: () => conversation.listen(language),
      };
  const mainAction = canListen ? speakAction : typeAction;
  const isWaiting = recognizer.session !== null && !isListening;

  return (
    <View style={styles.row}>
      <View style={styles.side}>
        {canListen && <IconButton variant={sideVariant} {...typeAction} />}
      </View>
      <View style={isWaiting && styles.waiting}>
        <Touchable
          aria-label={mainAction.label}
          disabled={isWaiting}
          onPress={mainAction.onPress}
          style={styles.main}>
          <View
            style={[
              styles.disc,
              {
                backgroundColor:
                  isFar && !isListening ? colors.onHeader : colors.accent,
              },
            ]}>
            <Icon name={mainAction.icon} size={28} color="onAccent" />
          </View>
          <Text variant="label" color={isFar ? 'onHeader' : 'textPrimary'}>
            {mainAction.label}
          </Text>
        </Touchable>
      </View>
      <View style={styles.side}>
        {canReplay && (
          <IconButton
            variant={sideVariant}
            icon="volume-high-outline"
            label={t('conversation.replay')}
            onPress={conversation.replay}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SCREEN_MARGIN,
  },
  side: {
    width: MIN_TARGET_SIZE,
    height: MAIN_BUTTON_SIZE,
    justifyContent: 'center',
  },
  main: {alignItems: 'center', gap: 2},
  waiting: {opacity: 0.4},
  disc: {
    width: MAIN_BUTTON_SIZE,
    height: MAIN_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
