import {StyleSheet, View} from 'react-native';

import {useLocale} from '../../Hooks/useLocale';
import {SPACING} from '../../Theme/layout';
import {Button} from '../Common/Button';

/** Plays a text at normal speed through `onListen`, or slowly with the system voice. */
export function ListenButtons({
  text,
  language,
  voice,
  onListen = () => voice.speak(text, language),
}) {
  const {t} = useLocale();

  return (
    <View style={styles.row}>
      <Button
        isSmall
        variant="accent"
        icon="volume-high-outline"
        label={t('speech.listen')}
        onPress={onListen}
      />
      {voice.canSpeak(language) && (
        <Button
          isSmall
          variant="secondary"
          icon="mdi:tortoise"
          label={t('speech.slow')}
          onPress={() => voice.speak(text, language, {isSlow: true})}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
