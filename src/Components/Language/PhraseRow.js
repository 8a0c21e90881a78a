import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {useLocale} from '../../Hooks/useLocale';
import {selectPhrasebook} from '../../Reducers/phrasebookSlice';
import {findUnfilledPhrase} from '../../Services/Language/translation';
import {ROUTES} from '../../Services/routeNames';
import {SPACING} from '../../Theme/layout';
import {Badge} from '../Common/Badge';
import {Card} from '../Common/Card';
import {IconButton} from '../Common/IconButton';
import {Text} from '../Common/Text';
import {Touchable} from '../Common/Touchable';

/** A translation under its own meaning. A press opens the full-screen card. */
export function PhraseRow({translation, isReply = false, voice}) {
  const {t} = useLocale();
  const navigation = useNavigation();
  const phrasebook = useSelector(selectPhrasebook);
  const {sourceText, text, romanised, targetLanguage} = translation;
  const canSpeak =
    voice.canSpeak(targetLanguage) &&
    !findUnfilledPhrase(phrasebook, translation);

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate(ROUTES.PHRASE_CARD, {translation})}
        style={styles.texts}>
        <Text variant="label">{sourceText}</Text>
        <Text variant="heading" color="primary">
          {text}
        </Text>
        {Boolean(romanised) && (
          <Text variant="caption" color="textSecondary">
            {romanised}
          </Text>
        )}
        {isReply && (
          <Badge
            icon="ear-outline"
            label={t('phrasebook.reply')}
            style={styles.badge}
          />
        )}
      </Touchable>
      {canSpeak && (
        <IconButton
          icon="volume-high-outline"
          label={t('speech.speakPhrase', {text: sourceText})}
          onPress={() => voice.speak(text, targetLanguage)}
          style={styles.speak}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center'},
  texts: {flex: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
  badge: {alignSelf: 'flex-start', marginTop: SPACING.xs},
  speak: {marginRight: SPACING.md},
});
