import {useState} from 'react';
import {Screen} from '../../Components/Common/Screen';
import {ScreenHeader} from '../../Components/Common/ScreenHeader';
import {PostTextField} from '../../Components/Members/PostTextField';
import {DraftForm} from '../../Components/Questions/DraftForm';
import {TagField} from '../../Components/Questions/TagField';
import {useLocale} from '../../Hooks/useLocale';
import {usePostDraft} from '../../Hooks/usePostDraft';
import {
  QUESTION_BODY_LIMITS,
  QUESTION_TITLE_LIMITS,
  findLengthError,
} from '../../Services/postText';
import {getQuestionDraftKey} from '../../Services/questions';
import {ROUTES} from '../../Services/routeNames';

const EMPTY_QUESTION = {title: '', body: '', tags: []};

/** Route params: `question` for an edit. */
export function QuestionFormScreen({navigation, route}) {
  const {t} = useLocale();
  const question = route.params?.question;
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const draft = usePostDraft({
    draftKey: getQuestionDraftKey(question?.id),
    initialPost: question ?? EMPTY_QUESTION,
    onPublished: questionId =>
      question
        ? navigation.goBack()
        : navigation.replace(ROUTES.QUESTION, {questionId}),
  });
  const {title, body, tags} = draft.post;
  const hasError =
    findLengthError(title, QUESTION_TITLE_LIMITS) ||
    findLengthError(body, QUESTION_BODY_LIMITS);

  return (
    <Screen>
      <ScreenHeader
        title={question ? t('questions.editQuestion') : t('questions.askTitle')}
      />
      <DraftForm
        draft={draft}
        submitLabel={question ? t('common.save') : t('questions.postQuestion')}
        onSubmit={hasError ? () => setHasSubmitted(true) : draft.publish}>
        <PostTextField
          label={t('posts.own.question')}
          placeholder={t('questions.titlePlaceholder')}
          value={title}
          limits={QUESTION_TITLE_LIMITS}
          hasSubmitted={hasSubmitted}
          onChangeText={text => draft.update({title: text})}
        />
        <PostTextField
          multiline
          label={t('questions.details')}
          placeholder={t('questions.detailsPlaceholder')}
          value={body}
          limits={QUESTION_BODY_LIMITS}
          onChangeText={text => draft.update({body: text})}
        />
        <TagField tags={tags} onChange={value => draft.update({tags: value})} />
      </DraftForm>
    </Screen>
  );
}
