import uuid from 'react-native-uuid';
import {call, put} from 'redux-saga/effects';
import {showToast} from '../Reducers/toastSlice';
import {MEMBER_DIRECTORY, storePickedImage} from '../Services/imageStorage';
import {getAdapters} from './effects';

/** Returns the local path of a copy of the chosen photo, or null if there is none. */
export function* pickMemberPhoto() {
  const path = `${MEMBER_DIRECTORY}/${uuid.v4()}.jpg`;
  try {
    const isPicked = yield call(storePickedImage, yield getAdapters(), path);
    return isPicked ? path : null;
  } catch {
    yield put(showToast({textKey: 'errors.imagePicker'}));
    return null;
  }
}
