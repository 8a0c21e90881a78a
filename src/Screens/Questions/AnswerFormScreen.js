import {useState} from 'react';
import {Screen} from '../../Components/Common/Screen';
import {ScreenHeader} from '../../Components/Common/ScreenHeader';
import {Text} from '../../Components/Common/Text';
import {PostTextField} from '../../Components/Members/PostTextField';
import {DraftForm} from '../../Components/Questions/DraftForm';
import {useLocale} from '../../Hooks/useLocale';
import {usePostDraft} from '../../Hooks/usePostDraft';
import {ANSWER_BODY_LIMITS, findLengthError} from '../../Services/postText';
import {getAnswerDraftKey} from '../../Services/questions';

/** Route params: `questionId`, `questionTitle`, and `answer` for an edit. */
export function AnswerFormScreen({navigation, route}) {
  const {t} = useLocale();
  const {questionId, questionTitle, answer} = route.params;
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const draft = usePostDraft({
    draftKey: getAnswerDraftKey(questionId, answer?.id),
    initialPost: {questionId, body: '', ...answer},
    onPublished: () => navigation.goBack(),
  });
  const hasError = findLengthError(draft.post.body, ANSWER_BODY_LIMITS);

  return (
    <Screen>
      <ScreenHeader
        title={answer ? t('questions.editAnswer') : t('questions.writeAnswer')}
      />
      <DraftForm
        draft={draft}
        submitLabel={answer ? t('common.save') : t('questions.postAnswer')}
        onSubmit={hasError ? () => setHasSubmitted(true) : draft.publish}>
        <Text variant="subheading">{questionTitle}</Text>
        <PostTextField
          multiline
          label={t('posts.own.answer')}
          placeholder={t('questions.answerPlaceholder')}
          value={draft.post.body}
          limits={ANSWER_BODY_LIMITS}
          hasSubmitted={hasSubmitted}
          onChangeText={body => draft.update({body})}
        />
      </DraftForm>
    </Screen>
  );
}
