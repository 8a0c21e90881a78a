import {StyleSheet} from 'react-native';

import {useLocale} from '../../Hooks/useLocale';
import {SPACING} from '../../Theme/layout';
import {ActionBar} from '../Common/ActionBar';
import {Divider} from '../Common/Card';
import {Notice} from '../Common/Notice';
import {ScreenScroll} from '../Common/Screen';
import {Text} from '../Common/Text';
import {MissingVoiceNotice} from '../Language/MissingVoiceNotice';
import {PhraseDisplay} from '../Language/PhraseDisplay';
import {CardAudio} from './CardAudio';
import {StepProgress} from './StepProgress';

export function LessonCards({
  cards,
  cardIndex,
  note,
  voice,
  onChangeIndex,
  onStartQuiz,
}) {
  const {t} = useLocale();
  const card = cards[cardIndex];
  const position = cardIndex + 1;

  return (
    <>
      <ScreenScroll contentContainerStyle={styles.content}>
        <StepProgress
          label={t('lessons.cardPosition', {position, total: cards.length})}
          progress={position / cards.length}
        />
        <PhraseDisplay
          text={card.text}
          romanised={card.romanised}
          style={styles.card}>
          <Divider />
          <Text variant="heading" align="center">
            {card.meaning}
          </Text>
          <CardAudio card={card} voice={voice} />
        </PhraseDisplay>
        <MissingVoiceNotice voice={voice} language="th" />
        {Boolean(note) && (
          <Notice
            tone="info"
            icon="bulb-outline"
            title={t('lessons.tip')}
            message={note}
          />
        )}
      </ScreenScroll>
      <ActionBar
        secondaryAction={{
          label: t('lessons.previous'),
          isDisabled: cardIndex === 0,
          onPress: () => onChangeIndex(cardIndex - 1),
        }}
        primaryAction={
          position < cards.length
            ? {
                label: t('lessons.next'),
                onPress: () => onChangeIndex(cardIndex + 1),
              }
            : {label: t('lessons.startQuiz'), onPress: onStartQuiz}
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: SPACING.lg},
  card: {flexGrow: 1},
});
