import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';

import {BackButton} from '../../Components/Common/BackButton';
import {Card, Divider, RowGroup} from '../../Components/Common/Card';
import {HeaderGradient} from '../../Components/Common/HeaderGradient';
import {Screen, ScreenScroll} from '../../Components/Common/Screen';
import {Text} from '../../Components/Common/Text';
import {TextField} from '../../Components/Common/TextField';
import {ListenButtons} from '../../Components/Language/ListenButtons';
import {MissingVoiceNotice} from '../../Components/Language/MissingVoiceNotice';
import {PhraseDisplay} from '../../Components/Language/PhraseDisplay';
import {useLocale} from '../../Hooks/useLocale';
import {useVoice} from '../../Hooks/useVoice';
import {selectPhrasebook} from '../../Reducers/phrasebookSlice';
import {selectSpeechSettings} from '../../Reducers/speechSettingsSlice';
import {
  MAX_NUMBER_LENGTH,
  isValidNumber,
  listPhrases,
  renderPhrase,
  translatePhrase,
} from '../../Services/Language/phrases';
import {findUnfilledPhrase} from '../../Services/Language/translation';
import {SCREEN_MARGIN, SPACING} from '../../Theme/layout';

/** Route params: `translation`. */
export function PhraseCardScreen({route: {params}}) {
  const {t} = useLocale();
  const insets = useSafeAreaInsets();
  const phrasebook = useSelector(selectPhrasebook);
  const {speaker} = useSelector(selectSpeechSettings);
  const voice = useVoice();
  const [number, setNumber] = useState('');
  const {sourceLanguage, targetLanguage, phraseId, translationSource} =
    params.translation;
  const unfilledPhrase = findUnfilledPhrase(phrasebook, params.translation);
  const hasNumber = isValidNumber(number);
  const {text, romanised, sourceText} =
    unfilledPhrase && hasNumber
      ? translatePhrase(unfilledPhrase, {
          sourceLanguage,
          targetLanguage,
          speaker,
          number,
        })
      : params.translation;
  const [phrase] = listPhrases(phrasebook, [phraseId]);
  const replies = listPhrases(phrasebook, phrase?.replyIds ?? []).map(
    reply => renderPhrase(reply).texts,
  );

  return (
    <Screen>
      <HeaderGradient />
      <View style={[styles.header, {paddingTop: insets.top + SPACING.sm}]}>
        <BackButton isModal />
        <Text variant="title" color="onHeader" role="heading">
          {t('phrasebook.cardTitle')}
        </Text>
      </View>
      <ScreenScroll
        contentContainerStyle={{paddingBottom: insets.bottom + SPACING.lg}}>
        {unfilledPhrase && (
          <Card style={styles.number}>
            <TextField
              label={t('phrasebook.number')}
              value={number}
              onChangeText={setNumber}
              inputMode="decimal"
              maxLength={MAX_NUMBER_LENGTH}
              error={
                number !== '' && !hasNumber ? t('phrasebook.numberError') : null
              }
            />
          </Card>
        )}
        <PhraseDisplay text={text} romanised={romanised} style={styles.display}>
          <Divider />
          <View>
            <Text variant="caption" color="textSecondary" align="center">
              {translationSource === 'phrasebook'
                ? t('phrasebook.meaning')
                : t(`translator.sources.${translationSource}`)}
            </Text>
            <Text variant="subheading" align="center">
              {sourceText}
            </Text>
          </View>
          {voice.canSpeak(targetLanguage) && (!unfilledPhrase || hasNumber) && (
            <ListenButtons
              text={text}
              language={targetLanguage}
              voice={voice}
            />
          )}
        </PhraseDisplay>
        <MissingVoiceNotice voice={voice} language={targetLanguage} />
        {replies.length > 0 && (
          <Text variant="label" color="onHeader">
            {t('phrasebook.replies')}
          </Text>
        )}
        <RowGroup>
          {replies.map(texts => (
            <View key={texts.en} style={styles.reply}>
              <Text variant="heading">{texts[targetLanguage]}</Text>
              <Text color="textSecondary">{texts[sourceLanguage]}</Text>
            </View>
          ))}
        </RowGroup>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
  },
  number: {padding: SPACING.lg},
  display: {flexGrow: 1},
  reply: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm},
});
