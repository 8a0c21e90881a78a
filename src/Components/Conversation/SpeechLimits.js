import {StyleSheet, View} from 'react-native';

import {useAdapters} from '../../Hooks/useAdapters';
import {useLocale} from '../../Hooks/useLocale';
import {SPACING} from '../../Theme/layout';
import {Button} from '../Common/Button';
import {Icon} from '../Common/Icon';
import {Text} from '../Common/Text';

function LimitLine({icon, text, children}) {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={18} color="accentText" />
      <Text variant="caption" color="accentText" style={styles.text}>
        {text}
      </Text>
      {children}
    </View>
  );
}

/** Says why the phone does not listen, or does not speak one of `languages`. */
export function SpeechLimits({conversation: {recognizer, voice}, languages}) {
  const {t} = useLocale();
  const {permissions} = useAdapters();

  return (
    <View>
      {recognizer.availability === 'denied' && (
        <LimitLine icon="mic-off-outline" text={t('speech.denied')}>
          <Button
            isSmall
            variant="link"
            label={t('speech.settings')}
            onPress={permissions.openSettings}
            style={styles.action}
          />
        </LimitLine>
      )}
      {recognizer.availability === 'unavailable' && (
        <LimitLine icon="mic-off-outline" text={t('speech.unavailable')} />
      )}
      {languages.filter(voice.isMissing).map(language => (
        <LimitLine
          key={language}
          icon="volume-mute-outline"
          text={t('speech.noVoice', {
            language: t(`speech.languages.${language}`),
          })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  text: {flex: 1},
  action: {paddingHorizontal: 0},
});
