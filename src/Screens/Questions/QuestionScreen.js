import {useSelector} from 'react-redux';
import {ActionBar} from '../../Components/Common/ActionBar';
import {Notice} from '../../Components/Common/Notice';
import {Screen} from '../../Components/Common/Screen';
import {ScreenHeader} from '../../Components/Common/ScreenHeader';
import {Text} from '../../Components/Common/Text';
import {UnavailableView} from '../../Components/Common/UnavailableView';
import {PagedPostList} from '../../Components/Members/PagedPostList';
import {AnswerCard} from '../../Components/Questions/AnswerCard';
import {QuestionDetails} from '../../Components/Questions/QuestionDetails';
import {useLocale} from '../../Hooks/useLocale';
import {useThread} from '../../Hooks/useThread';
import {selectPostDraft} from '../../Reducers/postDraftsSlice';
import {getAnswerDraftKey} from '../../Services/questions';
import {ROUTES} from '../../Services/routeNames';

/** Route params: `questionId`. */
export function QuestionScreen({navigation, route}) {
  const {t} = useLocale();
  const {questionId} = route.params;
  const {question, answers, isLoading, isRemoved, failure, reload} =
    useThread(questionId);
  const draft = useSelector(state =>
    selectPostDraft(state, getAnswerDraftKey(questionId)),
  );

  return (
    <Screen>
      <ScreenHeader title={t('questions.question')} />
      {isRemoved ? (
        <UnavailableView
          icon="chatbubbles-outline"
          title={t('questions.removedTitle')}
          message={t('questions.removedMessage')}
        />
      ) : (
        <PagedPostList
          list={{items: answers, isLoading, failure}}
          loadPage={reload}
          failureTitle={t('questions.answersFailed')}
          header={
            question && (
              <>
                <QuestionDetails question={question} />
                {answers?.length > 0 && (
                  <Text variant="heading" role="heading">
                    {t('questions.answers', {count: answers.length})}
                  </Text>
                )}
              </>
            )
          }
          data={answers ?? []}
          renderItem={({item}) => (
            <AnswerCard answer={item} questionTitle={question.title} />
          )}
          emptyView={
            <Notice
              tone="info"
              icon="chatbubble-outline"
              title={t('questions.noAnswers')}
              message={t('questions.noAnswersMessage')}
            />
          }
        />
      )}
      {question && (
        <ActionBar
          primaryAction={{
            label: draft?.body
              ? t('questions.continueAnswer')
              : t('questions.writeAnswer'),
            icon: 'create-outline',
            onPress: () =>
              navigation.navigate(ROUTES.ANSWER_FORM, {
                questionId,
                questionTitle: question.title,
              }),
          }}
        />
      )}
    </Screen>
  );
}
