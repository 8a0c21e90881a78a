import {useEffect, useEffectEvent, useState} from 'react';
import {Keyboard} from 'react-native';
import uuid from 'react-native-uuid';
import {useDispatch, useSelector} from 'react-redux';
import {
  discardPostDraft,
  savePostDraft,
  selectPostDraft,
} from '../Reducers/postDraftsSlice';
import {publishPost, selectPublishing} from '../Reducers/publishingSlice';
import {useLocale} from './useLocale';
import {useRequireSignIn} from './useRequireSignIn';

/**
 * The state of a question or answer form. Every change is stored under `draftKey` until it is
 * posted or discarded. `onPublished` receives the question's id.
 */
export function usePostDraft({draftKey, initialPost, onPublished}) {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const requireSignIn = useRequireSignIn();
  const draft = useSelector(state => selectPostDraft(state, draftKey));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  // The outcome of an earlier visit's submission does not belong to this form.
  const publishing = useSelector(state =>
    hasSubmitted ? selectPublishing(state, draftKey) : null,
  );
  const post = draft ?? initialPost;
  const handlePublished = useEffectEvent(onPublished);

  useEffect(() => {
    if (publishing?.status === 'published') {
      handlePublished(publishing.questionId);
    }
  }, [publishing]);

  function publish() {
    Keyboard.dismiss();
    requireSignIn(
      () => {
        dispatch(publishPost({draftKey, post}));
        setHasSubmitted(true);
      },
      {title: t('questions.signIn')},
    );
  }

  return {
    post,
    hasDraft: Boolean(draft),
    isSending: publishing?.status === 'sending',
    failure: publishing?.failure,
    update: changes =>
      dispatch(
        savePostDraft({
          draftKey,
          post: {...post, ...changes, id: post.id ?? uuid.v4()},
        }),
      ),
    discard: () => dispatch(discardPostDraft(draftKey)),
    publish,
  };
}
