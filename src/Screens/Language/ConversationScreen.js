import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {HeaderGradient} from '../../Components/Common/HeaderGradient';
import {Screen} from '../../Components/Common/Screen';
import {ConversationBar} from '../../Components/Conversation/ConversationBar';
import {ConversationPane} from '../../Components/Conversation/ConversationPane';
import {DraftSheet} from '../../Components/Conversation/DraftSheet';
import {SpeechLimits} from '../../Components/Conversation/SpeechLimits';
import {useAdapters} from '../../Hooks/useAdapters';
import {useConversation} from '../../Hooks/useConversation';
import {useLanguagePair} from '../../Hooks/useLanguagePair';
import {SPACING} from '../../Theme/layout';

export function ConversationScreen() {
  const insets = useSafeAreaInsets();
  const {keepAwake} = useAdapters();
  const pair = useLanguagePair();
  const conversation = useConversation(pair);
  const [isRotated, setIsRotated] = useState(true);
  const languages = [pair.sourceLanguage, pair.targetLanguage];

  useEffect(() => keepAwake.acquire(), [keepAwake]);

  return (
    <Screen>
      <View style={styles.half}>
        <HeaderGradient />
        <ConversationPane
          isFar
          conversation={conversation}
          language={pair.targetLanguage}
          style={[
            {marginTop: insets.top + SPACING.sm},
            isRotated ? styles.rotated : styles.upright,
          ]}
        />
      </View>
      <ConversationBar pair={pair} onRotate={() => setIsRotated(!isRotated)} />
      <View style={styles.half}>
        <ConversationPane
          conversation={conversation}
          language={pair.sourceLanguage}
          style={{marginBottom: Math.max(insets.bottom, SPACING.md)}}>
          <SpeechLimits conversation={conversation} languages={languages} />
        </ConversationPane>
      </View>
      {languages.map(language => (
        <DraftSheet
          key={language}
          language={language}
          draft={conversation.draft}
          onSend={conversation.sendDraft}
          onClose={conversation.discardDraft}
        />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  half: {flex: 1},
  rotated: {transform: [{rotate: '180deg'}]},
  upright: {paddingTop: 0, paddingBottom: SPACING.xxxl},
});
