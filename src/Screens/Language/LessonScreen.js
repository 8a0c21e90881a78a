import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {Screen} from '../../Components/Common/Screen';
import {ScreenHeader} from '../../Components/Common/ScreenHeader';
import {NotFoundScreen} from '../../Components/Detail/NotFoundScreen';
import {LessonCards} from '../../Components/Lessons/LessonCards';
import {LessonQuiz} from '../../Components/Lessons/LessonQuiz';
import {QuizResult} from '../../Components/Lessons/QuizResult';
import {useLocale} from '../../Hooks/useLocale';
import {useVoice} from '../../Hooks/useVoice';
import {
  recordQuizScore,
  selectLessonProgress,
  setLessonCardIndex,
} from '../../Reducers/lessonProgressSlice';
import {selectPhrasebook} from '../../Reducers/phrasebookSlice';
import {selectSpeechSettings} from '../../Reducers/speechSettingsSlice';
import {getLessonTexts, listLessonCards} from '../../Services/Language/lessons';

/** Route params: `lessonId`. */
export function LessonScreen({navigation, route}) {
  const {lessonId} = route.params;
  const {language} = useLocale();
  const dispatch = useDispatch();
  const phrasebook = useSelector(selectPhrasebook);
  const progress = useSelector(selectLessonProgress)[lessonId];
  const {foreignLanguage, speaker} = useSelector(selectSpeechSettings);
  const voice = useVoice();
  const [stage, setStage] = useState({name: 'cards'});
  const lesson = phrasebook.lessons.find(({id}) => id === lessonId);

  if (!lesson) {
    return <NotFoundScreen />;
  }
  const cards = listLessonCards(phrasebook, lesson, {
    language: foreignLanguage,
    speaker,
  });

  function finishQuiz(score) {
    dispatch(recordQuizScore({lessonId, score}));
    setStage({name: 'result', score});
  }
  const texts = getLessonTexts(lesson, language);

  return (
    <Screen>
      <ScreenHeader title={texts.title} />
      {stage.name === 'cards' && (
        <LessonCards
          cards={cards}
          cardIndex={Math.min(progress?.cardIndex ?? 0, cards.length - 1)}
          note={texts.note}
          voice={voice}
          onChangeIndex={cardIndex =>
            dispatch(setLessonCardIndex({lessonId, cardIndex}))
          }
          onStartQuiz={() => setStage({name: 'quiz'})}
        />
      )}
      {stage.name === 'quiz' && (
        <LessonQuiz cards={cards} voice={voice} onFinish={finishQuiz} />
      )}
      {stage.name === 'result' && (
        <QuizResult
          score={stage.score}
          total={cards.length}
          onReview={() => setStage({name: 'cards'})}
          onDone={navigation.goBack}
        />
      )}
    </Screen>
  );
}
