import {useState} from 'react';
import uuid from 'react-native-uuid';
import {useDispatch, useSelector} from 'react-redux';
import {saveReview, selectOwnReviews} from '../Reducers/ownReviewsSlice';
import {showToast} from '../Reducers/toastSlice';
import {storePickedImage} from '../Services/imageStorage';
import {REVIEW_BODY_LIMITS, findLengthError} from '../Services/postText';
import {buildLocalPhoto, isDuplicateReview} from '../Services/reviews';
import {useAdapters} from './useAdapters';

const EMPTY_REVIEW = {rating: 0, body: '', photos: []};

/** The form starts from the member's review `reviewId`, if given, and saves over any accepted one. */
export function useReviewForm(target, reviewId) {
  const dispatch = useDispatch();
  const adapters = useAdapters();
  const ownReviews = useSelector(state => selectOwnReviews(state, target));
  const [changes, setChanges] = useState({});
  const openedReview = ownReviews.find(({id}) => id === reviewId);
  const acceptedReview = ownReviews.find(review => !isDuplicateReview(review));
  const {rating, body, photos} = {...EMPTY_REVIEW, ...openedReview, ...changes};
  const update = values => setChanges(previous => ({...previous, ...values}));

  async function addPhoto() {
    try {
      const photo = buildLocalPhoto(uuid.v4());
      if (await storePickedImage(adapters, photo.path)) {
        update({photos: [...photos, photo]});
      }
    } catch {
      dispatch(showToast({textKey: 'errors.imagePicker'}));
    }
  }

  function save() {
    const {id, createdAt, status} = acceptedReview ?? {
      id: uuid.v4(),
      createdAt: new Date(adapters.clock.getNowMs()).toISOString(),
    };
    dispatch(
      saveReview({
        ...target,
        id,
        createdAt,
        status,
        rating,
        body: body.trim(),
        photos,
      }),
    );
  }

  return {
    rating,
    body,
    photos,
    acceptedReview,
    failure: openedReview?.failure,
    isChanged: Object.keys(changes).length > 0,
    isValid: rating > 0 && !findLengthError(body, REVIEW_BODY_LIMITS),
    update,
    addPhoto,
    save,
  };
}
