import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {useLanguagePair} from '../../Hooks/useLanguagePair';
import {useLocale} from '../../Hooks/useLocale';
import {usePhraseSearch} from '../../Hooks/usePhraseSearch';
import {useVoice} from '../../Hooks/useVoice';
import {selectPhrasebook} from '../../Reducers/phrasebookSlice';
import {selectSpeechSettings} from '../../Reducers/speechSettingsSlice';
import {translatePhrase} from '../../Services/Language/phrases';
import {SPACING} from '../../Theme/layout';
import {Chip, ChipRow} from '../Common/Chip';
import {ScreenList} from '../Common/ScreenList';
import {StateView} from '../Common/StateView';
import {MissingVoiceNotice} from './MissingVoiceNotice';
import {PhraseRow} from './PhraseRow';

const TOPIC_ICONS = {
  basics: 'hand-left-outline',
  food: 'restaurant-outline',
  diet: 'leaf-outline',
  shopping: 'bag-handle-outline',
  transport: 'car-outline',
  directions: 'compass-outline',
  hotel: 'bed-outline',
  beach: 'umbrella-outline',
  money: 'cash-outline',
  health: 'medical-outline',
  emergency: 'medkit-outline',
  smalltalk: 'chatbubbles-outline',
  numbers: 'calculator-outline',
  time: 'time-outline',
  tones: 'musical-notes-outline',
  words: 'text-outline',
};

/** The phrases that match `query`, or those of one topic when it is empty. */
export function PhraseBrowser({query, onClearQuery}) {
  const {t} = useLocale();
  const phrasebook = useSelector(selectPhrasebook);
  const {speaker} = useSelector(selectSpeechSettings);
  const {sourceLanguage, targetLanguage} = useLanguagePair();
  const voice = useVoice();
  const [topic, setTopic] = useState('basics');
  const results = usePhraseSearch(phrasebook, query);
  const isSearching = query.trim() !== '';
  const phrases = isSearching
    ? results
    : phrasebook.phrases.filter(
        phrase => phrase.topic === topic && !phrase.isExpanded,
      );

  return (
    <>
      {!isSearching && (
        <View style={styles.topics}>
          <ChipRow>
            {Object.entries(TOPIC_ICONS).map(([name, icon]) => (
              <Chip
                key={name}
                role="radio"
                label={t(`phrasebook.topics.${name}`)}
                icon={icon}
                iconColor="primary"
                isSelected={name === topic}
                onPress={() => setTopic(name)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <ScreenList
        data={phrases}
        scrollResetKey={`${topic}:${query}`}
        keyExtractor={phrase => phrase.id}
        renderItem={({item}) => (
          <PhraseRow
            translation={translatePhrase(item, {
              sourceLanguage,
              targetLanguage,
              speaker,
            })}
            isReply={item.isReply && targetLanguage === 'th'}
            voice={voice}
          />
        )}
        ListHeaderComponent={
          <MissingVoiceNotice
            voice={voice}
            language={targetLanguage}
            style={styles.notice}
          />
        }
        ListEmptyComponent={
          isSearching && results ? (
            <StateView
              illustration={{scene: 'night_market', palette: 'dusk'}}
              icon="search-outline"
              title={t('phrasebook.noResults')}
              message={t('phrasebook.noResultsHint')}
              action={{
                label: t('phrasebook.showTopics'),
                onPress: onClearQuery,
              }}
            />
          ) : null
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  topics: {paddingTop: SPACING.md, paddingBottom: SPACING.xs},
  notice: {marginBottom: SPACING.md},
});
