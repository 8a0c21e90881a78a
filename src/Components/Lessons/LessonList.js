import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {useLocale} from '../../Hooks/useLocale';
import {useTheme} from '../../Hooks/useTheme';
import {selectLessonProgress} from '../../Reducers/lessonProgressSlice';
import {selectPhrasebook} from '../../Reducers/phrasebookSlice';
import {getLessonTexts, isLessonPassed} from '../../Services/Language/lessons';
import {ROUTES} from '../../Services/routeNames';
import {TONES} from '../../Theme/colors';
import {RADII, SPACING} from '../../Theme/layout';
import {Badge} from '../Common/Badge';
import {Card} from '../Common/Card';
import {Icon} from '../Common/Icon';
import {ScreenScroll} from '../Common/Screen';
import {Text} from '../Common/Text';
import {PolitenessPrompt} from '../Language/PolitenessPrompt';
import {StepProgress} from './StepProgress';

function LessonRow({lesson, number, progress, isNext}) {
  const {t, language} = useLocale();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const total = lesson.phrases.length;
  const isPassed = isLessonPassed(lesson, progress);
  const {color, backgroundColor} = isPassed ? TONES.success : TONES.info;

  function describeProgress() {
    if (progress?.bestScore !== undefined) {
      return t('lessons.best', {score: progress.bestScore, total});
    }
    return progress?.cardIndex > 0
      ? t('lessons.cardPosition', {position: progress.cardIndex + 1, total})
      : t('lessons.cardCount', {count: total});
  }
  const texts = getLessonTexts(lesson, language);

  return (
    <Card
      aria-label={`${texts.title}, ${describeProgress()}`}
      onPress={() => navigation.navigate(ROUTES.LESSON, {lessonId: lesson.id})}
      style={styles.row}>
      <View style={[styles.number, {backgroundColor: colors[backgroundColor]}]}>
        {isPassed ? (
          <Icon name="checkmark" size={24} color={color} />
        ) : (
          <Text variant="heading" color={color}>
            {number}
          </Text>
        )}
      </View>
      <View style={styles.texts}>
        <Text variant="subheading">{texts.title}</Text>
        <Text variant="caption" color="textSecondary">
          {texts.summary}
        </Text>
        <View style={styles.badges}>
          {isNext && <Badge tone="warning" label={t('lessons.upNext')} />}
          <Badge
            tone={isPassed ? 'success' : 'neutral'}
            label={describeProgress()}
          />
        </View>
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Card>
  );
}

export function LessonList() {
  const {t} = useLocale();
  const {lessons} = useSelector(selectPhrasebook);
  const progressById = useSelector(selectLessonProgress);
  const remainingLessons = lessons.filter(
    lesson => !isLessonPassed(lesson, progressById[lesson.id]),
  );
  const passedCount = lessons.length - remainingLessons.length;

  return (
    <ScreenScroll contentContainerStyle={styles.list}>
      <StepProgress
        label={t('lessons.passedCount', {
          passed: passedCount,
          total: lessons.length,
        })}
        progress={passedCount / Math.max(lessons.length, 1)}
      />
      <PolitenessPrompt />
      {lessons.map((lesson, index) => (
        <LessonRow
          key={lesson.id}
          lesson={lesson}
          number={index + 1}
          progress={progressById[lesson.id]}
          isNext={lesson === remainingLessons[0]}
        />
      ))}
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  list: {gap: SPACING.md},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  number: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  texts: {flex: 1},
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
    marginTop: SPACING.xs,
  },
});
