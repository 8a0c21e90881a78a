import {useLocale} from '../../Hooks/useLocale';
import {getPassScore} from '../../Services/Language/lessons';
import {ActionBar} from '../Common/ActionBar';
import {ScreenScroll} from '../Common/Screen';
import {StateView} from '../Common/StateView';

export function QuizResult({score, total, onReview, onDone}) {
  const {t} = useLocale();
  const passScore = getPassScore(total);
  const isPassed = score >= passScore;
  const reviewAction = {label: t('lessons.review'), onPress: onReview};
  const doneAction = {label: t('lessons.done'), onPress: onDone};

  return (
    <>
      <ScreenScroll>
        <StateView
          illustration={{
            scene: 'temple',
            palette: isPassed ? 'morning' : 'dusk',
          }}
          icon={isPassed ? 'trophy-outline' : 'refresh'}
          tone={isPassed ? 'success' : 'warning'}
          title={t('lessons.score', {score, total})}
          message={
            isPassed
              ? t('lessons.passed')
              : t('lessons.notPassed', {score: passScore})
          }
        />
      </ScreenScroll>
      <ActionBar
        primaryAction={isPassed ? doneAction : reviewAction}
        secondaryAction={isPassed ? reviewAction : doneAction}
      />
    </>
  );
}
