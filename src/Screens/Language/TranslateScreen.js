import {useEffect, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {RowGroup} from '../../Components/Common/Card';
import {IconTile} from '../../Components/Common/IconTile';
import {ListRow} from '../../Components/Common/ListRow';
import {Screen, ScreenScroll} from '../../Components/Common/Screen';
import {ScreenHeader} from '../../Components/Common/ScreenHeader';
import {Section} from '../../Components/Common/Section';
import {Text} from '../../Components/Common/Text';
import {LanguageBar} from '../../Components/Language/LanguageBar';
import {LanguageSettingsButton} from '../../Components/Language/LanguageSettingsSheet';
import {MissingVoiceNotice} from '../../Components/Language/MissingVoiceNotice';
import {PhraseRow} from '../../Components/Language/PhraseRow';
import {PolitenessPrompt} from '../../Components/Language/PolitenessPrompt';
import {SourceBox} from '../../Components/Language/SourceBox';
import {TranslationBox} from '../../Components/Language/TranslationBox';
import {useLanguagePair} from '../../Hooks/useLanguagePair';
import {useLocale} from '../../Hooks/useLocale';
import {useTranslator} from '../../Hooks/useTranslator';
import {useVoice} from '../../Hooks/useVoice';
import {selectSpeechSettings} from '../../Reducers/speechSettingsSlice';
import {showToast} from '../../Reducers/toastSlice';
import {
  addToTranslationHistory,
  selectTranslationHistory,
  setTranslationHistory,
} from '../../Reducers/translationHistorySlice';
import {isSentence} from '../../Services/Language/translation';
import {ROUTES} from '../../Services/routeNames';
import {SCREEN_MARGIN, SPACING} from '../../Theme/layout';

export function TranslateScreen({navigation}) {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const history = useSelector(selectTranslationHistory);
  const {speaker} = useSelector(selectSpeechSettings);
  const {sourceLanguage, targetLanguage, swap} = useLanguagePair();
  const voice = useVoice();
  const translator = useTranslator(recordTranslation);
  const [text, setText] = useState('');
  const {translation, pendingRequest} = translator;

  // A result in another language or with another particle is out of date.
  const clearTranslation = translator.clear;
  useEffect(
    () => clearTranslation(),
    [clearTranslation, sourceLanguage, targetLanguage, speaker],
  );

  function recordTranslation(result) {
    if (isSentence(result)) {
      dispatch(addToTranslationHistory(result));
    }
  }

  function changeText(value) {
    setText(value);
    translator.clear();
  }

  function submitText() {
    if (text.trim() !== '') {
      Keyboard.dismiss();
      translator.translate(text, {sourceLanguage, targetLanguage});
    }
  }

  function swapLanguages() {
    if (translation && isSentence(translation)) {
      setText(translation.text);
    }
    swap();
  }

  const renderRow = item => (
    <PhraseRow
      key={`${item.sourceText}:${item.text}`}
      translation={item}
      voice={voice}
    />
  );

  function clearHistory() {
    dispatch(setTranslationHistory([]));
    dispatch(
      showToast({
        textKey: 'translator.historyCleared',
        undoAction: setTranslationHistory(history),
      }),
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('translator.title')}
        trailing={<LanguageSettingsButton />}>
        <LanguageBar
          sourceLanguage={sourceLanguage}
          targetLanguage={targetLanguage}
          onSwap={swapLanguages}
        />
      </ScreenHeader>
      <ScreenScroll isFullBleed>
        <View style={styles.inset}>
          <SourceBox
            text={text}
            isBusy={pendingRequest !== null}
            onChangeText={changeText}
            onSubmit={submitText}
          />
          <TranslationBox translation={translation} voice={voice} />
          <MissingVoiceNotice voice={voice} language={targetLanguage} />
        </View>
        {translation?.suggestions.length > 0 && (
          <Section title={t('translator.suggestions')}>
            <Text variant="caption" color="textSecondary">
              {t('translator.suggestionsHint')}
            </Text>
            {translation.suggestions.map(renderRow)}
          </Section>
        )}
        <View style={styles.inset}>
          <RowGroup>
            <ListRow
              leading={<IconTile icon="chatbubbles-outline" />}
              title={t('conversation.title')}
              subtitle={t('conversation.subtitle')}
              onPress={() => navigation.navigate(ROUTES.CONVERSATION)}
            />
            <ListRow
              leading={<IconTile icon="book-outline" color="market" />}
              title={t('phrasebook.title')}
              subtitle={t('phrasebook.subtitle')}
              onPress={() => navigation.navigate(ROUTES.PHRASEBOOK)}
            />
          </RowGroup>
          {targetLanguage === 'th' && <PolitenessPrompt />}
        </View>
        {history.length > 0 && (
          <Section
            title={t('translator.history')}
            actionLabel={t('translator.clearHistory')}
            onAction={clearHistory}>
            {history.map(renderRow)}
          </Section>
        )}
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: {gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN},
});
