import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {useLocale} from '../../Hooks/useLocale';
import {useTheme} from '../../Hooks/useTheme';
import {buildQuiz} from '../../Services/Language/lessons';
import {TONES} from '../../Theme/colors';
import {SPACING} from '../../Theme/layout';
import {ActionBar} from '../Common/ActionBar';
import {Card} from '../Common/Card';
import {Icon} from '../Common/Icon';
import {ScreenScroll} from '../Common/Screen';
import {Text} from '../Common/Text';
import {PhraseDisplay} from '../Language/PhraseDisplay';
import {CardAudio} from './CardAudio';
import {StepProgress} from './StepProgress';

const MARKS = {
  correct: {icon: 'checkmark-circle', ...TONES.success},
  incorrect: {icon: 'close-circle', ...TONES.danger},
  none: {
    icon: 'ellipse-outline',
    color: 'borderStrong',
    backgroundColor: 'surface',
  },
};

function QuizOption({label, mark, isChosen, isLocked, onPress}) {
  const {colors} = useTheme();
  const {icon, color, backgroundColor} = MARKS[mark];

  return (
    <Card
      role="radio"
      aria-label={label}
      aria-checked={isChosen}
      disabled={isLocked}
      onPress={onPress}
      style={[styles.option, {backgroundColor: colors[backgroundColor]}]}>
      <Text variant="subheading" style={styles.label}>
        {label}
      </Text>
      <Icon name={icon} size={24} color={color} />
    </Card>
  );
}

/** Asks the meaning of each card once, and calls `onFinish` with the number of correct answers. */
export function LessonQuiz({cards, voice, onFinish}) {
  const {t} = useLocale();
  const [questions] = useState(() => buildQuiz(cards));
  const [questionIndex, setQuestionIndex] = useState(0);
  const [answers, setAnswers] = useState([]);
  const {card, options} = questions[questionIndex];
  const answer = answers[questionIndex];
  const isAnswered = answer !== undefined;
  const position = questionIndex + 1;
  const score = answers.filter(
    (item, index) => item === questions[index].card.meaning,
  ).length;

  function getMark(option) {
    if (isAnswered && option === card.meaning) {
      return 'correct';
    }
    return option === answer ? 'incorrect' : 'none';
  }

  function getPrompt() {
    if (!isAnswered) {
      return t('lessons.question');
    }
    return answer === card.meaning
      ? t('lessons.correct')
      : t('lessons.incorrect', {meaning: card.meaning});
  }

  const nextAction =
    position < questions.length
      ? {label: t('lessons.next'), onPress: () => setQuestionIndex(position)}
      : {label: t('lessons.seeScore'), onPress: () => onFinish(score)};

  return (
    <>
      <ScreenScroll key={questionIndex} contentContainerStyle={styles.content}>
        <StepProgress
          label={t('lessons.questionPosition', {
            position,
            total: questions.length,
          })}
          progress={answers.length / questions.length}
        />
        <PhraseDisplay isCompact text={card.text} romanised={card.romanised}>
          <CardAudio card={card} voice={voice} />
        </PhraseDisplay>
        <Text variant="subheading" aria-live="polite">
          {getPrompt()}
        </Text>
        {options.map(option => (
          <QuizOption
            key={option}
            label={option}
            mark={getMark(option)}
            isChosen={option === answer}
            isLocked={isAnswered}
            onPress={() => setAnswers([...answers, option])}
          />
        ))}
      </ScreenScroll>
      <ActionBar primaryAction={{...nextAction, isDisabled: !isAnswered}} />
    </>
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.md, paddingBottom: SPACING.lg},
  option: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  label: {flex: 1},
});
